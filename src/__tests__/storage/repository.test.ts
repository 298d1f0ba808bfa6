import { createProject } from '@/engine/project/createProject';
import { createRepository, DEFAULT_SETTINGS } from '@/storage/repository';
import { MemoryKeyValueStore } from '@test/memoryKeyValueStore';

const project = createProject({ name: 'Visa papers' });
let store;
let repository;

beforeEach(async () => {
  store = new MemoryKeyValueStore();
  repository = createRepository(store);
  await repository.saveProject(project);
});

test('loads a saved project with default settings', async () => {
  expect(await repository.loadRecords()).toEqual({
    projects: [project],
    signatures: [],
    settings: DEFAULT_SETTINGS,
    unreadableKeys: [],
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id'],
  ['a missing field', JSON.stringify({ version: 1, data: { id: 'other' } })],
  ['a newer version', JSON.stringify({ version: 2, data: project })],
])('a record with %s', (_name, json) => {
  beforeEach(() => store.setItem('project:other', json));

  test('is reported beside the readable projects', async () => {
    expect(await repository.loadRecords()).toMatchObject({
      projects: [project],
      unreadableKeys: ['project:other'],
    });
  });

  test('stays in the store', async () => {
    await repository.loadRecords();

    expect(await store.getItem('project:other')).toBe(json);
  });
});

test('reports a record that the store fails to read', async () => {
  jest.spyOn(store, 'getItem').mockRejectedValue(new Error('Row too big'));

  const { unreadableKeys } = await repository.loadRecords();

  expect(unreadableKeys).toEqual([`project:${project.id}`]);
});
