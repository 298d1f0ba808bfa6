import { loadAppRuntime } from '@/store/appRuntime';
import { createPickedFile } from '@dev/shared/pickedFile';
import { createTestRuntime } from '@test/runtime';

let runtime;
let photo;
let damagedPhoto;

beforeEach(async () => {
  runtime = await createTestRuntime();
  photo = runtime.photo;
  damagedPhoto = createPickedFile(
    runtime.services.fileSystem,
    'damaged.jpg',
    Buffer.from('not an image'),
  );
});

test('names and skips an unreadable photo while the rest import', async () => {
  const pages = await runtime.importPhotos([photo, damagedPhoto, photo]);

  expect(pages).toHaveLength(2);
  expect(runtime.importStore.getState().issues).toEqual([
    { fileName: 'damaged.jpg', code: 'damaged-file' },
  ]);
});

test('creates no project when no file can be imported', async () => {
  await runtime.importPhotos([damagedPhoto]);

  expect(runtime.projectStore.getState().projects).toEqual([]);
});

test('keeps the first 200 pages and reports the limit once', async () => {
  const pages = await runtime.importPhotos(Array(203).fill(photo));

  expect(pages).toHaveLength(200);
  expect(runtime.importStore.getState().issues).toMatchObject([
    { code: 'too-many-pages' },
  ]);
});

test('a launch after an interrupted import finds the finished pages', async () => {
  await new Promise<void>(onInterrupted => {
    const pendingFile = {
      ...photo,
      getLocalCopy: () => new Promise(() => onInterrupted()),
    };
    runtime.importPhotos([photo, photo, pendingFile]);
  });

  const { projectStore } = await loadAppRuntime(runtime.services);

  expect(projectStore.getState().projects[0].pages).toHaveLength(2);
  expect(runtime.services.fileSystem.listPaths('/data/sources')).toHaveLength(
    2,
  );
});

test('cancelling stops after the current file', async () => {
  const pagesPromise = runtime.importPhotos([photo, photo, photo]);
  runtime.importStore.getState().cancelImport();

  expect(await pagesPromise).toHaveLength(1);
});

test('reports storage-full once when the picker cannot copy a file', async () => {
  runtime.services.fileSystem.capacityBytes = 10;

  await runtime.importPhotos([photo, photo]);

  expect(runtime.importStore.getState().issues).toMatchObject([
    { code: 'storage-full' },
  ]);
});

test('a new project starts with the default preset', async () => {
  await runtime.settingsStore
    .getState()
    .updateSettings({ defaultPresetId: 'ca-ircc-portal' });

  await runtime.importPhotos();

  expect(runtime.projectStore.getState().projects[0].presetId).toBe(
    'ca-ircc-portal',
  );
});
