import { fireEvent, screen } from '@testing-library/react-native';
import { combineIdSides } from '@/engine/project/arrangePages';
import {
  launchEditor,
  loadStoredProjects,
  pressButton,
  storeColorProject,
  storeProject,
} from '@test/app';
import { storeLongProject } from '@test/capture';
import { chooseOption } from '@test/export';
import {
  dragOnPage,
  openPageTool,
  performAction,
  selectTool,
  waitForPage,
} from '@test/pageTool';
import { createTestServices } from '@test/testServices';

let services;
let project;

beforeEach(async () => {
  services = await createTestServices();
  project = await storeColorProject(services, ['red', 'lime', 'blue']);
});

async function loadStoredPages() {
  return (await loadStoredProjects(services))[0].pages;
}

async function loadStoredFilters() {
  return (await loadStoredPages()).map(page => page.filter);
}

describe('a single page', () => {
  beforeEach(async () => {
    await launchEditor(services, project);
    await openPageTool();
  });

  test('a filter applies to the page that was stepped to', async () => {
    await pressButton('Next page');
    await chooseOption('Grayscale');

    expect(await loadStoredFilters()).toEqual(['original', 'gray', 'original']);
  });

  test('Apply to all pages copies the filter', async () => {
    await chooseOption('Clean B/W');
    await pressButton('Apply to all pages');

    expect(await loadStoredFilters()).toEqual(['bw', 'bw', 'bw']);
  });

  test('Undo reverts Apply to all pages in one step', async () => {
    await chooseOption('Clean B/W');
    await pressButton('Apply to all pages');
    await pressButton('Undo');

    expect(await loadStoredFilters()).toEqual(['bw', 'original', 'original']);
  });

  test('Undo goes back as far as the state at opening', async () => {
    await chooseOption('Grayscale');
    selectTool('Rotate');
    await pressButton('Rotate 90°');
    await pressButton('Undo');
    await pressButton('Undo');

    expect(await loadStoredPages()).toEqual(project.pages);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('Undo shows the page whose edit it reverts', async () => {
    await chooseOption('Grayscale');
    await pressButton('Next page');
    await pressButton('Undo');

    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });

  test('an edit that changes nothing keeps the revision', async () => {
    await chooseOption('Original');

    expect((await loadStoredProjects(services))[0].revision).toBe(0);
  });

  test('dragging a crop handle saves the crop', async () => {
    selectTool('Crop');
    await dragOnPage({ x: 0, y: 0 }, { x: 0.25, y: 0.5 });

    expect((await loadStoredPages())[0].crop).toEqual({
      x: 0.25,
      y: 0.5,
      w: 0.75,
      h: 0.5,
    });
  });

  test('Reset crop restores the whole page', async () => {
    selectTool('Crop');
    await dragOnPage({ x: 0, y: 0 }, { x: 0.25, y: 0.5 });
    await pressButton('Reset crop');

    expect(await loadStoredPages()).toEqual(project.pages);
  });

  test('a screen reader adjusts a crop edge', async () => {
    selectTool('Crop');
    performAction('Right edge', 'decrement');

    expect((await loadStoredPages())[0].crop.w).toBe(0.98);
  });

  test('a screen reader straightens by at most 15 degrees', async () => {
    selectTool('Rotate');
    for (let step = 0; step < 32; step++) {
      performAction('Straighten', 'decrement');
    }

    expect((await loadStoredPages())[0].straighten).toBe(-15);
  });
});

describe('combined ID sides', () => {
  beforeEach(async () => {
    const [front, back] = project.pages;
    const pages = combineIdSides(project.pages, front.id, back.id);
    await launchEditor(
      services,
      await storeProject(services, { ...project, pages }),
    );
    await openPageTool();
    await chooseOption('Back side');
    await chooseOption('Grayscale');
  });

  test('an edit applies to the chosen side only', async () => {
    expect((await loadStoredPages())[0]).toMatchObject({
      front: { filter: 'original' },
      back: { filter: 'gray' },
    });
  });

  test('Separate gives each side its own page with its edits', async () => {
    await pressButton('Separate');

    expect(await loadStoredFilters()).toEqual(['original', 'gray', 'original']);
  });

  test('Undo combines separated sides again', async () => {
    const expected = await loadStoredPages();

    await pressButton('Separate');
    await pressButton('Undo');

    expect(await loadStoredPages()).toEqual(expected);
  });
});

test('a page that fails to render can be tried again', async () => {
  await launchEditor(services, project);
  const readFile = jest
    .spyOn(services.fileSystem, 'readFile')
    .mockRejectedValue(new Error('I/O error'));
  await pressButton('Page 1');
  await screen.findByText("This page can't be shown");

  readFile.mockRestore();
  await pressButton('Try again');
  await waitForPage();

  expect(screen.getByRole('img', { name: 'Page 1' })).toBeOnTheScreen();
});

test('Undo never deletes a page that the toast of the Editor restored', async () => {
  await launchEditor(services, project);
  await pressButton('Delete pages');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 3' }));
  await pressButton('Delete 1 page');
  await pressButton('Page 1');
  await screen.findByText('Page 1 of 2');

  fireEvent.press(screen.getByText('Undo'));

  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('Separate is refused in a project of 200 pages', async () => {
  const longProject = await storeLongProject(services, 201);
  const pages = combineIdSides(longProject.pages, 'page-0', 'page-1');
  await launchEditor(
    services,
    await storeProject(services, { ...longProject, name: 'Full', pages }),
  );
  fireEvent.press(screen.getByLabelText('Page 1'));

  fireEvent.press(await screen.findByText('Separate'));

  expect(screen.getByText(/holds up to 200 pages/)).toBeOnTheScreen();
  expect(screen.getByText('Page 1 of 200')).toBeOnTheScreen();
});
