import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '@test/app';
import { createTestServices } from '@test/testServices';

test('acceptance 12, camera permission denied: explains it and opens Settings', async () => {
  const services = await createTestServices();
  services.permissions.requestCamera.mockResolvedValue('denied');
  await launchApp(services);

  await pressButton('Scan');
  await pressButton('Open Settings');

  expect(screen.getByText(/allow Dokufit to use the camera/)).toBeOnTheScreen();
  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
  expect(services.documentScanner.scanPages).not.toHaveBeenCalled();
});
