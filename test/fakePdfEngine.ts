import type { FitSettings } from '@/engine/fit/fitSettings';
import type { PdfContent, PdfDraft, PdfEngine } from '@/engine/fit/pdfEngine';
import { createSourcePage } from '@/engine/project/pages';
import type { Page } from '@/types/page';
import { sumValues } from '@/utils/sumValues';

export const FAKE_OVERHEAD_BYTES = 500;

const DEFAULT_PAGE = {
  /** At 200 dpi and quality 30. */
  imageBytes: 100_000,
  /** 0 for a page whose size ignores quality; photos are near 0.6. */
  qualityExponent: 0.6,
  dpiExponent: 1,
  /** Multiplies every estimate. */
  estimateFactor: 1,
  /** Multiplies `qualityExponent` in estimates. */
  estimateSlopeFactor: 1,
  /** The page is copyable unless this is 0. */
  copyBytes: 0,
  sourcePath: 'source',
};

type FakePage = typeof DEFAULT_PAGE;

function computeImageBytes(page: FakePage, { dpi, quality }: FitSettings) {
  const quantizerScale = quality < 50 ? 30 / quality : 0.012 * (100 - quality);
  return Math.round(
    page.imageBytes *
      (dpi / 200) ** page.dpiExponent *
      quantizerScale ** -page.qualityExponent,
  );
}

/** Returns fixed byte sizes per quality and dpi, and counts the work of a real engine. */
export class FakePdfEngine implements PdfEngine {
  readonly content: PdfContent;
  decodeCount = 0;
  private readonly fakePages = new Map<Page, FakePage>();
  private readonly completedCalls = new Set<string>();
  private readonly preparedRenders = new Set<string>();
  private decodedPage: Page | null = null;

  constructor(overrides: Partial<FakePage>[]) {
    const pages = overrides.map((override, sourcePageIndex) => {
      const fakePage = { ...DEFAULT_PAGE, ...override };
      const page = createSourcePage({
        sourceType: fakePage.copyBytes > 0 ? 'pdf' : 'photo',
        sourcePath: fakePage.sourcePath,
        sourcePageIndex,
        sourceSize: { width: 1, height: 1 },
      });
      this.fakePages.set(page, fakePage);
      return page;
    });
    const copiedPages = pages.filter(page => page.sourceType === 'pdf');
    this.content = { title: 'document.pdf', pages, copiedPages };
  }

  async estimatePage(page: Page, dpi: number) {
    const fakePage = this.getFakePage(page);
    const estimatedPage = {
      ...fakePage,
      imageBytes: fakePage.imageBytes * fakePage.estimateFactor,
      qualityExponent: fakePage.qualityExponent * fakePage.estimateSlopeFactor,
    };
    return new Map(
      [30, 95].map(quality => {
        this.recordCall('estimate', page, { dpi, quality });
        return [quality, computeImageBytes(estimatedPage, { dpi, quality })];
      }),
    );
  }

  async preparePage(page: Page, dpi: number) {
    this.preparedRenders.add(`${page.id}/${dpi}`);
  }

  async measurePage(page: Page, settings: FitSettings) {
    this.recordCall('encode', page, settings);
    return this.getImageBytes(settings, [page]);
  }

  async createDraft(content: PdfContent): Promise<PdfDraft> {
    const copiedPages: Page[] = content.copiedPages;
    const imagePages = content.pages.filter(
      page => !copiedPages.includes(page),
    );
    const overheadBytes =
      FAKE_OVERHEAD_BYTES +
      sumValues(copiedPages.map(page => this.getFakePage(page).copyBytes));
    return {
      content,
      imagePages,
      overheadBytes,
      measureFile: async settings => {
        let fileBytes = overheadBytes;
        for (const page of imagePages) {
          // A PDF also stores the length of each image, in decimal.
          const imageBytes = await this.measurePage(page, settings);
          fileBytes += imageBytes + String(imageBytes).length;
        }
        return fileBytes;
      },
    };
  }

  /** Does not count as work. */
  getImageBytes(settings: FitSettings, pages = this.content.pages) {
    return sumValues(
      pages.map(page => computeImageBytes(this.getFakePage(page), settings)),
    );
  }

  /** Returns the number of encodes at `dpi` for each page. */
  countEncodes(dpi: number) {
    return this.content.pages.map(
      page =>
        [...this.completedCalls].filter(call =>
          call.startsWith(`encode/${page.id}/${dpi}/`),
        ).length,
    );
  }

  private getFakePage(page: Page) {
    const fakePage = this.fakePages.get(page);
    if (!fakePage) {
      throw new Error(`Page ${page.id} does not belong to this engine`);
    }
    return fakePage;
  }

  private recordCall(kind: string, page: Page, { dpi, quality }: FitSettings) {
    const call = `${kind}/${page.id}/${dpi}/${quality}`;
    const isCached =
      this.completedCalls.has(call) ||
      this.preparedRenders.has(`${page.id}/${dpi}`);
    if (!isCached && page !== this.decodedPage) {
      this.decodedPage = page;
      this.decodeCount++;
    }
    this.completedCalls.add(call);
  }
}
