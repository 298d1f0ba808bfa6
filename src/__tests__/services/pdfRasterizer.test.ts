import '@test/device/mockFileLibraries';
import { fileSystem } from '@/services/device/fileSystem';
import { pdfRasterizer } from '@/services/device/pdfRasterizer';
import { NativePdfRasterizer } from '../../../modules/pdf-rasterizer';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getPageSizes: jest.fn(),
    renderPage: jest.fn(),
  }),
}));

const { getPageSizes, renderPage } = jest.mocked(NativePdfRasterizer);
const outputDirectory = `${fileSystem.cacheDirectory}/raster`;
const request = {
  path: '/a.pdf',
  password: 'secret',
  pageIndex: 2,
  pixelSize: { width: 100, height: 140 },
  outputPath: `${outputDirectory}/1`,
};

test('an unreadable page has a null size and keeps its index', async () => {
  const letter = { width: 612, height: 792 };
  getPageSizes.mockResolvedValue([{ width: 0, height: 0 }, letter]);

  expect(await pdfRasterizer.getPdfInfo('/a.pdf', null)).toEqual({
    pageSizes: [null, letter],
  });
});

test('passes the request in the order of the native parameters', async () => {
  renderPage.mockResolvedValue();

  await pdfRasterizer.renderPdfPage(request);

  expect(renderPage).toHaveBeenCalledWith(
    '/a.pdf',
    'secret',
    2,
    100,
    140,
    request.outputPath,
  );
});

test('creates the output directory', async () => {
  renderPage.mockResolvedValue();

  await pdfRasterizer.renderPdfPage(request);

  expect(await fileSystem.hasFile(outputDirectory)).toBe(true);
});

describe.each([
  ['ERR_PDF_PASSWORD', null, 'password-required'],
  ['ERR_PDF_PASSWORD', 'wrong', 'incorrect-password'],
  ['ERR_PDF_UNREADABLE', null, 'damaged-file'],
  ['ERR_UNEXPECTED', null, 'ERR_UNEXPECTED'],
])('native error %s with password %p', (nativeCode, password, code) => {
  const error = Object.assign(new Error('Rejected'), { code: nativeCode });

  test(`getPdfInfo rejects with ${code}`, async () => {
    getPageSizes.mockRejectedValue(error);

    await expect(
      pdfRasterizer.getPdfInfo('/a.pdf', password),
    ).rejects.toMatchObject({ code });
  });

  test(`renderPdfPage rejects with ${code}`, async () => {
    renderPage.mockRejectedValue(error);

    await expect(
      pdfRasterizer.renderPdfPage({ ...request, password }),
    ).rejects.toMatchObject({ code });
  });
});
