import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { AppError } from '@/utils/errors';
import type { Camera } from '../capture';
import type { PhotoPicker, PickedFile } from '../pickers';
import { convertUriToPath } from './fileUri';
import { createPositionName } from './pickedFile';

function createPickedFile({ uri, fileSize }: Asset, name: string): PickedFile {
  return {
    name,
    bytes: fileSize ?? null,
    async getLocalCopy() {
      // A photo that the system could not load arrives with no file behind its URI.
      if (!uri || !fileSize) {
        throw new AppError('damaged-file', `No bytes were copied for ${name}`);
      }
      return convertUriToPath(uri);
    },
  };
}

function formatError({ errorCode, errorMessage }: ImagePickerResponse): string {
  return `Image picker errorCode ${errorCode}, errorMessage ${errorMessage}`;
}

function isPermissionError(response: ImagePickerResponse): boolean {
  // Android reports a missing camera permission as `others`.
  const { errorCode, errorMessage = '' } = response;
  return (
    errorCode === 'permission' || errorMessage.includes('permission.CAMERA')
  );
}

export const photoPicker: PhotoPicker = {
  async pickPhotos({ allowMultiple }) {
    // With a size, a quality or another representation the picker decodes every photo at full size.
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: allowMultiple ? 0 : 1,
      assetRepresentationMode: 'current',
    });
    if (response.errorCode) {
      throw new Error(formatError(response));
    }
    return (response.assets ?? []).map((asset, index) => {
      // On iOS `fileName` is a random UUID.
      const name = Platform.OS === 'android' ? asset.fileName : null;
      return createPickedFile(asset, name ?? createPositionName(index));
    });
  },
};

export const camera: Camera = {
  async takePhoto() {
    const response = await launchCamera({ mediaType: 'photo' });
    if (response.errorCode) {
      throw new AppError(
        isPermissionError(response)
          ? 'permission-denied'
          : 'camera-unavailable',
        formatError(response),
      );
    }
    const asset = response.assets?.[0];
    return asset ? createPickedFile(asset, createPositionName(0)) : null;
  },
};
