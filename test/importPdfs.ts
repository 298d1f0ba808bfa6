import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '@dev/shared/pickedFile';
import { launchApp, pressButton } from './app';
import { createTestServices, type TestServices } from './testServices';

/** Launches an empty app and picks the files, which are keyed by name, through Import PDF. */
export async function launchAndImportPdfs(
  bytesByName: Record<string, Uint8Array>,
): Promise<TestServices> {
  const services = await createTestServices();
  services.pdfPicker.pickPdfs.mockResolvedValue(
    Object.entries(bytesByName).map(([name, bytes]) =>
      createPickedFile(services.fileSystem, name, bytes),
    ),
  );
  await launchApp(services);
  await pressButton('Import PDF');
  return services;
}

export async function submitPassword(password: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressButton('Unlock');
}
