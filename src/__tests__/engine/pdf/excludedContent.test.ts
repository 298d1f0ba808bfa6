import { PDFName, PDFString } from '@cantoo/pdf-lib';
import { getColorName } from '@test/bitmap';
import { createSolidImage } from '@test/fixtures/images';
import {
  addAnnotation,
  copyFirstPage,
  registerFormXObject,
  setPageContent,
} from '@test/fixtures/pdfCopies';
import { createTextDocument, hasTextInPdfObjects } from '@test/fixtures/pdfs';
import { readPdfPages } from '@test/readPdf';

const SECRET = 'ACCOUNT-4417';
const RED_SQUARE = '1 0 0 rg 0 0 100 100 re f';

let document;
let keptPage;
let removedPage;

beforeEach(async () => {
  document = await createTextDocument(['Kept', SECRET]);
  [keptPage, removedPage] = document.getPages();
});

function registerSecretXObject() {
  return registerFormXObject(document, `BT (${SECRET}) Tj ET`);
}

async function isSecretInCopy(options?) {
  return hasTextInPdfObjects(await copyFirstPage(document, options), SECRET);
}

async function getCenterColor(bytes) {
  const [{ bitmap }] = await readPdfPages(bytes);
  return getColorName(bitmap, 0.5, 0.5);
}

test('the search finds content that the kept page does draw', async () => {
  setPageContent(keptPage, '/X1 Do', {
    XObject: { X1: registerSecretXObject() },
  });

  expect(await isSecretInCopy()).toBe(true);
});

describe('a removed page is not reached through', () => {
  test('a link destination', async () => {
    addAnnotation(keptPage, {
      Subtype: 'Link',
      Dest: [removedPage.ref, 'Fit'],
    });

    expect(await isSecretInCopy()).toBe(false);
  });

  test('an action chained to a web link', async () => {
    const Next = { S: 'GoTo', D: [removedPage.ref, 'Fit'] };
    addAnnotation(keptPage, {
      Subtype: 'Link',
      A: { S: 'URI', URI: PDFString.of('https://example.org'), Next },
    });

    expect(await isSecretInCopy()).toBe(false);
  });

  test.each([true, false])(
    'a sibling form field when flattenForm is %s',
    async flattenForm => {
      const form = document.getForm();
      form.createTextField('applicant.name').addToPage(keptPage);
      const sibling = form.createTextField('applicant.account');
      sibling.setText(SECRET);
      sibling.addToPage(removedPage);

      expect(await isSecretInCopy({ flattenForm })).toBe(false);
    },
  );

  test('article beads', async () => {
    const { context } = document;
    const nextBead = context.register(context.obj({ P: removedPage.ref }));
    const bead = context.register(
      context.obj({ P: keptPage.ref, N: nextBead }),
    );
    keptPage.node.set(PDFName.of('B'), context.obj([bead]));

    expect(await isSecretInCopy()).toBe(false);
  });
});

describe('an unused resource is left out when it is shared with', () => {
  let Resources;

  beforeEach(() => {
    Resources = { XObject: { X1: registerSecretXObject() } };
    setPageContent(removedPage, '/X1 Do', Resources);
  });

  test('the page', async () => {
    setPageContent(keptPage, RED_SQUARE, Resources);

    expect(await isSecretInCopy()).toBe(false);
  });

  test('a form XObject', async () => {
    const Logo = registerFormXObject(document, RED_SQUARE, { Resources });
    setPageContent(keptPage, '/Logo Do', { XObject: { Logo } });

    expect(await isSecretInCopy()).toBe(false);
  });

  test('a tiling pattern', async () => {
    const { context } = document;
    const P1 = context.register(
      context.stream(RED_SQUARE, { PatternType: 1, Resources }),
    );
    setPageContent(keptPage, '/Pattern cs /P1 scn', { Pattern: { P1 } });

    expect(await isSecretInCopy()).toBe(false);
  });

  test('a Type 3 font', async () => {
    const { context } = document;
    const CharProcs = { square: context.register(context.stream(RED_SQUARE)) };
    setPageContent(keptPage, 'BT /F1 9 Tf ET', {
      Font: { F1: { Subtype: 'Type3', CharProcs, Resources } },
    });

    expect(await isSecretInCopy()).toBe(false);
  });

  test('an appearance stream', async () => {
    const N = registerFormXObject(document, RED_SQUARE, { Resources });
    addAnnotation(keptPage, { Subtype: 'Stamp', AP: { N } });

    expect(await isSecretInCopy()).toBe(false);
  });
});

test.each([
  ['is hidden', { F: 2 }],
  ['is print-only', { F: 36 }],
  ['lies outside the page', { Rect: [400, 0, 420, 20] }],
])('leaves out a note that %s', async (_description, entries) => {
  addAnnotation(keptPage, {
    Subtype: 'Text',
    Contents: PDFString.of(SECRET),
    ...entries,
  });

  expect(await isSecretInCopy()).toBe(false);
});

test.each([
  ['a script action', { S: 'JavaScript', JS: PDFString.of(SECRET) }],
  ['a script URI', { S: 'URI', URI: PDFString.of(`javascript:${SECRET}`) }],
  ['a local file URI', { S: 'URI', URI: PDFString.of(`file:///${SECRET}`) }],
])('leaves out %s', async (_description, A) => {
  addAnnotation(keptPage, { Subtype: 'Link', A });

  expect(await isSecretInCopy()).toBe(false);
});

test("keeps an attachment's icon without its file", async () => {
  addAnnotation(keptPage, {
    Subtype: 'FileAttachment',
    FS: { EF: { F: registerSecretXObject() } },
    AP: { N: registerFormXObject(document, RED_SQUARE) },
  });

  const bytes = await copyFirstPage(document);

  expect(await hasTextInPdfObjects(bytes, SECRET)).toBe(false);
  expect(await getCenterColor(bytes)).toBe('red');
});

test('leaves out the XMP of a page and of its resources', async () => {
  const Metadata = document.context.register(document.context.stream(SECRET));
  const Logo = registerFormXObject(document, RED_SQUARE, { Metadata });
  setPageContent(keptPage, '/Logo Do', { XObject: { Logo } });
  keptPage.node.set(PDFName.of('Metadata'), Metadata);

  expect(await isSecretInCopy()).toBe(false);
});

describe('an embedded image', () => {
  function drawImage(contents, Filter) {
    const { context } = document;
    const entries = {
      Subtype: 'Image',
      Width: 120,
      Height: 160,
      ColorSpace: 'DeviceRGB',
      BitsPerComponent: 8,
    };
    const Photo = context.register(
      context.stream(contents, { ...entries, Filter }),
    );
    setPageContent(keptPage, '300 0 0 400 0 0 cm /Photo Do', {
      XObject: { Photo },
    });
  }

  function createJpegWithExif() {
    return createSolidImage('blue')
      .withExif({ IFD0: { Artist: SECRET } })
      .jpeg({ progressive: true })
      .toBuffer();
  }

  test.each([
    ['as it is', jpeg => jpeg.toString('latin1'), 'DCTDecode'],
    [
      'with trailing data',
      jpeg => jpeg.toString('latin1') + SECRET,
      'DCTDecode',
    ],
    [
      'inside another filter',
      jpeg => `${jpeg.toString('hex')}>`,
      ['ASCIIHexDecode', 'DCTDecode'],
    ],
  ])(
    'loses its EXIF and keeps its pixels when stored %s',
    async (_description, encodeJpeg, filter) => {
      drawImage(encodeJpeg(await createJpegWithExif()), filter);

      const bytes = await copyFirstPage(document);

      expect(await hasTextInPdfObjects(await document.save(), 'Exif')).toBe(
        true,
      );
      expect(await hasTextInPdfObjects(bytes, SECRET)).toBe(false);
      expect(await getCenterColor(bytes)).toBe('blue');
    },
  );

  test('loses the metadata boxes of JPEG 2000', async () => {
    drawImage(`\0\0\0\x14xml ${SECRET}\0\0\0\0jp2cCODESTREAM`, 'JPXDecode');

    const bytes = await copyFirstPage(document);

    expect(await hasTextInPdfObjects(bytes, SECRET)).toBe(false);
    expect(await hasTextInPdfObjects(bytes, 'jp2cCODESTREAM')).toBe(true);
  });
});
