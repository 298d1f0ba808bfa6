import { fireEvent, screen } from '@testing-library/react-native';
import type { Project } from '@/types/project';
import { getBaseName } from '@/utils/filePath';
import { launchEditor, pressButton } from './app';
import type { TestServices } from './testServices';

const BUILD_TIMEOUT_MS = 300_000;

/** From the Editor, opens Export and waits for its fields. */
export async function openExport(): Promise<void> {
  await pressButton('Export');
  await screen.findByLabelText('Size limit');
}

export async function launchExport(
  services: TestServices,
  project: Project,
): Promise<void> {
  await launchEditor(services, project);
  await openExport();
}

export function typeLimit(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Size limit'), text);
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces "No preset" with the only preset whose portal is `title`. */
export async function choosePreset(title: string): Promise<void> {
  await pressButton(/No preset/);
  fireEvent.changeText(await screen.findByLabelText('Search presets'), title);
  await chooseOption(new RegExp(title));
}

/** Presses a button that starts a build, and waits for the result. */
export async function buildExport(
  buttonName: string | RegExp = 'Build',
): Promise<void> {
  await pressButton(buttonName);
  await screen.findByText('Share', {}, { timeout: BUILD_TIMEOUT_MS });
}

/** Presses Share and returns the files that the share sheet received. */
export async function shareExport({ fileOutput, fileSystem }: TestServices) {
  await pressButton('Share');
  const paths: string[] = fileOutput.shareFiles.mock.lastCall[0];
  return Promise.all(
    paths.map(async path => ({
      name: getBaseName(path),
      bytes: await fileSystem.readFile(path),
    })),
  );
}

/** From the Editor, builds with the default options and returns the shared file's bytes. */
export async function exportFromEditor(
  services: TestServices,
): Promise<Uint8Array> {
  await openExport();
  await buildExport();
  const [file] = await shareExport(services);
  return file.bytes;
}
