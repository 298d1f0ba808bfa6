const ENGINE_DIRECTORIES = 'data,engine,i18n,job,storage,store,theme,utils';
const PHONE_DIRECTORIES = 'acceptance,components,hooks,screens,services';

// Packages that publish untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
  '@dr.pogodin',
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};

function listTestPatterns(directories) {
  return [`<rootDir>/src/__tests__/{${directories}}/**/*.test.{ts,tsx}`];
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: listTestPatterns(PHONE_DIRECTORIES),
    testEnvironment: '<rootDir>/test/jest/phoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/jest/setup.js',
      '<rootDir>/test/jest/phoneSetup.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'engine',
      testEnvironment: 'node',
      testMatch: listTestPatterns(ENGINE_DIRECTORIES),
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
