import { resolveFormValues } from '@dev/job/resolveFormValues';
import { createTestEngineContext } from '@test/engineContext';
import {
  createFormPdf,
  createPdfProject,
  createTextPdf,
} from '@test/fixtures/pdfs';

let context;
let project;

beforeAll(async () => {
  context = await createTestEngineContext();
  project = await createPdfProject(context, [
    await createTextPdf(['Letter']),
    await createFormPdf(),
  ]);
});

test.each([
  ['fullName', ' Ada\r\nObi ', 'Ada Obi'],
  ['address', 'Street\r\nCity', 'Street\nCity'],
  ['postcode', 'Nguye\u0302\u0303n', 'Nguyễn'],
  ['consent', 'Yes', true],
  ['consent', 'false', false],
  ['contact', 'phone ', 'Phone'],
  ['country', 'KENYA', 'Kenya'],
  ['country', '', ''],
])('reads %s %j as %j', async (fieldName, input, value) => {
  expect(
    await resolveFormValues(context, project, { [fieldName]: input }),
  ).toEqual([{ sourcePath: project.pdfSources[1].path, fieldName, value }]);
});

test.each([
  ['surname', 'Obi', 'names no fillable field'],
  ['postcode', 'K1A 0B1', 'exceeds maxLength 6'],
  ['country', 'Peru', 'must match one of ["Canada","Kenya"]'],
  ['consent', 'maybe', 'must be true or false'],
  ['fullName', true, 'must be a string'],
])('refuses %s %j because it %s', async (fieldName, input, reason) => {
  await expect(
    resolveFormValues(context, project, { [fieldName]: input }),
  ).rejects.toMatchObject({
    code: 'invalid-form-value',
    message: expect.stringContaining(reason),
  });
});
