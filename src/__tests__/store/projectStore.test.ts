import { createTestRuntime } from '@test/runtime';

test.each([
  [{ pages: [] }, 1],
  [{ formValues: [] }, 1],
  [{ name: 'Renamed' }, 0],
])('the update %j adds %i to the revision', async (changes, expected) => {
  const { projectStore, importPhotos } = await createTestRuntime();
  await importPhotos();

  await projectStore.getState().updateProject('visa', () => changes);

  expect(projectStore.getState().projects[0].revision).toBe(expected);
});
