import { screen } from '@testing-library/react-native';
import { createEngineContext } from '@/engine/context';
import { loadStoredProjects, pressButton, storeProject } from '@test/app';
import {
  buildExport,
  launchExport,
  shareExport,
  typeLimit,
} from '@test/export';
import { storeNoiseProject } from '@test/fixtures/noiseProject';
import { createPdfProject, createTextPdf } from '@test/fixtures/pdfs';
import { createTestServices } from '@test/testServices';

const BLACK_AND_WHITE = /Switch to black and white/;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function buildWithLimit(project, limit) {
  await launchExport(services, project);
  typeLimit(limit);
  await buildExport();
}

async function loadFilters() {
  const [{ pages }] = await loadStoredProjects(services);
  return pages.map(page => page.filter);
}

describe('when the limit is unreachable', () => {
  beforeEach(async () => {
    await buildWithLimit(await storeNoiseProject(services, 4), '25 KB');
  });

  test('plays the warning haptic', () => {
    expect(services.haptics.playEffect).toHaveBeenLastCalledWith('warning');
  });

  test('black and white fits in one tap', async () => {
    await buildExport(BLACK_AND_WHITE);

    expect(screen.getByText('Fits the limit')).toBeOnTheScreen();
    expect(await loadFilters()).toEqual(Array(4).fill('bw'));
  });

  test('Undo restores the colour pages and their result', async () => {
    await buildExport(BLACK_AND_WHITE);

    await buildExport('Undo');

    expect(screen.getByText('Over the limit')).toBeOnTheScreen();
    expect(await loadFilters()).toEqual(Array(4).fill('original'));
  });

  test('split gives the promised number of files, each within the limit', async () => {
    await buildExport(/Split into 4 files/);

    const files = await shareExport(services);
    expect(files.map(file => file.bytes.length <= 25_000)).toEqual(
      Array(4).fill(true),
    );
  });

  test('Remove pages opens the Editor in its delete selection', async () => {
    await pressButton(/Remove pages/);

    expect(
      await screen.findByText('Select the pages to delete.'),
    ).toBeOnTheScreen();
  });
});

test('a fit under 150 dpi passes, with a warning and the fallback actions', async () => {
  await buildWithLimit(await storeNoiseProject(services, 2), '32 KB');

  expect(screen.getByText('Fits the limit')).toBeOnTheScreen();
  expect(screen.getByText('Small print may be hard to read')).toBeOnTheScreen();
  expect(screen.getByText(BLACK_AND_WHITE)).toBeOnTheScreen();
});

test('a sharp fit has no fallback actions', async () => {
  await buildWithLimit(await storeNoiseProject(services, 2), '1 MB');

  expect(screen.queryByText(/Switch to|Split into|Remove pages/)).toBeNull();
});

test('a preset that requires colour is not offered black and white', async () => {
  const fields = { presetId: 'fr-france-visas' };

  await buildWithLimit(await storeNoiseProject(services, 2, fields), '5 KB');

  expect(screen.getByText('Remove pages')).toBeOnTheScreen();
  expect(screen.queryByText(BLACK_AND_WHITE)).toBeNull();
});

test('black and white leaves a copied PDF page unchanged', async () => {
  const project = await storeNoiseProject(services, 1);
  const { pages, pdfSources } = await createPdfProject(
    createEngineContext(services),
    [await createTextPdf(['CV'])],
  );
  await storeProject(services, {
    ...project,
    pdfSources,
    pages: [...pages, ...project.pages],
  });
  await buildWithLimit(project, '5 KB');

  await buildExport(BLACK_AND_WHITE);

  expect(await loadFilters()).toEqual(['original', 'bw']);
});

describe('a black and white file under minBytes', () => {
  beforeEach(async () => {
    const project = await storeNoiseProject(services, 1, {
      presetId: 'in-evisa-passport',
    });
    project.pages[0].filter = 'bw';
    await launchExport(services, await storeProject(services, project));
    await buildExport();
  });

  test('fails the badge and says why', () => {
    expect(screen.getByText('Under the minimum')).toBeOnTheScreen();
    expect(
      screen.getByText('This portal refuses files smaller than 11 KB.'),
    ).toBeOnTheScreen();
  });

  test('passes after Switch to colour', async () => {
    await buildExport('Switch to colour');

    expect(screen.getByText('Fits the limit')).toBeOnTheScreen();
  });
});
