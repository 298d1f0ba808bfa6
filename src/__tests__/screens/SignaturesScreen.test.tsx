import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { resolveDataPath } from '@/storage/paths';
import {
  launchApp,
  launchEditor,
  loadStoredProjects,
  pressButton,
  restartApp,
  storeColorProject,
} from '@test/app';
import { exportFromEditor } from '@test/export';
import { readPdfPages } from '@test/readPdf';
import {
  loadStoredSignatures,
  openSignatures,
  typeSignature,
} from '@test/signatures';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function createSignature() {
  await pressButton('New signature');
  await typeSignature('Jo');
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Your name').length).toBe(0),
  );
  const [signature] = await loadStoredSignatures(services);
  return signature;
}

async function deleteSignature() {
  await pressButton('Delete signature');
  await pressButton('Delete');
  await screen.findByText('Signature deleted');
}

function readPng({ pngPath }) {
  return services.fileSystem.readFile(
    resolveDataPath(services.fileSystem, pngPath),
  );
}

describe('from Settings', () => {
  beforeEach(async () => {
    await launchApp(services);
    await openSignatures();
    await createSignature();
  });

  test('lists a signature after a restart', async () => {
    await restartApp(services);
    await openSignatures();

    expect(await screen.findByText(/^Typed · /)).toBeOnTheScreen();
  });

  test('deleting an unused signature removes its record and its PNG', async () => {
    await deleteSignature();

    expect(screen.getByText('No signatures yet')).toBeOnTheScreen();
    expect(await loadStoredSignatures(services)).toEqual([]);
    expect(services.fileSystem.files.size).toBe(0);
  });
});

describe('from the Page tool', () => {
  let project;
  let signature;

  beforeEach(async () => {
    project = await storeColorProject(services, ['white']);
    await launchEditor(services, project);
    await pressButton('Page 1');
    fireEvent.press(await screen.findByRole('tab', { name: 'Add' }));
    await pressButton('Signature');
    signature = await createSignature();
  });

  async function loadAnnotations() {
    const [stored] = await loadStoredProjects(services);
    return stored.pages[0].annotations;
  }

  test('a new signature is added to the page once, without another tap', async () => {
    await waitFor(async () =>
      expect(await loadAnnotations()).toMatchObject([
        { kind: 'signature', pngPath: signature.pngPath },
      ]),
    );
  });

  test.each([
    ['in the same launch', () => pressButton('Back')],
    ['after a restart', () => restartApp(services)],
  ])(
    'deleting a signature leaves the signed page unchanged %s',
    async (_name, leaveSignatures) => {
      await restartApp(services);
      const annotations = await loadAnnotations();
      const png = await readPng(signature);

      await openSignatures();
      await deleteSignature();
      await leaveSignatures();

      expect(await loadAnnotations()).toEqual(annotations);
      expect(await readPng(annotations[0])).toBe(png);
      fireEvent.press(await screen.findByLabelText('Projects'));
      fireEvent.press(await screen.findByText(project.name));
      const [{ bitmap }] = await readPdfPages(await exportFromEditor(services));
      expect(bitmap.data.some(value => value < 128)).toBe(true);
    },
  );
});
