import { degrees, PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { convertRectToQuad } from '@/engine/geometry/shapes';
import { isCopyablePage } from '@/engine/pdf/copyPdfPages';
import { getColorName } from '@test/bitmap';
import { createTestEngineContext } from '@test/engineContext';
import {
  addAnnotation,
  copyFirstPage,
  registerFormXObject,
  saveCopiedPages,
  setPageContent,
} from '@test/fixtures/pdfCopies';
import {
  createEncryptedPdf,
  createPdfProject,
  createTextDocument,
  createTextPdf,
  hasTextInPdfObjects,
} from '@test/fixtures/pdfs';
import { readPdfPages } from '@test/readPdf';

const HALF_RECT = { x: 0, y: 0, w: 0.5, h: 1 };
const OVERLAY = { id: 'overlay', quad: convertRectToQuad(HALF_RECT) };

let context;
let project;

beforeEach(async () => {
  context = await createTestEngineContext();
  project = await createPdfProject(context, [
    await createTextPdf(['One', 'Two']),
  ]);
});

describe('isCopyablePage', () => {
  test('accepts a rotated page', () => {
    expect(isCopyablePage(project, { ...project.pages[0], rotation: 90 })).toBe(
      true,
    );
  });

  test.each([
    ['crop', HALF_RECT],
    ['straighten', 2],
    ['filter', 'gray'],
    ['corners', OVERLAY.quad],
    ['annotations', [{ ...OVERLAY, kind: 'check' }]],
  ])('rejects a page with edited %s', (key, value) => {
    expect(isCopyablePage(project, { ...project.pages[0], [key]: value })).toBe(
      false,
    );
  });

  test('rejects a page whose source has a redaction on another page', () => {
    project.pages[1].redactions = [OVERLAY];

    expect(isCopyablePage(project, project.pages[0])).toBe(false);
  });

  test('rejects a page of an unparseable source', () => {
    project.pdfSources[0].isParseable = false;

    expect(isCopyablePage(project, project.pages[0])).toBe(false);
  });
});

test('pages of one source share their font', async () => {
  const output = await PDFDocument.load(
    await saveCopiedPages(context, project),
  );

  const fonts = output.context
    .enumerateIndirectObjects()
    .filter(([, object]) => `${object}`.includes('/BaseFont'));
  expect(fonts).toHaveLength(1);
});

test('reuses the parse from the import', async () => {
  const readFile = jest.spyOn(context.fileSystem, 'readFile');

  await saveCopiedPages(context, project);

  expect(readFile).not.toHaveBeenCalled();
});

test('a rotated page gets landscape paper', async () => {
  project.pages[0].rotation = 90;

  const [page] = await readPdfPages(
    await saveCopiedPages(context, project, { pageSize: 'Letter' }),
  );

  expect(page.sizePt).toEqual({ width: 792, height: 612 });
});

test('a copy of a locked PDF opens without a password', async () => {
  const locked = await createPdfProject(
    context,
    [await createEncryptedPdf(['Balance'], 'secret')],
    'secret',
  );

  const [page] = await readPdfPages(await saveCopiedPages(context, locked));

  expect(page.text).toBe('Balance');
});

test('rejects with cancelled when its signal is aborted', async () => {
  const copy = saveCopiedPages(context, project, {
    signal: AbortSignal.abort(),
  });

  await expect(copy).rejects.toMatchObject({ code: 'cancelled' });
});

describe('a page of 300 by 400 points scaled to A4', () => {
  const RED_FILL = '1 0 0 rg 0 0 300 400 re f';
  let document;
  let page;

  beforeEach(async () => {
    document = await createTextDocument(['One']);
    page = document.getPage(0);
  });

  async function readColors(...points) {
    const [{ bitmap }] = await readPdfPages(
      await copyFirstPage(document, { pageSize: 'A4' }),
    );
    return points.map(([x, y]) => getColorName(bitmap, x, y));
  }

  test('shows nothing from outside its crop box in the margins', async () => {
    setPageContent(page, `${RED_FILL} 0 0 1 rg 100 100 50 200 re f`);
    page.setCropBox(100, 100, 50, 200);

    expect(await readColors([0.1, 0.5], [0.5, 0.5])).toEqual(['white', 'blue']);
  });

  test('clips an annotation to its crop box', async () => {
    page.setCropBox(100, 100, 50, 200);
    addAnnotation(page, {
      Subtype: 'Stamp',
      AP: { N: registerFormXObject(document, RED_FILL) },
    });

    expect(await readColors([0.5, 0.5], [0.9, 0.5])).toEqual(['red', 'white']);
  });

  test('moves an annotation with its rotated content', async () => {
    page.setRotation(degrees(90));
    const N = registerFormXObject(document, RED_FILL);
    addAnnotation(page, {
      Subtype: 'Stamp',
      Rect: [250, 350, 300, 400],
      AP: { N },
    });

    expect(await readColors([0.92, 0.92], [0.8, 0.8])).toEqual([
      'red',
      'white',
    ]);
  });

  test('moves a highlight that has no appearance stream', async () => {
    const QuadPoints = [100, 250, 200, 250, 100, 150, 200, 150];
    addAnnotation(page, { Subtype: 'Highlight', C: [1, 1, 0], QuadPoints });

    expect(await readColors([0.6, 0.4])).toEqual(['yellow']);
  });

  test('keeps a highlight whose /Rect is off the page', async () => {
    const QuadPoints = [100, 250, 200, 250, 100, 150, 200, 150];
    addAnnotation(page, {
      Subtype: 'Highlight',
      C: [1, 1, 0],
      QuadPoints,
      Rect: [600, 0, 700, 50],
    });

    expect(await readColors([0.6, 0.4])).toEqual(['yellow']);
  });

  test('scales its patterns', async () => {
    const Shading = {
      ShadingType: 2,
      ColorSpace: 'DeviceRGB',
      Coords: [0, 0, 300, 0],
      Function: {
        FunctionType: 2,
        Domain: [0, 1],
        N: 1,
        C0: [1, 0, 0],
        C1: [0, 0, 1],
      },
    };
    setPageContent(page, '/Pattern cs /P1 scn 0 0 300 400 re f', {
      Pattern: { P1: { PatternType: 2, Shading } },
    });

    expect(await readColors([0.4, 0.5], [0.6, 0.5])).toEqual(['red', 'blue']);
  });

  test('stays scaled after an unmatched Q', async () => {
    setPageContent(page, `Q Q ${RED_FILL}`);

    expect(await readColors([0.9, 0.1])).toEqual(['red']);
  });

  test('keeps a resource that a form XObject inherits from it', async () => {
    const Inner = registerFormXObject(document, RED_FILL);
    const Outer = registerFormXObject(document, '/Inner Do');
    setPageContent(page, '/Outer Do', { XObject: { Inner, Outer } });

    expect(await readColors([0.1, 0.9])).toEqual(['red']);
  });

  test.each([
    ['ON', 'red'],
    ['OFF', 'white'],
  ])('keeps a layer %s', async (state, expectedColor) => {
    const Layer = document.context.register(
      document.context.obj({ Type: 'OCG', Name: PDFString.of('Draft') }),
    );
    document.catalog.set(
      PDFName.of('OCProperties'),
      document.context.obj({ OCGs: [Layer], D: { [state]: [Layer] } }),
    );
    setPageContent(page, `/OC /Layer BDC ${RED_FILL} EMC`, {
      Properties: { Layer },
    });

    expect(await readColors([0.5, 0.5])).toEqual([expectedColor]);
  });

  test('keeps a web link', async () => {
    addAnnotation(page, {
      Subtype: 'Link',
      A: { S: 'URI', URI: PDFString.of('https://example.org/cv') },
    });

    const bytes = await copyFirstPage(document, { pageSize: 'A4' });

    expect(await hasTextInPdfObjects(bytes, 'https://example.org/cv')).toBe(
      true,
    );
  });
});
