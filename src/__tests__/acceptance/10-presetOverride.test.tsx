import { screen } from '@testing-library/react-native';
import { loadStoredProjects, storeColorProject } from '@test/app';
import {
  buildExport,
  choosePreset,
  launchExport,
  shareExport,
  typeLimit,
} from '@test/export';
import { readPdfPages } from '@test/readPdf';
import { createTestServices } from '@test/testServices';

test('acceptance 10, preset fill and override: the export has the preset name and page size, and the typed limit', async () => {
  const services = await createTestServices();
  await launchExport(services, await storeColorProject(services, ['red']));

  await choosePreset('IRCC Secure Account');
  expect(screen.getByLabelText('Size limit')).toHaveDisplayValue('4');
  typeLimit('3');
  await buildExport();

  const [file] = await shareExport(services);
  const [page] = await readPdfPages(file.bytes);
  const [{ lastExport }] = await loadStoredProjects(services);
  expect(file.name).toBe('IRCC_Visa_papers.pdf');
  expect(page.sizePt).toEqual({ width: 612, height: 792 });
  expect(lastExport.options.maxBytes).toBe(3_000_000);
  expect(screen.getByText('Limit 3 MB')).toBeOnTheScreen();
});
