import { PDFContext, PDFDict, PDFName, PDFString } from '@cantoo/pdf-lib';
import { listFormFields } from '@/engine/pdf/form/listFormFields';
import { getText } from '@/engine/pdf/objects';
import { repairDecryptedStrings } from '@/engine/pdf/parse/repairDecryptedStrings';
import { createTestEngineContext } from '@test/engineContext';
import { createFormDocument, createPdfProject } from '@test/fixtures/pdfs';

const LABEL = '1) Name\\title';
const ESCAPED_LABEL = '1\\) Name\\\\title';

test('keeps the bytes of a string that pdf-lib stored unescaped', async () => {
  const context = PDFContext.create();
  const ref = context.register(context.obj({ TU: PDFString.of(LABEL) }));

  await repairDecryptedStrings(context);

  expect(getText(context.lookup(ref, PDFDict), 'TU')).toBe(LABEL);
});

test('leaves a string of an encrypted object stream as it is', async () => {
  const context = await createTestEngineContext();
  const document = await createFormDocument();
  const { dict } = document.getForm().getField('fullName').acroField;
  dict.set(PDFName.of('TU'), PDFString.of(ESCAPED_LABEL));
  document.encrypt({ userPassword: '', ownerPassword: 'owner' });
  const project = await createPdfProject(context, [await document.save()]);

  const [field] = await listFormFields(context, project);

  expect(field.label).toBe(LABEL);
});
