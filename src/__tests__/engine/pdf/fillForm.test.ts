import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { rasterizePdfPage } from '@/engine/pdf/rasterizePdfPage';
import { consumeImage } from '@/engine/render/images';
import { getColorName, readBitmap } from '@test/bitmap';
import { createTestEngineContext } from '@test/engineContext';
import { saveCopiedPages } from '@test/fixtures/pdfCopies';
import {
  createFormDocument,
  createFormPdf,
  createPdfProject,
  hasTextInPdfObjects,
} from '@test/fixtures/pdfs';
import { readPdfPages } from '@test/readPdf';

const PAGE_SIZE = { width: 300, height: 400 };
// The insides of the fixture's fields, in points from the top left.
const FULL_NAME_RECT = { x: 32, y: 88, w: 236, h: 20 };
const CONSENT_RECT = { x: 33, y: 253, w: 14, h: 14 };
const NAMES = ['Zoë (O’Neil) \\', 'Nguyễn', 'Łukasz', 'Ọlá', 'محمد', '王'];

let context;

beforeAll(async () => {
  context = await createTestEngineContext();
});

function listFormValues(source, valueByName) {
  return Object.entries(valueByName).map(([fieldName, value]) => ({
    sourcePath: source.path,
    fieldName,
    value,
  }));
}

async function createFilledProject(valueByName, document?) {
  const bytes = await (document ?? (await createFormDocument())).save();
  const project = await createPdfProject(context, [bytes]);
  return {
    ...project,
    formValues: listFormValues(project.pdfSources[0], valueByName),
  };
}

async function readFlattenedPage(valueByName, document?) {
  const bytes = await saveCopiedPages(
    context,
    await createFilledProject(valueByName, document),
  );
  return (await readPdfPages(bytes, { scale: 2 }))[0];
}

async function loadOutputForm(project, options) {
  return (
    await PDFDocument.load(await saveCopiedPages(context, project, options))
  ).getForm();
}

function hasInk(bitmap, rect) {
  for (let y = rect.y; y < rect.y + rect.h; y += 0.5) {
    for (let x = rect.x; x < rect.x + rect.w; x += 0.5) {
      if (
        getColorName(bitmap, x / PAGE_SIZE.width, y / PAGE_SIZE.height) ===
        'black'
      ) {
        return true;
      }
    }
  }
  return false;
}

describe('a flattened form', () => {
  test('has no fields', async () => {
    const form = await loadOutputForm(
      await createFilledProject({ fullName: 'Ada' }),
      { flattenForm: true },
    );

    expect(form.getFields()).toEqual([]);
  });

  test.each(NAMES)('shows %s as searchable text', async fullName => {
    const page = await readFlattenedPage({ fullName });

    expect(hasInk(page.bitmap, FULL_NAME_RECT)).toBe(true);
    expect(page.text).toContain(fullName);
  });

  test.each(['Wide', 'Łódź'])(
    'shrinks a long line of "%s" to show its end',
    async word => {
      const prefix = `${word} `.repeat(10);

      const first = await readFlattenedPage({ fullName: `${prefix}1` });
      const second = await readFlattenedPage({ fullName: `${prefix}2` });

      expect(Buffer.compare(first.bitmap.data, second.bitmap.data)).not.toBe(0);
    },
  );

  test('shows a pasted control character as a space', async () => {
    const { text } = await readFlattenedPage({ fullName: 'Ada\vLovelace' });

    expect(text).toContain('Ada Lovelace');
  });

  test('wraps a multiline field', async () => {
    const { text } = await readFlattenedPage({
      address: `${'Long Street '.repeat(4)}\nNairobi`,
    });

    expect(text.split('\r\n').slice(1)).toEqual([
      'Long Street Long Street Long Street Long',
      'Street',
      'Nairobi',
    ]);
  });

  test('puts one character in each cell of a comb field', async () => {
    const { bitmap } = await readFlattenedPage({ postcode: 'K1A0' });

    const cells = [0, 1, 2, 3, 4, 5].map(index =>
      hasInk(bitmap, { x: 40 + index * 40, y: 128, w: 20, h: 20 }),
    );
    expect(cells).toEqual([true, true, true, true, false, false]);
  });

  test.each([true, false])(
    'shows a checkbox that was changed to %s',
    async consent => {
      const document = await createFormDocument();
      document
        .getForm()
        .getCheckBox('consent')
        [consent ? 'uncheck' : 'check']();

      const { bitmap } = await readFlattenedPage({ consent }, document);

      expect(hasInk(bitmap, CONSENT_RECT)).toBe(consent);
    },
  );

  test('marks only the chosen radio button', async () => {
    const document = await createFormDocument();
    document.getForm().getRadioGroup('contact').select('Email');

    const { bitmap } = await readFlattenedPage({ contact: 'Phone' }, document);

    expect(
      [39, 99].map(x => hasInk(bitmap, { x, y: 299, w: 2, h: 2 })),
    ).toEqual([false, true]);
  });

  test('shows an existing value that has no appearance stream', async () => {
    const document = await PDFDocument.load(await createFormPdf());
    const [[field]] = document.catalog.getAcroForm().getFields();
    field.dict.set(PDFName.of('V'), PDFHexString.fromText('Amara'));
    field.getWidgets()[0].dict.delete(PDFName.of('AP'));

    expect((await readFlattenedPage({}, document)).text).toContain('Amara');
  });
});

describe('an editable form', () => {
  const options = { flattenForm: false, pageSize: 'A4' };

  test('holds each kind of value', async () => {
    const project = await createFilledProject({
      fullName: '王',
      consent: true,
      contact: 'Phone',
      country: 'Kenya',
    });

    const form = await loadOutputForm(project, options);

    expect(form.getTextField('fullName').getText()).toBe('王');
    expect(form.getCheckBox('consent').isChecked()).toBe(true);
    expect(form.getRadioGroup('contact').getSelected()).toBe('Phone');
    expect(form.getDropdown('country').getSelected()).toEqual(['Kenya']);
  });

  test('scales its fields with the page', async () => {
    const form = await loadOutputForm(await createFilledProject({}), options);

    const [widget] = form.getTextField('fullName').acroField.getWidgets();
    expect(widget.getRectangle().width).toBeCloseTo((241 * 595.28) / 300);
  });

  test('keeps apart two forms that share a field name', async () => {
    const project = await createPdfProject(context, [
      await createFormPdf(),
      await createFormPdf(),
    ]);
    project.formValues = [
      ...listFormValues(project.pdfSources[0], { fullName: 'Applicant' }),
      ...listFormValues(project.pdfSources[1], { fullName: 'Spouse' }),
    ];

    const form = await loadOutputForm(project, options);

    expect(form.getTextField('fullName').getText()).toBe('Applicant');
    expect(form.getTextField('fullName_2').getText()).toBe('Spouse');
  });
});

test.each([true, false])(
  'an overwritten value is not in the file when flattenForm is %s',
  async flattenForm => {
    const document = await createFormDocument();
    const field = document.getForm().getTextField('fullName');
    field.setText('Previous');
    field.acroField.dict.set(
      PDFName.of('DV'),
      PDFHexString.fromText('Previous'),
    );
    const project = await createFilledProject(
      { fullName: 'Current' },
      document,
    );

    const bytes = await saveCopiedPages(context, project, { flattenForm });

    expect(await hasTextInPdfObjects(bytes, 'Previous')).toBe(false);
  },
);

describe('a rasterised page', () => {
  async function rasterizeFirstPage(project, edits = {}) {
    const page = { ...project.pages[0], ...edits };
    return consumeImage(
      await rasterizePdfPage(context, project, page, PAGE_SIZE),
      readBitmap,
    );
  }

  test('follows changes to its values', async () => {
    const project = await createFilledProject({ fullName: 'Nguyễn' });

    const filled = await rasterizeFirstPage(project);
    const blank = await rasterizeFirstPage({ ...project, formValues: [] });

    expect(hasInk(filled, FULL_NAME_RECT)).toBe(true);
    expect(hasInk(blank, FULL_NAME_RECT)).toBe(false);
  });

  test('leaves rotation and crop to drawPage', async () => {
    const edits = { rotation: 90, crop: { x: 0, y: 0, w: 1, h: 0.2 } };

    const edited = await rasterizeFirstPage(
      await createFilledProject({}),
      edits,
    );
    const unedited = await rasterizeFirstPage(await createFilledProject({}));

    expect(Buffer.compare(edited.data, unedited.data)).toBe(0);
  });
});
