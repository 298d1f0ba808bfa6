import '@test/device/mockFileLibraries';
import { writeFileSync } from 'node:fs';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { fileSystem } from '@/services/device/fileSystem';
import { imageConverter } from '@/services/device/imageConverter';

const mockWriteImage = jest.fn();

jest.mock('../../../modules/srgb-encoder', () => ({
  getSrgbEncoder: () => ({ writeImage: mockWriteImage }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SIZE = { width: 3000, height: 4000 };
const BYTES_BY_FORMAT = {
  jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  png: Uint8Array.of(0x89, 0xae, 0x42, 0x60, 0x82),
};
const temporaryPath = `${fileSystem.cacheDirectory}/manipulated`;
const conversion = {
  inputPath: '/picked/photo #1.jpg',
  outputPath: `${fileSystem.dataDirectory}/sources/1`,
  maxDimension: 4000,
  format: 'jpeg',
} as const;

const image = { isAnimated: false, release: jest.fn() };
const bitmap = { saveAsync: jest.fn(), release: jest.fn() };

async function saveTemporaryFile(bytes) {
  await fileSystem.writeFile(temporaryPath, bytes);
  return { uri: fileSystem.getFileUri(temporaryPath), ...SIZE };
}

beforeEach(() => {
  jest.mocked(Image.loadAsync).mockResolvedValue(image);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    renderAsync: async () => bitmap,
    release: jest.fn(),
  });
  bitmap.saveAsync.mockImplementation(({ format }) =>
    saveTemporaryFile(BYTES_BY_FORMAT[format]),
  );
  mockWriteImage.mockImplementation(async (_image, outputPath, format) => {
    writeFileSync(outputPath, BYTES_BY_FORMAT[format]);
    return SIZE;
  });
});

test.each(['jpeg', 'png'] as const)(
  'writes a %s into a directory that did not exist',
  async format => {
    await imageConverter.convertImage({ ...conversion, format });

    expect(await fileSystem.readFile(conversion.outputPath)).toEqual(
      BYTES_BY_FORMAT[format],
    );
  },
);

test('returns the pixel size of the written image', async () => {
  expect(await imageConverter.convertImage(conversion)).toEqual(SIZE);
});

test('decodes within maxDimension', async () => {
  await imageConverter.convertImage(conversion);

  expect(Image.loadAsync).toHaveBeenCalledWith(
    'file:///picked/photo%20%231.jpg',
    { maxWidth: 4000, maxHeight: 4000 },
  );
});

test('leaves no copy in a cache', async () => {
  await imageConverter.convertImage(conversion);

  expect(await fileSystem.hasFile(temporaryPath)).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('a decode failure is damaged-file', async () => {
  jest.mocked(Image.loadAsync).mockRejectedValue(new Error('Failed to load'));

  await expect(imageConverter.convertImage(conversion)).rejects.toMatchObject({
    code: 'damaged-file',
  });
});

describe('a write failure', () => {
  const writeError = new Error('No space left on device');

  beforeEach(() => {
    bitmap.saveAsync.mockRejectedValue(writeError);
    mockWriteImage.mockRejectedValue(writeError);
  });

  test('is not reported as a damaged file', async () => {
    await expect(imageConverter.convertImage(conversion)).rejects.toBe(
      writeError,
    );
  });

  test('still releases the decoded image', async () => {
    await Promise.allSettled([imageConverter.convertImage(conversion)]);

    expect(image.release).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  test('a file that the encoder truncated is refused', async () => {
    bitmap.saveAsync.mockImplementation(() =>
      saveTemporaryFile(BYTES_BY_FORMAT.jpeg.slice(0, -1)),
    );

    await expect(imageConverter.convertImage(conversion)).rejects.toThrow(
      'truncated',
    );
  });

  test('an animated image is read again from its URI', async () => {
    jest
      .mocked(Image.loadAsync)
      .mockResolvedValue({ ...image, isAnimated: true });

    await imageConverter.convertImage(conversion);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
      'file:///picked/photo%20%231.jpg',
    );
  });
}
