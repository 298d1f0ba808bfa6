import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { pdfPicker } from '@/services/device/pdfPicker';

jest.mock('@react-native-documents/picker', () =>
  require('@test/device/documentPicker'),
);

async function pickPdf(overrides = {}) {
  jest.mocked(pick).mockResolvedValue([
    {
      uri: 'content://documents/1',
      name: 'Bank 1/2.pdf',
      size: 900,
      ...overrides,
    },
  ]);
  const [file] = await pdfPicker.pickPdfs();
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('reports the name and size without copying the file', async () => {
  expect(await pickPdf()).toMatchObject({ name: 'Bank 1/2.pdf', bytes: 900 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('accepts a document with no name and no size', async () => {
  expect(await pickPdf({ name: null, size: null })).toMatchObject({
    name: '#1',
    bytes: null,
  });
});

test('decodes the URI of the local copy', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', localUri: 'file:///my%20cache/import.pdf' },
    ]);
  const file = await pickPdf();

  expect(await file.getLocalCopy()).toBe('/my cache/import.pdf');
});

test('a copy that resolves with an error status rejects', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  const file = await pickPdf();

  await expect(file.getLocalCopy()).rejects.toThrow('ENOSPC');
});

test('an empty file that cannot be copied is damaged-file', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);
  const file = await pickPdf({ size: 0 });

  await expect(file.getLocalCopy()).rejects.toMatchObject({
    code: 'damaged-file',
  });
});

test('cancel gives no files', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pdfPicker.pickPdfs()).toEqual([]);
});

test('any other rejection is passed on', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  jest.mocked(pick).mockRejectedValue(error);

  await expect(pdfPicker.pickPdfs()).rejects.toBe(error);
});
