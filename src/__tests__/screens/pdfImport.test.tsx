import { fireEvent, screen } from '@testing-library/react-native';
import { loadStoredProjects, pressButton, restartApp } from '@test/app';
import { exportFromEditor } from '@test/export';
import {
  createDamagedPagePdf,
  createDynamicXfaPdf,
  createEncryptedPdf,
  createFormDocument,
  createSignedDocument,
  hasTextInPdfObjects,
} from '@test/fixtures/pdfs';
import { launchAndImportPdfs, submitPassword } from '@test/importPdfs';

const PASSWORD = 'correct-horse';

test('reports what happened to each file and imports the rest', async () => {
  const services = await launchAndImportPdfs({
    'broken.pdf': new Uint8Array([1, 2, 3]),
    'visa.pdf': await createDynamicXfaPdf(),
    'contract.pdf': await (await createSignedDocument()).save(),
    'letter.pdf': await createDamagedPagePdf(),
  });

  await screen.findByText('About this import');

  for (const message of [
    "This file can't be opened",
    /only works in Adobe Reader/,
    /will not carry the digital signature/,
    /Some pages can't be opened/,
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect((await loadStoredProjects(services))[0].pages).toHaveLength(3);
});

test('opens a file that has only an owner password without a prompt', async () => {
  await launchAndImportPdfs({
    'form.pdf': await createEncryptedPdf(['One'], ''),
  });

  expect(
    await screen.findByRole('button', { name: 'Page 1' }),
  ).toBeOnTheScreen();
});

describe('an unlocked PDF', () => {
  let services;
  let project;

  function findThumbnails() {
    return screen.findAllByTestId('page-thumbnail', {
      includeHiddenElements: true,
    });
  }

  async function restartInEditor() {
    await restartApp(services);
    fireEvent.press(screen.getByText(project.name));
  }

  beforeEach(async () => {
    const document = await createFormDocument();
    document.encrypt({ userPassword: PASSWORD });
    services = await launchAndImportPdfs({ 'form.pdf': await document.save() });
    await submitPassword(PASSWORD);
    await findThumbnails();
    [project] = await loadStoredProjects(services);
  });

  test('has its password in no record or file', () => {
    const contents = [
      ...services.keyValueStore.items.values(),
      ...services.fileSystem.files.values(),
    ];

    expect(
      contents.filter(content => Buffer.from(content).includes(PASSWORD)),
    ).toEqual([]);
  });

  test('leaves only its encrypted source after the next launch', async () => {
    const { files } = services.fileSystem;
    expect(files.size).toBeGreaterThan(1);

    await restartApp(services);

    expect([...files.keys()]).toEqual([`/data/${project.pdfSources[0].path}`]);
  });

  test('asks for its password again after a restart', async () => {
    await restartInEditor();

    expect(await screen.findByText('This PDF is locked')).toBeOnTheScreen();
    await submitPassword(PASSWORD);
    expect(await findThumbnails()).not.toHaveLength(0);
  });

  test('can be unlocked from Fill form after cancelled prompts', async () => {
    await restartInEditor();
    await pressButton('Cancel');
    await pressButton('Fill form');
    await pressButton('Cancel');
    await pressButton('Try again');
    await submitPassword(PASSWORD);

    expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
  });

  test('keeps its export, without a password, after a restart', async () => {
    await exportFromEditor(services);
    await restartApp(services);

    const [path] = services.fileSystem.listPaths('/data/exports');
    const bytes = await services.fileSystem.readFile(path);
    expect(await hasTextInPdfObjects(bytes, 'Application')).toBe(true);
  });
});
