import { fireEvent, screen } from '@testing-library/react-native';
import { launchEditor, pressButton, storeColorProject } from '@test/app';
import { getColorName } from '@test/bitmap';
import { exportFromEditor } from '@test/export';
import { readPdfPages } from '@test/readPdf';
import { createTestServices } from '@test/testServices';

test('acceptance 5, reorder and delete: the PDF has the page order of the grid', async () => {
  const services = await createTestServices();
  const colors = ['red', 'blue', 'yellow', 'cyan', 'magenta'];
  await launchEditor(services, await storeColorProject(services, colors));

  // The test renderer has no layout, so the grid's drag result is fired directly.
  fireEvent(screen.UNSAFE_getByProps({ sortEnabled: true }), 'dragEnd', {
    fromIndex: 4,
    toIndex: 0,
  });
  await pressButton('Delete pages');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 2' }));
  await pressButton('Delete 1 page');
  const pages = await readPdfPages(await exportFromEditor(services));

  expect(pages.map(({ bitmap }) => getColorName(bitmap, 0.5, 0.5))).toEqual([
    'magenta',
    'blue',
    'yellow',
    'cyan',
  ]);
});
