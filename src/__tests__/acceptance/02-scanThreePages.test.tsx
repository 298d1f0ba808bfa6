import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '@test/app';
import { createColorFile, loadPageColors } from '@test/capture';
import { createTestServices } from '@test/testServices';

test("acceptance 2, scan three pages: creates a project with the scanner's pages in scan order", async () => {
  const services = await createTestServices();
  const colors = ['red', 'yellow', 'blue'];
  services.documentScanner.scanPages.mockResolvedValue(
    await Promise.all(colors.map(color => createColorFile(services, color))),
  );
  await launchApp(services);

  await pressButton('Scan');

  await screen.findByRole('heading', { name: 'Document 1' });
  expect(screen.getAllByRole('button', { name: /^Page \d$/ })).toHaveLength(3);
  expect(await loadPageColors(services)).toEqual(colors);
});
