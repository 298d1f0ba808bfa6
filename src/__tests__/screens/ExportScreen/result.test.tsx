import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEngineContext } from '@/engine/context';
import { AppError } from '@/utils/errors';
import {
  launchEditor,
  loadStoredProjects,
  pressButton,
  storeProject,
} from '@test/app';
import {
  buildExport,
  chooseOption,
  launchExport,
  openExport,
  shareExport,
  typeLimit,
} from '@test/export';
import { storeNoiseProject } from '@test/fixtures/noiseProject';
import { createPdfProject, createTextPdf } from '@test/fixtures/pdfs';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function listExportPaths() {
  return services.fileSystem.listPaths('/data/exports');
}

describe('after a build', () => {
  let project;
  let builtPaths;

  beforeEach(async () => {
    project = await storeNoiseProject(services, 2);
    await launchExport(services, project);
    typeLimit('1');
    await buildExport();
    builtPaths = listExportPaths();
  });

  test('shows the quality and dpi with a plain reading', () => {
    expect(screen.getByText('Sharp')).toBeOnTheScreen();
    expect(screen.getByText('Quality 95% · 200 dpi')).toBeOnTheScreen();
  });

  test('has played the success haptic', () => {
    expect(services.haptics.playEffect).toHaveBeenLastCalledWith('success');
  });

  test('the export outlives the share sheet and a restart', async () => {
    const sharedFiles = await shareExport(services);
    screen.unmount();

    await launchEditor(services, project);
    await pressButton('Export');

    expect(await shareExport(services)).toEqual(sharedFiles);
  });

  test('Save to Files saves the built file', async () => {
    await pressButton('Save to Files');

    await screen.findByText('Saved to Files');
    expect(services.fileOutput.saveToFiles).toHaveBeenCalledWith(
      builtPaths,
      'application/pdf',
    );
  });

  test('a page edit withholds Share until a new build', async () => {
    await pressButton('Back');
    await pressButton('Delete pages');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 1' }));
    await pressButton('Delete 1 page');
    await openExport();

    expect(screen.getByText(/Build it again to share it/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Share|Last result)$/)).toBeNull();
  });

  test('the last result is offered only while the options match it', async () => {
    await pressButton('Change options');

    typeLimit('2');
    expect(screen.queryByText('Last result')).toBeNull();
    typeLimit('1000 KB');
    expect(screen.getByText('Last result')).toBeOnTheScreen();
  });

  test('the screen stays awake only during a build', async () => {
    const { acquireLock, releaseLock } = services.wakeLock;
    await pressButton('Change options');

    fireEvent.press(screen.getByText('Build'));
    expect(acquireLock).toHaveBeenCalledTimes(2);
    expect(releaseLock).toHaveBeenCalledTimes(1);

    await screen.findByText('Share');
    expect(releaseLock).toHaveBeenCalledTimes(2);
  });

  test.each(['Cancel', 'Back'])(
    '%s during a build keeps the previous export',
    async name => {
      await pressButton('Change options');

      fireEvent.press(screen.getByText('Build'));
      expect(screen.getByRole('progressbar')).toBeOnTheScreen();
      fireEvent.press(screen.getByRole('button', { name }));

      await waitFor(() =>
        expect(services.wakeLock.releaseLock).toHaveBeenCalledTimes(2),
      );
      expect(listExportPaths()).toEqual(builtPaths);
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  test('low storage is reported and keeps the previous export', async () => {
    await pressButton('Change options');
    services.fileSystem.capacityBytes = 0;

    await pressButton('Build');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(listExportPaths()).toEqual(builtPaths);
    expect(screen.getByText('Last result')).toBeOnTheScreen();
  });

  test('a new build replaces the previous file', async () => {
    await pressButton('Change options');

    await buildExport();

    const [{ lastExport }] = await loadStoredProjects(services);
    expect(listExportPaths()).toEqual([`/data/${lastExport.files[0].path}`]);
    expect(listExportPaths()).not.toEqual(builtPaths);
  });
});

describe('a JPG export', () => {
  beforeEach(async () => {
    await launchExport(services, await storeNoiseProject(services, 2));
    await chooseOption('JPG');
    await buildExport();
  });

  test('saves one file per page to Photos', async () => {
    await pressButton('Save JPGs to Photos');

    await screen.findByText('Saved to Photos');
    expect(services.fileOutput.saveToPhotos).toHaveBeenCalledWith([
      expect.stringContaining('/Visa papers_p01.jpg'),
      expect.stringContaining('/Visa papers_p02.jpg'),
    ]);
  });

  test('offers Open Settings when Photos access is denied', async () => {
    services.fileOutput.saveToPhotos.mockRejectedValue(
      new AppError('permission-denied', 'Write access to Photos is denied'),
    );

    await pressButton('Save JPGs to Photos');
    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('an imported PDF', () => {
  let project;

  beforeEach(async () => {
    project = await createPdfProject(createEngineContext(services), [
      await createTextPdf(['First', 'Second']),
    ]);
    project.exportOverrides = { pageSize: 'original' };
  });

  async function buildProject() {
    await launchExport(services, await storeProject(services, project));
    await buildExport();
  }

  test('that is untouched and fits gets a note that says so', async () => {
    await buildProject();

    expect(screen.getByText(/original PDF already fits/)).toBeOnTheScreen();
  });

  test('with a digital signature gets a note that it is not carried', async () => {
    project.pdfSources[0].isSigned = true;

    await buildProject();

    expect(
      screen.getByText(/does not carry .* digital signature/),
    ).toBeOnTheScreen();
  });

  test('with a filtered page gets a note that the page became an image', async () => {
    project.pages[1].filter = 'gray';

    await buildProject();

    expect(screen.getByText(/^1 PDF page became an image/)).toBeOnTheScreen();
  });

  test('lists its rasterised page as the one that takes the most space', async () => {
    project.pages[1].filter = 'gray';

    await buildProject();

    expect(screen.getAllByText(/^Page \d$/)[0]).toHaveTextContent('Page 2');
  });
});
