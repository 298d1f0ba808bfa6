import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  launchEditor,
  loadStoredProjects,
  pressButton,
  storeColorProject,
} from '@test/app';
import { createTestServices } from '@test/testServices';

let services;
let project;
let pageIds;

beforeEach(async () => {
  services = await createTestServices();
  project = await storeColorProject(services, ['red', 'lime', 'blue']);
  pageIds = project.pages.map(page => page.id);
  await launchEditor(services, project);
});

async function selectPages(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
}

async function loadStoredPageIds() {
  const [stored] = await loadStoredProjects(services);
  return stored.pages.map(page => page.id);
}

async function getImageSource(buttonName) {
  const button = await screen.findByRole('button', { name: buttonName });
  const image = await within(button).findByTestId('page-thumbnail', {
    includeHiddenElements: true,
  });
  return JSON.stringify(image.props.source);
}

test('the grid and the project list show thumbnails, never the source photos', async () => {
  for (const name of ['Page 1', 'Page 2', 'Page 3']) {
    expect(await getImageSource(name)).toContain('/thumbnails/');
  }

  await pressButton('Back');

  expect(await getImageSource(/^Visa papers/)).toContain('/thumbnails/');
});

test('moves a page through a screen reader action', async () => {
  fireEvent(
    screen.getByRole('button', { name: 'Page 1' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'moveLater' },
    },
  );

  expect(await loadStoredPageIds()).toEqual([
    pageIds[1],
    pageIds[0],
    pageIds[2],
  ]);
});

test('deletes the selected pages', async () => {
  await pressButton('Delete pages');
  await selectPages('Page 1', 'Page 3');
  await pressButton('Delete 2 pages');

  expect(await loadStoredPageIds()).toEqual([pageIds[1]]);
});

test('Undo restores deleted pages at their indexes', async () => {
  await pressButton('Delete pages');
  await selectPages('Page 3', 'Page 1');
  await pressButton('Delete 2 pages');
  await pressButton('Undo');

  expect(await loadStoredPageIds()).toEqual(pageIds);
});

test('offers Add pages after the last page is deleted', async () => {
  await pressButton('Delete pages');
  await pressButton('Select all');
  await pressButton('Delete 3 pages');

  expect(await screen.findByText('No pages')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('Back ends a selection without leaving the Editor', async () => {
  await pressButton('Delete pages');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Export' })).toBeEnabled();
});

test('extracts pages into a new project and leaves the source project unchanged', async () => {
  await pressButton('Extract pages');
  await selectPages('Page 2');
  await pressButton('Extract 1 page');
  await screen.findByRole('heading', { name: 'Visa papers (extract)' });

  const [source, extract] = await loadStoredProjects(services);
  expect(source).toEqual(project);
  expect(extract.pages).toEqual([project.pages[1]]);
});

test('combines ID sides in the order of selection', async () => {
  await pressButton('Combine ID sides');
  await selectPages('Page 3', 'Page 1');
  await pressButton('Put both on one page');

  const [stored] = await loadStoredProjects(services);
  expect(stored.pages).toMatchObject([
    project.pages[1],
    { front: project.pages[2], back: project.pages[0] },
  ]);
});

test('a failed save is shown and can be retried', async () => {
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await pressButton('Delete pages');
  await selectPages('Page 1');
  await pressButton('Delete 1 page');

  await pressButton('Try again');

  expect(await loadStoredPageIds()).toEqual(pageIds.slice(1));
});
