import { isOriginalSufficient } from '@/engine/export/isOriginalSufficient';
import { rotatePage } from '@/engine/project/geometryEdits';
import { createTestEngineContext } from '@test/engineContext';
import { createPdfProject, createTextPdf } from '@test/fixtures/pdfs';

let project;
let options;

beforeAll(async () => {
  const pdf = await createTextPdf(['First', 'Second']);
  project = await createPdfProject(await createTestEngineContext(), [pdf]);
  options = { format: 'pdf', maxBytes: pdf.length };
});

test('is true for one untouched PDF within maxBytes', () => {
  expect(isOriginalSufficient(project, options)).toBe(true);
});

test('is false when the PDF exceeds maxBytes', () => {
  const maxBytes = options.maxBytes - 1;

  expect(isOriginalSufficient(project, { ...options, maxBytes })).toBe(false);
});

test('is false for a JPG export', () => {
  const jpgOptions = { ...options, format: 'jpg' };

  expect(isOriginalSufficient(project, jpgOptions)).toBe(false);
});

test.each([
  ['a page is removed', ({ pages }) => ({ pages: pages.slice(0, 1) })],
  ['pages are reordered', ({ pages }) => ({ pages: [pages[1], pages[0]] })],
  ['pages are rotated', ({ pages }) => ({ pages: pages.map(rotatePage) })],
  [
    'a form field is filled',
    ({ pages: [{ sourcePath }] }) => ({
      formValues: [{ sourcePath, fieldName: 'consent', value: true }],
    }),
  ],
  [
    'the PDF requires a password',
    ({ pdfSources: [source] }) => ({
      pdfSources: [{ ...source, requiresPassword: true }],
    }),
  ],
])('is false when %s', (_description, createChanges) => {
  const changedProject = { ...project, ...createChanges(project) };

  expect(isOriginalSufficient(changedProject, options)).toBe(false);
});
