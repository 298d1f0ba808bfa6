import '@test/device/mockFileLibraries';
import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import Scanner from 'react-native-document-scanner-plugin';
import { documentScanner } from '@/services/device/documentScanner';
import { fileSystem } from '@/services/device/fileSystem';

jest.mock('react-native-document-scanner-plugin', () => ({
  scanDocument: jest.fn(),
}));

const scanDocument = jest.mocked(Scanner.scanDocument);

/** Each page holds one byte: its index. */
async function scanThreePages() {
  const scannedImages = [];
  for (const index of [0, 1, 2]) {
    const path = `${DocumentDirectoryPath}/DOCUMENT_SCAN_${index}.jpg`;
    await fileSystem.writeFile(path, Uint8Array.of(index));
    scannedImages.push(fileSystem.getFileUri(path));
  }
  scanDocument.mockResolvedValue({ status: 'success', scannedImages });
  return documentScanner.scanPages({ maxPageCount: 7 });
}

test('returns the pages in scan order', async () => {
  const contents = [];
  for (const page of await scanThreePages()) {
    contents.push(...(await fileSystem.readFile(await page.getLocalCopy())));
  }

  expect(contents).toEqual([0, 1, 2]);
});

test("empties the plugin's directory before any page is imported", async () => {
  await scanThreePages();

  expect(await fileSystem.listDirectory(DocumentDirectoryPath)).toEqual([]);
});

test('passes the page limit to the plugin', async () => {
  await scanThreePages();

  expect(scanDocument).toHaveBeenCalledWith({
    croppedImageQuality: 90,
    maxNumDocuments: 7,
  });
});

test.each([{ status: 'cancel' }, { status: 'success', scannedImages: [] }])(
  'the response %j gives no pages',
  async response => {
    scanDocument.mockResolvedValue(response);

    expect(await documentScanner.scanPages({ maxPageCount: 7 })).toEqual([]);
  },
);

test('any rejection is scanner-unavailable', async () => {
  scanDocument.mockRejectedValue(new Error('Device RAM is below the minimum'));

  await expect(
    documentScanner.scanPages({ maxPageCount: 7 }),
  ).rejects.toMatchObject({ code: 'scanner-unavailable' });
});
