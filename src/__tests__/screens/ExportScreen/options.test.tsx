import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEngineContext } from '@/engine/context';
import { loadStoredProjects, pressButton, storeProject } from '@test/app';
import {
  buildExport,
  chooseOption,
  choosePreset,
  launchExport,
  openExport,
  shareExport,
  typeLimit,
} from '@test/export';
import { storeNoiseProject } from '@test/fixtures/noiseProject';
import { createFormPdf, createPdfProject } from '@test/fixtures/pdfs';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function launchOptions(fields) {
  await launchExport(services, await storeNoiseProject(services, 1, fields));
}

function typeFileName(text) {
  fireEvent.changeText(screen.getByLabelText('File name'), text);
}

async function loadBuiltOptions() {
  await buildExport();
  const [{ lastExport }] = await loadStoredProjects(services);
  return lastExport.options;
}

test.each([
  ['US', 'Letter'],
  ['NG', 'A4'],
])('the page size in region %s defaults to %s', async (regionCode, name) => {
  services.deviceLocale.getRegionCode.mockReturnValue(regionCode);

  await launchOptions({ exportOverrides: {} });

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('an invalid limit names its cause and blocks Build, even after a valid one', async () => {
  await launchOptions();

  typeLimit('1');
  typeLimit('1,000');

  expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
  expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled();
});

test('Back asks before discarding an invalid limit', async () => {
  await launchOptions();

  typeLimit('abc');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the KB chip gives a limit in kilobytes from a numeric keypad', async () => {
  await launchOptions();

  typeLimit('300');
  await chooseOption('KB');

  expect(await loadBuiltOptions()).toMatchObject({ maxBytes: 300_000 });
});

test('the shared file has the sanitised name', async () => {
  await launchOptions();

  typeFileName('جواز #2: 100% 🙂.pdf');
  await buildExport();

  const [{ name }] = await shareExport(services);
  expect(name).toBe('جواز #2 100% 🙂.pdf');
});

test('an empty file name uses the project name', async () => {
  await launchOptions({ presetId: 'gb-ukvcas' });

  typeFileName('');

  expect(await loadBuiltOptions()).toMatchObject({ fileName: 'Visa papers' });
});

test('edits survive leaving the screen without a build', async () => {
  await launchOptions();

  typeLimit('1.5');
  await pressButton('Back');
  await openExport();

  expect(screen.getByLabelText('Size limit')).toHaveDisplayValue('1.5');
});

test('an edit overrides the preset for its own project only', async () => {
  const fields = { presetId: 'gb-ukvcas', exportOverrides: {} };
  await storeNoiseProject(services, 1, { ...fields, name: 'Other' });
  await launchOptions(fields);

  typeLimit('3');

  await waitFor(async () => {
    const projects = await loadStoredProjects(services);
    expect(projects.map(project => project.exportOverrides)).toEqual([
      {},
      { maxBytes: 3_000_000 },
    ]);
  });
});

test('choosing a preset replaces earlier edits', async () => {
  await launchOptions();
  typeLimit('abc');
  typeFileName('draft');

  await choosePreset('PAN');

  expect(screen.getByLabelText('Size limit')).toHaveDisplayValue('300');
  expect(screen.getByLabelText('File name')).toHaveDisplayValue(
    'PAN_Visa_papers',
  );
  for (const name of ['KB', 'JPG', 'A4']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
});

test('a preset shows the reminder and its version date', async () => {
  await launchOptions({ presetId: 'gb-ukvcas' });

  expect(
    screen.getByText(/^Check the portal's current rules.*Jan 7, 2027/),
  ).toBeOnTheScreen();
});

test("a requiresOriginal preset says that the portal wants the issuer's file", async () => {
  await launchOptions({ presetId: 'bank-stripe' });

  expect(screen.getByText(/wants the issuer's own file/)).toBeOnTheScreen();
});

test('the preset list has no photo preset', async () => {
  await launchOptions();
  await pressButton(/No preset/);

  fireEvent.changeText(
    await screen.findByLabelText('Search presets'),
    'DS-160',
  );

  expect(screen.getByText('No preset found')).toBeOnTheScreen();
});

test('a typed MB is 1,048,576 bytes under a preset that says so', async () => {
  await launchOptions({ presetId: 'fr-dossierfacile' });

  typeLimit('3');

  expect(await loadBuiltOptions()).toMatchObject({ maxBytes: 3_145_728 });
  expect(screen.getByText('Limit 3 MB')).toBeOnTheScreen();
});

test('a name that the portal refuses is replaced in one tap', async () => {
  await launchOptions({ presetId: 'au-immiaccount' });

  typeFileName('Relevé de mai');
  await pressButton('Use “Releve_de_mai”');

  expect(screen.getByLabelText('File name')).toHaveDisplayValue(
    'Releve_de_mai',
  );
});

test('a project without form fields has no flatten switch', async () => {
  await launchOptions();

  expect(screen.queryByLabelText('Flatten form fields')).toBeNull();
});

describe('a project with form fields', () => {
  beforeEach(async () => {
    const project = await createPdfProject(createEngineContext(services), [
      await createFormPdf(),
    ]);
    await launchExport(services, await storeProject(services, project));
  });

  test('is flattened by default', async () => {
    expect(await loadBuiltOptions()).toMatchObject({ flattenForm: true });
  });

  test('is not flattened with the switch off', async () => {
    fireEvent(
      screen.getByLabelText('Flatten form fields'),
      'valueChange',
      false,
    );

    expect(await loadBuiltOptions()).toMatchObject({ flattenForm: false });
  });
});
