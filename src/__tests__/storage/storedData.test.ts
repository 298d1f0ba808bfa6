import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportProject } from '@/engine/export/exportProject';
import { resolveDataPath } from '@/storage/paths';
import { loadAppRuntime } from '@/store/appRuntime';
import { createNodeFileSystem } from '@dev/job/nodeFileSystem';
import { createNodeServices } from '@dev/job/nodeServices';
import { getQuadrantColors } from '@test/bitmap';
import records from '@test/fixtures/storedData/v1/records.json';
import { MemoryKeyValueStore } from '@test/memoryKeyValueStore';
import { readPdfPages } from '@test/readPdf';

// What release 1.0.0 stored. Never regenerate it: every later release must open it.
const FIXTURE_DIRECTORY = join(
  __dirname,
  '../../../test/fixtures/storedData/v1',
);

let rootDirectory;
let runtime;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'dokufit-'));
  await cp(FIXTURE_DIRECTORY, rootDirectory, { recursive: true });
  const keyValueStore = new MemoryKeyValueStore();
  for (const [key, record] of Object.entries(records)) {
    await keyValueStore.setItem(key, JSON.stringify(record));
  }
  const services = await createNodeServices(
    createNodeFileSystem(rootDirectory),
  );
  runtime = await loadAppRuntime({ ...services, keyValueStore });
});

afterEach(() => rm(rootDirectory, { recursive: true }));

test('format 1 loads every field of every record', () => {
  expect([
    ...runtime.signatureStore.getState().signatures,
    ...runtime.projectStore.getState().projects,
    runtime.settingsStore.getState().settings,
  ]).toEqual(Object.values(records).map(record => record.data));
});

test('format 1 keeps every file through a launch', async () => {
  const paths = await readdir(rootDirectory, { recursive: true });
  const expectedPaths = await readdir(FIXTURE_DIRECTORY, { recursive: true });

  expect(paths.sort()).toEqual(expectedPaths.sort());
});

test('a format 1 project exports with its edits and form values', async () => {
  const { engine, projectStore } = runtime;
  const [project] = projectStore.getState().projects;

  const { files } = await exportProject(engine, project, {
    ...project.lastExport.options,
    maxBytes: null,
  });

  const [photoPage, , formPage] = await readPdfPages(
    await engine.fileSystem.readFile(
      resolveDataPath(engine.fileSystem, files[0].path),
    ),
  );
  expect(getQuadrantColors(photoPage.bitmap)).toEqual([
    'yellow',
    'black',
    'green',
    'blue',
  ]);
  expect(formPage.text).toContain('Specimen');
});
