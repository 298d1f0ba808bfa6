const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();

// Screen tests wait for real Skia and PDFium work.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
