import { createProject } from '@/engine/project/createProject';
import { createTestEngineContext } from '@test/engineContext';
import { exportAndRead, importTextStrips } from '@test/fixtures/exports';

const OPTIONS = { maxBytes: 100_000 };
const PAGE_COUNT = 3;

let context;
let project;

beforeEach(async () => {
  context = await createTestEngineContext();
  const pages = await importTextStrips(context, PAGE_COUNT);
  project = createProject({ name: 'Payslips', pages });
});

test('a quality search reads each source once', async () => {
  const readFile = jest.spyOn(context.fileSystem, 'readFile');

  const { jpegQuality } = await exportAndRead(context, project, OPTIONS);

  const sourceReads = readFile.mock.calls.filter(([path]) =>
    path.includes('/sources/'),
  );
  expect(jpegQuality).toBeLessThan(0.95);
  expect(sourceReads).toHaveLength(PAGE_COUNT);
});

test('a phone with no room for renders writes the same file', async () => {
  const expected = await exportAndRead(context, project, OPTIONS);
  context.fileSystem.capacityBytes = 11_000_000;

  const { contents } = await exportAndRead(context, project, OPTIONS);

  expect(contents).toEqual(expected.contents);
});
