import fc from 'fast-check';
import { fitPdf } from '@/engine/fit/fitPdf';
import { splitContent } from '@/engine/fit/splitContent';
import { FakePdfEngine } from '@test/fakePdfEngine';

const pageArbitrary = fc.oneof(
  fc.record({ imageBytes: fc.integer({ min: 20_000, max: 400_000 }) }),
  fc.constant({ sourcePath: 'text', copyBytes: 30_000 }),
  fc.constant({ sourcePath: 'scan', copyBytes: 250_000 }),
);

function splitPages(engine, maxBytes) {
  return splitContent(
    engine,
    engine.content,
    maxBytes,
    index => `${index}.pdf`,
  );
}

function assertForEverySplit(checkSplit) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(pageArbitrary, { minLength: 1, maxLength: 12 }),
      fc.integer({ min: 50_000, max: 600_000 }),
      async (pages, maxBytes) => {
        const engine = new FakePdfEngine(pages);
        await checkSplit(await splitPages(engine, maxBytes), engine, maxBytes);
      },
    ),
    { numRuns: 50 },
  );
}

async function isFittedAt150Dpi(engine, pages, maxBytes) {
  const copiedPages = pages.filter(page => page.sourceType === 'pdf');
  const content = { title: 'part.pdf', pages, copiedPages };
  const { draft, settings } = await fitPdf(engine, content, maxBytes);
  return settings.dpi >= 150 && (await draft.measureFile(settings)) <= maxBytes;
}

test('keeps every page, in order', () =>
  assertForEverySplit((parts, engine) => {
    expect(parts.flatMap(part => part.pages)).toEqual(engine.content.pages);
  }));

test('every part of several pages fits at 150 dpi or better', () =>
  assertForEverySplit(async (parts, engine, maxBytes) => {
    for (const { pages } of parts.filter(part => part.pages.length > 1)) {
      expect(await isFittedAt150Dpi(engine, pages, maxBytes)).toBe(true);
    }
  }));

test('no part could also hold the next page', () =>
  assertForEverySplit(async (parts, engine, maxBytes) => {
    for (const [index, nextPart] of parts.slice(1).entries()) {
      const pages = [...parts[index].pages, nextPart.pages[0]];
      expect(await isFittedAt150Dpi(engine, pages, maxBytes)).toBe(false);
    }
  }));

test('a page that cannot fit at 150 dpi is a part of its own', async () => {
  const engine = new FakePdfEngine([{}, {}, { imageBytes: 900_000 }, {}]);

  const parts = await splitPages(engine, 400_000);

  expect(parts.map(part => part.pages.length)).toEqual([2, 1, 1]);
});

test('content that fits in one file keeps its title', async () => {
  const engine = new FakePdfEngine([{}, {}]);

  expect(await splitPages(engine, 400_000)).toEqual([engine.content]);
});
