const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_CODE = {
  group: ['@dev/*', '@test/*', '**/dev/*', '**/test/*'],
  message: 'The app must not import dev/ or test/.',
};

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-documents/picker',
    'expo-asset',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-keep-awake',
    'expo-media-library',
    'react-native-blob-util',
    'react-native-document-scanner-plugin',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    '**/modules/*',
    '**/services/device/*',
  ],
  message: 'Only src/services/device/ may import a device library.',
};

const UI_LAYERS = {
  group: [
    '@/screens/*',
    '@/components/*',
    '@/navigation/*',
    '@/contexts/*',
    '@/hooks/*',
  ],
  message: 'Import order is screens, store, engine and storage, services.',
};

const STORE_LAYER = { group: ['@/store/*'], message: UI_LAYERS.message };

const ENGINE_LAYER = {
  group: ['@/engine/*', '@/storage/*'],
  message: UI_LAYERS.message,
};

const REACT_RUNTIME = {
  regex: '^(react|react-native|@shopify/react-native-skia)$',
  allowTypeImports: true,
  message: 'The engine and storage run in Node: import types only.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['src/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      '**/dist/',
      '**/.expo/',
      'bench/output/',
      'test-results/',
    ],
  },
  // The project has no Flow code, and the Flow plugin does not support ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      'no-bitwise': 'off',
      'no-void': ['error', { allowAsStatement: true }],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  restrictImports(
    ['App.tsx', 'src/**/*.{ts,tsx}'],
    [DEV_CODE, DEVICE_LIBRARIES],
  ),
  restrictImports(
    ['src/store/**/*.ts'],
    [DEV_CODE, DEVICE_LIBRARIES, UI_LAYERS],
  ),
  restrictImports(
    ['src/{engine,storage}/**/*.ts'],
    [DEV_CODE, DEVICE_LIBRARIES, UI_LAYERS, STORE_LAYER, REACT_RUNTIME],
  ),
  restrictImports(
    ['src/services/device/**/*.{ts,tsx}'],
    [DEV_CODE, UI_LAYERS, STORE_LAYER, ENGINE_LAYER],
  ),
];
