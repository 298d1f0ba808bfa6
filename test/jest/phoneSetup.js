const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();

// Screen tests wait for real Skia and PDFium work.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const EXPECTED_WARNINGS = [
  // Jest resolves Swipeable's precompiled build; Metro compiles its source.
  'Some of the callbacks in the gesture are worklets',
  // The test renderer has no native scroll view.
  'animatedRef is not initialized',
  // Thumbnails and list timers finish in the background.
  'was not wrapped in act',
];

for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (message, ...details) => {
    if (!EXPECTED_WARNINGS.some(text => String(message).includes(text))) {
      logMessage(message, ...details);
    }
  };
}
