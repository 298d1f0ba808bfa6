import { degrees, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { createFieldExcerpt } from '@/engine/pdf/form/fieldExcerpt';
import { listFormFields } from '@/engine/pdf/form/listFormFields';
import { createTestEngineContext } from '@test/engineContext';
import {
  createFormDocument,
  createPdfProject,
  createTextDocument,
} from '@test/fixtures/pdfs';

async function listFields(document) {
  const context = await createTestEngineContext();
  return listFormFields(
    context,
    await createPdfProject(context, [
      await document.save({ updateFieldAppearances: false }),
    ]),
  );
}

async function listProperty(document, key) {
  return (await listFields(document)).map(field => field[key]);
}

function addTextField(document, name, x = 10, y = 10) {
  const field = document.getForm().createTextField(name);
  field.addToPage(document.getPage(0), { x, y, width: 40, height: 20 });
  return field;
}

test('reads each kind of field with its existing value', async () => {
  const document = await createFormDocument();
  const form = document.getForm();
  form.getTextField('fullName').setText('Zoë');
  form.getCheckBox('consent').check();
  form.getRadioGroup('contact').select('Phone');
  form.getDropdown('country').select('Kenya');

  expect(await listFields(document)).toMatchObject([
    { name: 'fullName', kind: 'text', value: 'Zoë' },
    { name: 'postcode', kind: 'text', value: '', maxLength: 6 },
    { name: 'address', kind: 'text', value: '' },
    { name: 'consent', kind: 'checkbox', value: true },
    { name: 'contact', kind: 'radio', value: 'Phone' },
    { name: 'country', kind: 'choice', value: 'Kenya' },
  ]);
});

describe('on a blank page', () => {
  let document;

  beforeEach(async () => {
    document = await createTextDocument(['', '']);
  });

  test.each([
    [0, ['topLeft', 'topRight', 'bottomLeft']],
    [90, ['bottomLeft', 'topLeft', 'topRight']],
  ])(
    'sorts fields in reading order at a rotation of %d',
    async (rotation, expectedNames) => {
      addTextField(document, 'bottomLeft', 10, 10);
      addTextField(document, 'topRight', 200, 303);
      addTextField(document, 'topLeft', 10, 300);
      document.getPage(0).setRotation(degrees(rotation));

      expect(await listProperty(document, 'name')).toEqual(expectedNames);
    },
  );

  test('crops an excerpt to the corner that holds the field', async () => {
    addTextField(document, 'name', 10, 10);
    document.getPage(0).setRotation(degrees(270));

    const { crop } = createFieldExcerpt((await listFields(document))[0]).page;

    expect(crop.x + crop.w).toBeCloseTo(1);
    expect(crop.y + crop.h).toBeCloseTo(1);
    expect(crop.h).toBeLessThan(0.7);
  });

  test('labels a field with its tooltip', async () => {
    addTextField(document, 'f1').acroField.dict.set(
      PDFName.of('TU'),
      PDFHexString.fromText('Family name'),
    );

    expect(await listProperty(document, 'label')).toEqual(['Family name']);
  });

  test('labels a field from the XFA template of a static form', async () => {
    addTextField(document, 'form[0].f1[0]');
    const template =
      '<field name="f1"><assist><speak>Wages &amp; tips</speak></assist></field>';
    const { context } = document;
    document
      .getForm()
      .acroForm.dict.set(
        PDFName.of('XFA'),
        context.register(context.stream(template)),
      );

    expect(await listProperty(document, 'label')).toEqual(['Wages & tips']);
  });

  test('otherwise labels a field with the words of its name', async () => {
    addTextField(document, 'spouse.dateOfBirth_2');

    expect(await listProperty(document, 'label')).toEqual([
      'Spouse date of birth 2',
    ]);
  });

  test('lists a read-only field only when the form left it empty', async () => {
    addTextField(document, 'total').enableReadOnly();
    const reference = addTextField(document, 'reference');
    reference.setText('A-17');
    reference.enableReadOnly();

    expect(await listProperty(document, 'name')).toEqual(['total']);
  });

  test('offers a radio option once when it repeats on another page', async () => {
    const group = document.getForm().createRadioGroup('account');
    for (const page of document.getPages()) {
      group.addOptionToPage('Checking', page);
      group.addOptionToPage('Savings', page, { x: 100 });
    }

    const [{ options }] = await listFields(document);

    expect(options.map(option => option.label)).toEqual([
      'Checking',
      'Savings',
    ]);
  });
});
