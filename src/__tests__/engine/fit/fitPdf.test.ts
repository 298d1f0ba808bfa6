import fc from 'fast-check';
import { fitPdf } from '@/engine/fit/fitPdf';
import { DPI_STEPS, SMALLEST_SETTINGS } from '@/engine/fit/fitSettings';
import { FAKE_OVERHEAD_BYTES, FakePdfEngine } from '@test/fakePdfEngine';
import { findReferenceSettings } from '@test/referenceSearch';

// As an image, each page has 100,000 bytes at 200 dpi and 50,000 at 100 dpi, at quality 30.
const PHOTO = {};
const TEXT = { sourcePath: 'text', copyBytes: 10_000 };
const SCAN = { sourcePath: 'scan', copyBytes: 400_000 };

async function fitPages(pages, maxBytes) {
  const engine = new FakePdfEngine(pages);
  const { draft, settings } = await fitPdf(engine, engine.content, maxBytes);
  return {
    engine,
    settings,
    bytes: await draft.measureFile(settings),
    copiedSources: draft.content.copiedPages.map(page => page.sourcePath),
  };
}

test('equals the reference on file sizes when maxBytes is within the length digits of one', async () => {
  const limits = fc.record({
    dpi: fc.constantFrom(...DPI_STEPS),
    quality: fc.integer({ min: 30, max: 95 }),
    offset: fc.integer({ min: -15, max: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(limits, async ({ dpi, quality, offset }) => {
      const engine = new FakePdfEngine([PHOTO, PHOTO]);
      const { measureFile } = await engine.createDraft(engine.content);
      const maxBytes = (await measureFile({ dpi, quality })) + offset;
      const expected = await findReferenceSettings(measureFile, maxBytes);

      const { settings } = await fitPages([PHOTO, PHOTO], maxBytes);

      expect(settings).toEqual(expected ?? SMALLEST_SETTINGS);
    }),
  );
});

test('copies every copyable page and uses the best settings without a limit', async () => {
  expect(await fitPages([TEXT, SCAN, PHOTO], null)).toMatchObject({
    copiedSources: ['text', 'scan'],
    settings: { dpi: 200, quality: 95 },
  });
});

test('renders no page when the copy fits', async () => {
  const { engine } = await fitPages([TEXT, SCAN], 500_000);

  expect(engine.decodeCount).toBe(0);
});

test('keeps a large source copied while the other pages fit at 200 dpi', async () => {
  expect(await fitPages([TEXT, SCAN, PHOTO], 520_000)).toMatchObject({
    copiedSources: ['text', 'scan'],
    settings: { dpi: 200 },
  });
});

test('rasterises only the source that is larger than its JPEGs when 200 dpi does not fit', async () => {
  const { copiedSources } = await fitPages([TEXT, SCAN, PHOTO], 500_000);

  expect(copiedSources).toEqual(['text']);
});

test('shrinks a source over maxBytes without a pass at 100 dpi', async () => {
  const { engine } = await fitPages([SCAN, SCAN], 300_000);

  expect(engine.countEncodes(100)).toEqual([0, 0]);
});

test('lowers the dpi of photos rather than rasterise a small source', async () => {
  expect(await fitPages([TEXT, PHOTO], 65_000)).toMatchObject({
    copiedSources: ['text'],
    settings: { dpi: 100 },
  });
});

test('the smallest file is never larger than a plain copy', async () => {
  const page = fc.record({
    sourcePath: fc.constantFrom('a', 'b', 'c'),
    copyBytes: fc.integer({ min: 49_000, max: 51_000 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(page, { minLength: 1 }), async pages => {
      const plainCopyBytes = pages.reduce(
        (total, { copyBytes }) => total + copyBytes,
        FAKE_OVERHEAD_BYTES,
      );

      const { bytes } = await fitPages(pages, 1);

      expect(bytes).toBeLessThanOrEqual(plainCopyBytes);
    }),
  );
});
