import { fireEvent, screen } from '@testing-library/react-native';
import { launchEditor, pressButton, storeProject } from '@test/app';
import { createSheetPhoto, loadStoredPages } from '@test/capture';
import { importTestImage } from '@test/fixtures/images';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
  const photo = await importTestImage(services, await createSheetPhoto());
  const pages = [...'abcdefg'].map(id => ({ ...photo, id }));
  await launchEditor(services, await storeProject(services, { pages }));
});

test('saves the results of seven photos in two batches', async () => {
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');

  await screen.findByText('Page edges found in 7 photos');

  expect(setItem).toHaveBeenCalledTimes(2);
});

test('keeps an edit that is made during detection', async () => {
  await pressButton('Delete pages');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 1' }));
  await pressButton('Delete 1 page');

  await screen.findByText('Page edges found in 6 photos');

  expect(await loadStoredPages(services)).toHaveLength(6);
});
