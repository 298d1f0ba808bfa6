import { exportProject } from '@/engine/export/exportProject';
import { createProject } from '@/engine/project/createProject';
import { createTestEngineContext } from '@test/engineContext';
import { createExportOptions, importTextStrips } from '@test/fixtures/exports';

const OUTPUTS = [
  ['one PDF', { maxBytes: 8000 }],
  ['split PDFs', { maxBytes: 4500, splitOutput: true }],
  ['JPGs', { maxBytes: 4000, format: 'jpg' }],
];

let context;
let project;

beforeEach(async () => {
  context = await createTestEngineContext();
  const pages = (await importTextStrips(context, 2)).map(page => ({
    ...page,
    rotation: 90,
    crop: { x: 0, y: 0.9, w: 1, h: 0.1 },
  }));
  project = createProject({ name: 'Payslips', pages });
});

function listFileSizes() {
  return [...context.fileSystem.files].map(([path, bytes]) => [
    path,
    bytes.length,
  ]);
}

function runExport(overrides, controls = {}) {
  const options = createExportOptions(overrides);
  return exportProject(context, project, options, controls);
}

describe.each(OUTPUTS)('exporting %s', (_description, options) => {
  test('a cancel at any step leaves only the previous files', async () => {
    const onProgress = jest.fn();
    await runExport(options, { onProgress });
    const previousFiles = listFileSizes();

    for (const [cancelFraction] of onProgress.mock.calls) {
      const controller = new AbortController();
      const result = runExport(options, {
        signal: controller.signal,
        onProgress: fraction =>
          fraction >= cancelFraction && controller.abort(),
      });

      await expect(result).rejects.toMatchObject({ code: 'cancelled' });
      expect(listFileSizes()).toEqual(previousFiles);
    }
    expect.hasAssertions();
  });

  test('a failure of any write leaves only the previous files', async () => {
    const { fileSystem } = context;
    const writeFile = jest.spyOn(fileSystem, 'writeFile');
    await runExport(options);
    const previousFiles = listFileSizes();
    const writeCount = writeFile.mock.calls.length;

    for (let failingCall = 1; failingCall <= writeCount; failingCall++) {
      writeFile.mockClear().mockImplementation(async (path, bytes) => {
        fileSystem.files.set(path, bytes);
        if (writeFile.mock.calls.length === failingCall) {
          throw new Error('EIO');
        }
      });

      await expect(runExport(options)).rejects.toThrow('EIO');
      expect(listFileSizes()).toEqual(previousFiles);
    }
    expect.hasAssertions();
  });

  test('progress rises to 1 in steps of less than a quarter', async () => {
    const fractions = [0];

    await runExport(options, { onProgress: value => fractions.push(value) });

    const steps = fractions
      .slice(1)
      .map((value, index) => value - fractions[index]);
    expect(fractions.at(-1)).toBe(1);
    expect(Math.min(...steps)).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeLessThan(0.25);
  });
});

test('does no further step after a cancel', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    runExport({ maxBytes: 8000 }, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'cancelled' });

  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('rejects with storage-full before any work when storage is low', async () => {
  context.fileSystem.capacityBytes = 1_000_000;
  const onProgress = jest.fn();

  await expect(runExport({}, { onProgress })).rejects.toMatchObject({
    code: 'storage-full',
  });

  expect(onProgress).not.toHaveBeenCalled();
});

test('rejects with storage-full when the disk fills during the export', async () => {
  function fillDisk() {
    context.fileSystem.capacityBytes = 0;
  }

  await expect(runExport({}, { onProgress: fillDisk })).rejects.toMatchObject({
    code: 'storage-full',
  });
});
