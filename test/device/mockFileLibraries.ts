// Import this before a device adapter. It puts the adapter's files in a temporary directory.
jest.mock('@dr.pogodin/react-native-fs', () => require('./reactNativeFs'));
jest.mock('expo-file-system', () => require('./expoFileSystem'));
jest.mock('expo-image', () => ({
  Image: {
    loadAsync: jest.fn(),
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

export const SPECIAL_FILE_NAME = "Visa #2 100% %41 [é] l'été جواز 🛂.pdf";
