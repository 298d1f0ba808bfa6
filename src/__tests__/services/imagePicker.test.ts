import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { camera, photoPicker } from '@/services/device/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  uri: 'file:///tmp/a%20b.jpg',
  fileName: 'IMG_1.jpg',
  fileSize: 900,
};

function pickPhotos(response, allowMultiple = true) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photoPicker.pickPhotos({ allowMultiple });
}

function takePhoto(response) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  return camera.takePhoto();
}

describe('photoPicker', () => {
  test.each([
    [true, 0],
    [false, 1],
  ])(
    'allowMultiple %p requests unconverted photos with selectionLimit %i',
    async (allowMultiple, selectionLimit) => {
      await pickPhotos({ didCancel: true }, allowMultiple);

      expect(launchImageLibrary).toHaveBeenLastCalledWith({
        mediaType: 'photo',
        selectionLimit,
        assetRepresentationMode: 'current',
      });
    },
  );

  test('a local copy is a plain path', async () => {
    const [file] = await pickPhotos({ assets: [ASSET] });

    expect(await file.getLocalCopy()).toBe('/tmp/a b.jpg');
  });

  test('a photo has its own name on Android and its position on iOS', async () => {
    const files = await pickPhotos({ assets: [ASSET, ASSET] });

    expect(files[1].name).toBe(Platform.OS === 'ios' ? '#2' : 'IMG_1.jpg');
  });

  test('a photo that the system could not load fails alone', async () => {
    const files = await pickPhotos({ assets: [{ uri: ASSET.uri }, ASSET] });

    const results = await Promise.allSettled(
      files.map(file => file.getLocalCopy()),
    );

    expect(results).toMatchObject([
      { reason: { code: 'damaged-file' } },
      { status: 'fulfilled' },
    ]);
  });

  test('cancel gives no files', async () => {
    expect(await pickPhotos({ didCancel: true })).toEqual([]);
  });

  test('a resolved errorCode rejects', async () => {
    await expect(pickPhotos({ errorCode: 'others' })).rejects.toThrow('others');
  });
});

describe('camera', () => {
  test('returns the captured photo', async () => {
    const file = await takePhoto({ assets: [ASSET] });

    expect(await file?.getLocalCopy()).toBe('/tmp/a b.jpg');
  });

  test('cancel gives null', async () => {
    expect(await takePhoto({ didCancel: true })).toBeNull();
  });

  test.each([
    ['permission', undefined, 'permission-denied'],
    ['others', 'Requires Manifest.permission.CAMERA', 'permission-denied'],
    ['camera_unavailable', undefined, 'camera-unavailable'],
    ['others', 'No Activity found to handle Intent', 'camera-unavailable'],
  ])('errorCode %s (%s) is %s', async (errorCode, errorMessage, code) => {
    await expect(takePhoto({ errorCode, errorMessage })).rejects.toMatchObject({
      code,
    });
  });
});
