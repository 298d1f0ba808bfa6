import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '@dev/shared/pickedFile';
import { launchApp } from './app';
import type { TestServices } from './testServices';

/** Presses the button that opens the photo picker, which returns `bytes`. */
export async function pickPhoto(
  { photoPicker, fileSystem }: TestServices,
  buttonName: string,
  bytes: Uint8Array,
): Promise<void> {
  photoPicker.pickPhotos.mockResolvedValueOnce([
    createPickedFile(fileSystem, 'IMG_1.jpg', bytes),
  ]);
  const button = await screen.findByRole('button', { name: buttonName });
  await act(async () => fireEvent.press(button));
}

/** Launches the app and opens the photo `bytes` in Photo Resize. */
export async function launchPhotoResize(
  services: TestServices,
  bytes: Uint8Array,
): Promise<void> {
  await launchApp(services);
  fireEvent.press(screen.getByLabelText('Photo Resize'));
  await pickPhoto(services, 'Choose a photo', bytes);
  await screen.findByLabelText('Crop frame');
}

export function typeDimensions(width: string, height: string): void {
  fireEvent.changeText(screen.getByLabelText('Width (pixels)'), width);
  fireEvent.changeText(screen.getByLabelText('Height (pixels)'), height);
}
