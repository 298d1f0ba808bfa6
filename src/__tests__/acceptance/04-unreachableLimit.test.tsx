import { screen } from '@testing-library/react-native';
import { loadStoredProjects } from '@test/app';
import {
  buildExport,
  launchExport,
  shareExport,
  typeLimit,
} from '@test/export';
import { storeNoiseProject } from '@test/fixtures/noiseProject';
import { createTestServices } from '@test/testServices';

const TIMEOUT_MS = 400_000;

test(
  "acceptance 4, unreachable limit: 200 pages at 0.2 MB give the Can't reach message and the smallest file",
  async () => {
    const services = await createTestServices();
    await launchExport(services, await storeNoiseProject(services, 200));

    typeLimit('0.2');
    await buildExport();

    const [{ bytes }] = await shareExport(services);
    const megabytes = Math.ceil(bytes.length / 10_000) / 100;
    expect(
      screen.getByText(`Can't reach 0.2 MB; smallest is ${megabytes} MB`),
    ).toBeOnTheScreen();
    expect(screen.getByText('Over the limit')).toBeOnTheScreen();
    const [{ lastExport }] = await loadStoredProjects(services);
    expect(lastExport).toMatchObject({
      fitted: false,
      pageCount: 200,
      dpi: 100,
      jpegQuality: 0.3,
    });
  },
  TIMEOUT_MS,
);
