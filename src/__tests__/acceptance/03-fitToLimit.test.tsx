import { screen } from '@testing-library/react-native';
import { storeProject } from '@test/app';
import {
  buildExport,
  launchExport,
  shareExport,
  typeLimit,
} from '@test/export';
import { importTestImage } from '@test/fixtures/images';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';
import { readPdfPages } from '@test/readPdf';
import { createTestServices } from '@test/testServices';

const TIMEOUT_MS = 400_000;

test(
  'acceptance 3, fit to limit: 12 photos of 4 MB pass a 2 MB limit, with the size shown before Share',
  async () => {
    const services = await createTestServices();
    const pages = [];
    for (let seed = 0; seed < 12; seed++) {
      const photo = await createPhonePhoto({ seed });
      expect(photo.bytes.length).toBeGreaterThan(3_500_000);
      pages.push(await importTestImage(services, photo.bytes));
    }
    await launchExport(services, await storeProject(services, { pages }));

    typeLimit('2');
    await buildExport();

    expect(screen.getByText('Fits the limit')).toBeOnTheScreen();
    const sizeText = screen.getByText(/ bytes$/);
    const [{ bytes }] = await shareExport(services);
    expect(sizeText).toHaveTextContent(
      `${bytes.length.toLocaleString('en')} bytes`,
    );
    expect(bytes.length).toBeLessThanOrEqual(2_000_000);
    expect(await readPdfPages(bytes, { scale: 0.1 })).toHaveLength(12);
  },
  TIMEOUT_MS,
);
