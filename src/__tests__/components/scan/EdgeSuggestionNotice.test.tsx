import { screen } from '@testing-library/react-native';
import { launchEditor, pressButton, storeProject } from '@test/app';
import {
  createSheetPhoto,
  loadStoredPages,
  matchCorners,
  SHEET_CORNERS,
} from '@test/capture';
import { createSolidImage, importTestImage } from '@test/fixtures/images';
import { createTestServices } from '@test/testServices';

let services;
let project;

beforeEach(async () => {
  services = await createTestServices();
  const sheet = await importTestImage(services, await createSheetPhoto());
  const solid = await importTestImage(
    services,
    await createSolidImage('red').jpeg().toBuffer(),
  );
  project = await storeProject(services, {
    pages: [
      { ...sheet, id: 'missing', sourcePath: 'sources/missing.jpg' },
      { ...sheet, id: 'first' },
      solid,
      { ...sheet, id: 'cropped', crop: { x: 0, y: 0, w: 1, h: 0.5 } },
      { ...sheet, id: 'second' },
    ],
  });
  await launchEditor(services, project);
  await screen.findByText('Page edges found in 2 photos');
});

test('photos stay whole until the offer is accepted', async () => {
  expect(await loadStoredPages(services)).toEqual(project.pages);
});

test('Flatten sets the corners of the uncropped photos that show a sheet', async () => {
  await pressButton('Flatten');

  const pages = await loadStoredPages(services);
  expect(pages.filter(page => page.corners)).toMatchObject([
    { id: 'first', corners: matchCorners(SHEET_CORNERS) },
    { id: 'second', corners: matchCorners(SHEET_CORNERS) },
  ]);
});

test('Undo restores the whole photos', async () => {
  await pressButton('Flatten');
  await pressButton('Undo');

  expect(await loadStoredPages(services)).toEqual(project.pages);
});

test('Keep whole ends the offer, also after a restart', async () => {
  await pressButton('Keep whole');
  screen.unmount();
  await launchEditor(services, project);

  expect(screen.queryByText(/Page edges found/)).toBeNull();
});
