import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  launchApp,
  pressButton,
  restartApp,
  storeColorProject,
} from '@test/app';
import { createTestServices } from '@test/testServices';

let services;

function openSettings() {
  fireEvent.press(screen.getByLabelText('Settings'));
}

beforeEach(async () => {
  services = await createTestServices();
  services.deviceLocale.getRegionCode.mockReturnValue('CA');
  await storeColorProject(services, ['red']);
  await launchApp(services);
  await screen.findByTestId('page-thumbnail', { includeHiddenElements: true });
  openSettings();
});

test('the default page size follows the region', () => {
  expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
});

test('a chosen page size survives a restart', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'A4' }));

  await restartApp(services);
  openSettings();

  expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
});

test('Delete all data leaves no record and no file', async () => {
  await services.keyValueStore.setItem('project:damaged', '{');
  await services.fileSystem.writeFile('/cache/picked/copy', new Uint8Array(1));

  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText('No documents yet');

  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  expect([...services.fileSystem.files.keys()]).toEqual([]);
});

test('About shows the independence notice', async () => {
  await pressButton('About Dokufit');

  expect(
    await screen.findByText(/not affiliated with any agency/),
  ).toBeOnTheScreen();
});

test('About mentions Google Play services on Android only', async () => {
  await pressButton('About Dokufit');
  await screen.findByText(/never leave this phone/);

  const isMentioned = screen.queryByText(/Google Play services/) !== null;
  expect(isMentioned).toBe(Platform.OS === 'android');
});
