import sharp from 'sharp';
import { createProject } from '@/engine/project/createProject';
import { getBaseName } from '@/utils/filePath';
import { createTestEngineContext } from '@test/engineContext';
import { exportAndRead, importTextStrips } from '@test/fixtures/exports';

const MAX_BYTES = 30_000;

let context;
let project;
let result;

beforeAll(async () => {
  context = await createTestEngineContext();
  const pages = await importTextStrips(context, 2);
  project = createProject({ name: 'Visa', pages });
  result = await exportAndRead(context, project, {
    format: 'jpg',
    maxBytes: MAX_BYTES,
  });
});

test('writes one numbered file per page', () => {
  expect(result.files.map(file => getBaseName(file.path))).toEqual([
    'Visa_p01.jpg',
    'Visa_p02.jpg',
  ]);
});

test.each([0, 1])('fits file %i to maxBytes on its own', index => {
  expect(result.contents[index].length).toBeLessThanOrEqual(MAX_BYTES);
  expect(result.contents[index].length).toBeGreaterThan(0.9 * MAX_BYTES);
});

test('records the dpi in the JFIF header', async () => {
  const { density } = await sharp(result.contents[0]).metadata();

  expect(density).toBe(200);
});

test('stores a Clean B/W page as a JPEG', async () => {
  const pages = [{ ...project.pages[0], filter: 'bw' }];

  const { contents } = await exportAndRead(
    context,
    { ...project, pages },
    { format: 'jpg', maxBytes: MAX_BYTES },
  );

  expect((await sharp(contents[0]).metadata()).format).toBe('jpeg');
});
