import { drawObject, PDFDocument, scale } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { encodeGroup4 } from '@/engine/bilevel/encodeGroup4';
import { readPdfPages } from '@test/readPdf';

function listTransitions({ width, data }, rowIndex) {
  const isBlack = column =>
    column >= 0 &&
    column < width &&
    data[(rowIndex * width + column) * 4] < 128;
  return [...Array(width + 1).keys()].filter(
    column => isBlack(column) !== isBlack(column - 1),
  );
}

/** Returns the rows that PDFium decodes from the encoded image. */
async function roundTripRows(width, rows) {
  const height = rows.length;
  const document = await PDFDocument.create();
  const stream = document.context.stream(
    encodeGroup4({ width, height, rows }),
    {
      Subtype: 'Image',
      Width: width,
      Height: height,
      BitsPerComponent: 1,
      ColorSpace: 'DeviceGray',
      Filter: 'CCITTFaxDecode',
      DecodeParms: { K: -1, Columns: width, Rows: height },
    },
  );
  const page = document.addPage([width, height]);
  const name = page.node.newXObject('Image', document.context.register(stream));
  page.pushOperators(scale(width, height), drawObject(name));
  const [{ bitmap }] = await readPdfPages(await document.save(), { scale: 1 });
  return rows.map((_row, index) => listTransitions(bitmap, index));
}

function createRowArbitrary(width) {
  return fc
    .uniqueArray(fc.integer({ min: 0, max: width }), {
      maxLength: 20,
      size: 'max',
    })
    .map(columns => columns.slice(columns.length % 2).sort((a, b) => a - b));
}

test('PDFium decodes any image unchanged', async () => {
  const images = fc
    .integer({ min: 1, max: 150 })
    .chain(width =>
      fc.tuple(
        fc.constant(width),
        fc.array(createRowArbitrary(width), { minLength: 1, maxLength: 12 }),
      ),
    );

  await fc.assert(
    fc.asyncProperty(images, async ([width, rows]) => {
      expect(await roundTripRows(width, rows)).toEqual(rows);
    }),
  );
});

test('PDFium decodes every terminating and make-up code of both colours', async () => {
  // Multiples of 65 step through both tables at once. A blank row forces horizontal mode.
  const rows = [...Array(64).keys()].flatMap(index => {
    const runLength = 65 * (index + 1);
    return [[runLength, 2 * runLength], []];
  });

  expect(await roundTripRows(8400, rows)).toEqual(rows);
});
