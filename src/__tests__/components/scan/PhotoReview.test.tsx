import { screen } from '@testing-library/react-native';
import { AppError } from '@/utils/errors';
import { createPickedFile } from '@dev/shared/pickedFile';
import {
  launchApp,
  launchEditor,
  loadStoredProjects,
  pressButton,
  storeProject,
} from '@test/app';
import {
  createColorFile,
  createSheetPhoto,
  loadPageColors,
  loadStoredPages,
  matchCorners,
  SHEET_CORNERS,
  storeLongProject,
} from '@test/capture';
import { createTestServices } from '@test/testServices';

let services;
let takePhoto;

beforeEach(async () => {
  services = await createTestServices();
  takePhoto = services.camera.takePhoto;
});

async function queueColorPhotos(...colors) {
  for (const color of colors) {
    takePhoto.mockResolvedValueOnce(await createColorFile(services, color));
  }
}

function queuePhoto(bytes) {
  takePhoto.mockResolvedValueOnce(
    createPickedFile(services.fileSystem, 'photo.jpg', bytes),
  );
}

async function openCamera(project) {
  await launchEditor(services, project ?? (await storeProject(services, {})));
  await pressButton('Add pages');
  await pressButton('Take a photo');
}

test('saves a photo with its detected corners before Done', async () => {
  queuePhoto(await createSheetPhoto());
  await openCamera();
  await screen.findByText('Result');

  const [page] = await loadStoredPages(services);
  expect(page.corners).toEqual(matchCorners(SHEET_CORNERS));
});

test('keeps the whole photo when no edges are found', async () => {
  await queueColorPhotos('red');
  await openCamera();
  await screen.findByText(/The whole photo is kept/);

  expect(await loadStoredPages(services)).toMatchObject([{ corners: null }]);
});

test('Whole photo is saved and leaves nothing for the Editor to suggest', async () => {
  queuePhoto(await createSheetPhoto());
  await openCamera();

  await pressButton('Whole photo');

  const [{ pages, suggestedCorners }] = await loadStoredProjects(services);
  expect(pages[0].corners).toBeNull();
  expect(suggestedCorners[pages[0].id]).toBeNull();
});

test('Back keeps every page taken, in order', async () => {
  await queueColorPhotos('red', 'blue');
  await openCamera();
  await pressButton('Add another page');
  await screen.findByRole('heading', { name: 'Page 2' });

  await pressButton('Back');

  expect(await loadPageColors(services)).toEqual(['red', 'blue']);
});

test('Retake replaces only the page under review', async () => {
  await queueColorPhotos('red', 'blue', 'yellow');
  await openCamera();
  await pressButton('Add another page');

  await pressButton('Retake');
  await pressButton('Done');

  expect(await loadPageColors(services)).toEqual(['red', 'yellow']);
});

test('a cancelled Retake keeps the page', async () => {
  await queueColorPhotos('red');
  await openCamera();

  await pressButton('Retake');
  await pressButton('Done');

  expect(await loadPageColors(services)).toEqual(['red']);
});

test('a Retake that cannot be decoded is reported and keeps the page', async () => {
  await queueColorPhotos('red');
  queuePhoto(new Uint8Array(64));
  await openCamera();

  await pressButton('Retake');

  await screen.findByText("This file can't be opened");
  expect(await loadPageColors(services)).toEqual(['red']);
});

test('page 200 can be retaken', async () => {
  await queueColorPhotos('red', 'blue');
  await openCamera(await storeLongProject(services, 199));

  await pressButton('Retake');
  await screen.findByText('Result');

  expect((await loadPageColors(services)).slice(198)).toEqual([
    'white',
    'blue',
  ]);
});

test('cancelling the first photo leaves no new project', async () => {
  const project = await storeProject(services, {});
  await launchApp(services);
  await pressButton('New document');

  await pressButton('Take a photo');

  await screen.findByRole('heading', { name: 'Projects' });
  expect(takePhoto).toHaveBeenCalledTimes(1);
  expect(await loadStoredProjects(services)).toEqual([project]);
});

test('does not open the camera without permission', async () => {
  services.permissions.requestCamera.mockResolvedValue('denied');
  await openCamera();

  await screen.findByText('Camera access is off');
  expect(takePhoto).not.toHaveBeenCalled();
});

test('a camera failure on a later page returns to the review', async () => {
  await queueColorPhotos('red');
  takePhoto.mockRejectedValueOnce(
    new AppError('camera-unavailable', 'No camera app'),
  );
  await openCamera();

  await pressButton('Add another page');

  await screen.findByText("The camera isn't available on this phone.");
  expect(screen.getByRole('heading', { name: 'Page 1' })).toBeOnTheScreen();
});
