import type { SkImage } from '@shopify/react-native-skia';
import type { PageSize } from '@/types/export';
import type { Size } from '@/types/geometry';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';
import { encodeGroup4 } from '../bilevel/encodeGroup4';
import type { EngineContext } from '../context';
import { BEST_SETTINGS, type FitSettings } from '../fit/fitSettings';
import type { QualityCurve } from '../fit/pdfEngine';
import { listSourcePages } from '../project/pages';
import { drawPage } from '../render/drawPage';
import {
  consumeImage,
  drawToImage,
  encodeJpeg,
  getImageSize,
} from '../render/images';
import {
  computePageLayout,
  computePixelSize,
  POINTS_PER_INCH,
  type PageLayout,
} from '../render/pageLayout';
import {
  disposePageResources,
  loadPageResources,
  type PageResources,
} from '../render/pageResources';
import { renderBilevelPage, renderPage } from '../render/renderPage';
import { setJpegDensity } from './jpegHeader';
import { clipToSample, estimateFromSample } from './pageSample';

/** Longer paper gets the pixels of this length, which bounds a page's bitmap at 64 MB. */
const MAX_PAPER_LENGTH_PT = 20 * POINTS_PER_INCH;

export interface EncodedImage {
  bytes: Uint8Array;
  pixelSize: Size;
}

interface OpenPage {
  page: Page;
  layout: PageLayout;
  resources: PageResources;
  imagesByDpi: Map<number, SkImage>;
}

function computeEffectiveDpi({ sizePt }: PageLayout, dpi: number): number {
  const lengthPt = Math.max(sizePt.width, sizePt.height);
  return dpi * Math.min(1, MAX_PAPER_LENGTH_PT / lengthPt);
}

function computeImageSize(layout: PageLayout, dpi: number): Size {
  return computePixelSize(layout.sizePt, computeEffectiveDpi(layout, dpi));
}

/** Encodes pages, keeping only the latest one decoded and rendered. */
export class PageEncoder {
  private current: OpenPage | null = null;

  constructor(
    private readonly context: EngineContext,
    private readonly pdfState: PdfState,
    private readonly pageSize: PageSize,
  ) {}

  async encodeJpeg(
    page: Page,
    { dpi, quality }: FitSettings,
  ): Promise<EncodedImage> {
    const current = await this.openPage(page);
    const image = this.getImage(current, dpi);
    const bytes = encodeJpeg(image, quality);
    setJpegDensity(bytes, Math.ceil(computeEffectiveDpi(current.layout, dpi)));
    return { bytes, pixelSize: getImageSize(image) };
  }

  async encodeGroup4(page: Page, dpi: number): Promise<EncodedImage> {
    const { layout, resources } = await this.openPage(page);
    const pixelSize = computeImageSize(layout, dpi);
    const bytes = encodeGroup4(
      renderBilevelPage(this.context.skia, layout, resources, pixelSize),
    );
    return { bytes, pixelSize };
  }

  async estimateJpegBytes(page: Page, dpi: number): Promise<QualityCurve> {
    const { skia } = this.context;
    const current = await this.openPage(page);
    // Clean B/W needs the whole page to estimate the paper's brightness.
    if (listSourcePages([page]).some(({ filter }) => filter === 'bw')) {
      return estimateFromSample(skia, this.getImage(current, dpi));
    }
    const { layout, resources } = current;
    const pixelSize = computeImageSize(layout, dpi);
    const partialImage = drawToImage(skia, pixelSize, canvas => {
      clipToSample(skia, canvas, pixelSize);
      drawPage(skia, canvas, layout, resources, pixelSize);
    });
    return consumeImage(partialImage, image => estimateFromSample(skia, image));
  }

  closePage(): void {
    if (this.current) {
      this.current.imagesByDpi.forEach(image => image.dispose());
      disposePageResources(this.current.resources);
      this.current = null;
    }
  }

  private async openPage(page: Page): Promise<OpenPage> {
    if (this.current?.page !== page) {
      this.closePage();
      const layout = computePageLayout(page, this.pageSize);
      // One decode, at the highest dpi, serves every dpi.
      const resources = await loadPageResources(
        this.context,
        this.pdfState,
        layout,
        computeImageSize(layout, BEST_SETTINGS.dpi),
      );
      this.current = { page, layout, resources, imagesByDpi: new Map() };
    }
    return this.current;
  }

  private getImage(
    { layout, resources, imagesByDpi }: OpenPage,
    dpi: number,
  ): SkImage {
    const pixelSize = computeImageSize(layout, dpi);
    const image =
      imagesByDpi.get(dpi) ??
      renderPage(this.context.skia, layout, resources, pixelSize);
    imagesByDpi.set(dpi, image);
    return image;
  }
}
