import { extractPages } from '@/engine/project/arrangePages';
import { loadAppRuntime } from '@/store/appRuntime';
import { createTestRuntime } from '@test/runtime';

const CONTENT = new Uint8Array([1, 2, 3]);
let runtime;
let fileSystem;
let projectState;
let sourcePath;

beforeEach(async () => {
  runtime = await createTestRuntime();
  fileSystem = runtime.services.fileSystem;
  const [page] = await runtime.importPhotos();
  sourcePath = `/data/${page.sourcePath}`;
  projectState = runtime.projectStore.getState();
});

async function storeExport(path) {
  await fileSystem.writeFile(`/data/${path}`, CONTENT);
  await projectState.updateProject('visa', () => ({
    lastExport: { files: [{ path }] },
  }));
}

test('deleting a project removes its sources and its export', async () => {
  await storeExport('exports/first/visa.pdf');

  await projectState.deleteProject('visa');

  expect(fileSystem.listPaths('/data')).toEqual([]);
});

test('deleting a project keeps a source that another project shares', async () => {
  const [project] = projectState.projects;
  await projectState.addProject(
    extractPages(project, [project.pages[0].id], 'Extract'),
  );

  await projectState.deleteProject('visa');

  expect(fileSystem.listPaths('/data')).toEqual([sourcePath]);
});

test('the source of a deleted page stays for Undo', async () => {
  await projectState.updateProject('visa', () => ({ pages: [] }));

  expect(await fileSystem.hasFile(sourcePath)).toBe(true);
});

test('a new export replaces the previous one', async () => {
  await storeExport('exports/first/visa.pdf');
  await storeExport('exports/second/visa.pdf');

  expect(await fileSystem.listDirectory('/data/exports')).toEqual(['second']);
});

test('the previous export stays when the new record cannot be saved', async () => {
  await storeExport('exports/first/visa.pdf');
  jest
    .spyOn(runtime.services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk is full'));

  await expect(storeExport('exports/second/visa.pdf')).rejects.toThrow();

  expect(await fileSystem.hasFile('/data/exports/first/visa.pdf')).toBe(true);
});

test('a launch removes files that no record references', async () => {
  await fileSystem.writeFile('/data/sources/orphan.jpg', CONTENT);
  await fileSystem.writeFile('/data/exports/partial/visa.pdf', CONTENT);
  await fileSystem.writeFile('/cache/picked/copy', CONTENT);

  await loadAppRuntime(runtime.services);

  expect([...fileSystem.files.keys()]).toEqual([sourcePath]);
});

test('a launch removes no source while a record is unreadable', async () => {
  await runtime.services.keyValueStore.setItem('project:visa', '{');

  await loadAppRuntime(runtime.services);

  expect(await fileSystem.hasFile(sourcePath)).toBe(true);
});
