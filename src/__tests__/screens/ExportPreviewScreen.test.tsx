import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { pressButton } from '@test/app';
import { buildExport, launchExport } from '@test/export';
import { storeNoiseProject } from '@test/fixtures/noiseProject';
import { createTestServices } from '@test/testServices';

let services;

function getViewerProps() {
  return services.PdfViewer.mock.lastCall[0];
}

beforeEach(async () => {
  services = await createTestServices();
  services.PdfViewer = jest.fn(() => <Text>Viewer</Text>);
  const project = await storeNoiseProject(services, 2, {
    exportOverrides: {
      pageSize: 'original',
      maxBytes: 25_000,
      splitOutput: true,
    },
  });
  await launchExport(services, project);
  await buildExport();
  await pressButton('Preview');
  await screen.findByText('File 1 of 2');
});

test('shows each built file in order', async () => {
  const viewedPaths = [getViewerProps().path];
  act(() => getViewerProps().onLoad());

  await pressButton('Next file');
  await screen.findByText('File 2 of 2');
  viewedPaths.push(getViewerProps().path);

  expect(viewedPaths).toEqual(services.fileSystem.listPaths('/data/exports'));
});

test('a viewer error says what to do', () => {
  act(() => getViewerProps().onError(new Error('Load failed')));

  expect(screen.getByText('Go back and build it again.')).toBeOnTheScreen();
});

test('Back keeps a loading viewer mounted on Android only', async () => {
  const { onLoad } = getViewerProps();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  const isViewerMounted = screen.queryByText('Viewer') !== null;
  act(onLoad);

  expect(isViewerMounted).toBe(Platform.OS === 'android');
  expect(await screen.findByText('Share')).toBeOnTheScreen();
});
