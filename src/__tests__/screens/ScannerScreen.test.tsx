import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppError } from '@/utils/errors';
import {
  changeAppState,
  launchApp,
  launchEditor,
  loadStoredProjects,
  pressButton,
  storeColorProject,
} from '@test/app';
import {
  createColorFile,
  loadPageColors,
  loadStoredPages,
  storeLongProject,
} from '@test/capture';
import { createTestServices } from '@test/testServices';

let services;
let scanPages;

beforeEach(async () => {
  services = await createTestServices();
  scanPages = services.documentScanner.scanPages;
  scanPages.mockResolvedValue([
    await createColorFile(services, 'red'),
    await createColorFile(services, 'blue'),
  ]);
});

async function scanNewProject() {
  await launchApp(services);
  await pressButton('Scan');
}

async function scanIntoProject(project) {
  await launchEditor(services, project);
  await pressButton('Add pages');
  await pressButton('Scan');
}

function waitForEditor() {
  return screen.findByRole('button', { name: 'Export' });
}

/** Leaves the next scan pending, and returns the function that resolves it. */
function deferScan() {
  let resolveScan;
  scanPages.mockReturnValue(new Promise(resolve => (resolveScan = resolve)));
  return resolveScan;
}

describe('scanner results', () => {
  test('appends scans to an existing project and returns to its Editor', async () => {
    await scanIntoProject(await storeColorProject(services, ['yellow']));
    await waitForEditor();

    expect(await loadPageColors(services)).toEqual(['yellow', 'red', 'blue']);
  });

  test('cancel leaves no project, and on Android keeps the camera on offer', async () => {
    scanPages.mockResolvedValue([]);
    await scanNewProject();

    await screen.findByText(
      Platform.OS === 'ios'
        ? 'No documents yet'
        : /scanner didn't work, take a photo/,
    );
    expect(await loadStoredProjects(services)).toEqual([]);
  });

  test('cancel leaves an existing project unchanged', async () => {
    const resolveScan = deferScan();
    const project = await storeColorProject(services, ['yellow']);
    await scanIntoProject(project);

    await act(async () => resolveScan([]));

    expect(await loadStoredProjects(services)).toEqual([project]);
  });

  test('an unavailable scanner falls back to the plain camera', async () => {
    scanPages.mockRejectedValue(
      new AppError('scanner-unavailable', 'No Play services'),
    );
    services.camera.takePhoto.mockResolvedValue(
      await createColorFile(services, 'cyan'),
    );
    await scanNewProject();
    await screen.findByText("The scanner isn't available");

    await pressButton('Take a photo');
    await pressButton('Done');

    expect(await loadPageColors(services)).toEqual(['cyan']);
  });

  test('a scan that never settles leaves the plain camera usable', async () => {
    deferScan();
    await scanNewProject();

    await pressButton('Take a photo');

    await waitFor(() => expect(services.camera.takePhoto).toHaveBeenCalled());
  });

  test('pages that arrive after Back are saved without changing the screen', async () => {
    const resolveScan = deferScan();
    await scanNewProject();
    await pressButton('Back');

    resolveScan([await createColorFile(services, 'red')]);

    await screen.findByText('Document 1');
    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  test('an unexpected failure can be retried', async () => {
    scanPages.mockRejectedValueOnce(new Error('moveFile failed'));
    await scanNewProject();
    await screen.findByText(/Something went wrong/);

    await pressButton('Scan again');
    await waitForEditor();

    expect(await loadPageColors(services)).toEqual(['red', 'blue']);
  });

  test('full storage is reported and leaves no project', async () => {
    services.fileSystem.capacityBytes = 500;
    await scanNewProject();

    await screen.findByText('Not enough storage');
    expect(await loadStoredProjects(services)).toEqual([]);
  });
});

describe('page limit', () => {
  test('passes the remaining page count to the scanner', async () => {
    deferScan();
    await scanIntoProject(await storeColorProject(services, ['yellow']));

    await waitFor(() =>
      expect(scanPages).toHaveBeenCalledWith({ maxPageCount: 199 }),
    );
  });

  test('reports scans beyond 200 pages', async () => {
    await scanIntoProject(await storeLongProject(services, 199));

    await screen.findByText(/The first 200 were kept/);
    expect(await loadStoredPages(services)).toHaveLength(200);
  });

  test('does not open the scanner for a full project', async () => {
    await scanIntoProject(await storeLongProject(services, 200));

    await screen.findByText('This document is full');
    expect(scanPages).not.toHaveBeenCalled();
  });
});

describe('denied permission', () => {
  beforeEach(async () => {
    services.permissions.requestCamera.mockResolvedValueOnce('denied');
    await scanNewProject();
    await screen.findByText('Camera access is off');
  });

  test('scans when the app returns with the permission granted', async () => {
    await changeAppState('active');
    await waitForEditor();

    expect(await loadPageColors(services)).toEqual(['red', 'blue']);
  });

  test('does not prompt again when the app returns with it still denied', async () => {
    services.permissions.checkCamera.mockResolvedValue('denied');

    await changeAppState('active');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.permissions.requestCamera).toHaveBeenCalledTimes(1);
  });

  test('Import photos creates the project instead', async () => {
    services.photoPicker.pickPhotos.mockResolvedValue([
      await createColorFile(services, 'cyan'),
    ]);

    await pressButton('Import photos');
    await waitForEditor();

    expect(await loadPageColors(services)).toEqual(['cyan']);
  });
});

test('a phone without a camera is offered Import photos', async () => {
  services.permissions.requestCamera.mockResolvedValue('unavailable');
  await scanNewProject();

  await screen.findByText("The camera isn't available");
  expect(screen.getByRole('button', { name: 'Import photos' })).toBeEnabled();
});
