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
import type { RenderCache } from './RenderCache';

/** Longer paper gets the pixels of this length, which bounds a page's bitmap at 64 MB. */
const MAX_PAPER_LENGTH_PT = 20 * POINTS_PER_INCH;

export interface EncodedImage {
  bytes: Uint8Array;
  pixelSize: Size;
}

interface OpenPage {
  page: Page;
  layout: PageLayout;
  /** Null until the source must be decoded. */
  resources: PageResources | null;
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
    private readonly renderCache: RenderCache,
  ) {}

  async encodeJpeg(
    page: Page,
    { dpi, quality }: FitSettings,
  ): Promise<EncodedImage> {
    const current = this.openPage(page);
    const image = await this.getImage(current, dpi);
    const bytes = encodeJpeg(image, quality);
    setJpegDensity(bytes, Math.ceil(computeEffectiveDpi(current.layout, dpi)));
    return { bytes, pixelSize: getImageSize(image) };
  }

  async encodeGroup4(page: Page, dpi: number): Promise<EncodedImage> {
    const current = this.openPage(page);
    const { layout } = current;
    const resources = await this.getResources(current);
    const pixelSize = computeImageSize(layout, dpi);
    const bytes = encodeGroup4(
      renderBilevelPage(this.context.skia, layout, resources, pixelSize),
    );
    return { bytes, pixelSize };
  }

  async estimateJpegBytes(page: Page, dpi: number): Promise<QualityCurve> {
    const { skia } = this.context;
    const current = this.openPage(page);
    // Clean B/W needs the whole page to estimate the paper's brightness.
    if (listSourcePages([page]).some(({ filter }) => filter === 'bw')) {
      return estimateFromSample(skia, await this.getImage(current, dpi));
    }
    const { layout } = current;
    const resources = await this.getResources(current);
    const pixelSize = computeImageSize(layout, dpi);
    const partialImage = drawToImage(skia, pixelSize, canvas => {
      clipToSample(skia, canvas, pixelSize);
      drawPage(skia, canvas, layout, resources, pixelSize);
    });
    return consumeImage(partialImage, image => estimateFromSample(skia, image));
  }

  /** Renders `page` now, so that later encodes at `dpi` need no decode. */
  async preparePage(page: Page, dpi: number): Promise<void> {
    const { renderCache } = this;
    if (!renderCache.hasImage(page, dpi) && (await renderCache.hasCapacity())) {
      const image = await this.getImage(this.openPage(page), dpi);
      await renderCache.storeImage(page, dpi, image);
    }
  }

  closePage(): void {
    this.current?.imagesByDpi.forEach(image => image.dispose());
    if (this.current?.resources) {
      disposePageResources(this.current.resources);
    }
    this.current = null;
  }

  private openPage(page: Page): OpenPage {
    if (this.current?.page !== page) {
      this.closePage();
      const layout = computePageLayout(page, this.pageSize);
      this.current = { page, layout, resources: null, imagesByDpi: new Map() };
    }
    return this.current;
  }

  private async getResources(current: OpenPage): Promise<PageResources> {
    // One decode, at the highest dpi, serves every dpi.
    current.resources ??= await loadPageResources(
      this.context,
      this.pdfState,
      current.layout,
      computeImageSize(current.layout, BEST_SETTINGS.dpi),
    );
    return current.resources;
  }

  private async getImage(current: OpenPage, dpi: number): Promise<SkImage> {
    const { page, layout, imagesByDpi } = current;
    const image =
      imagesByDpi.get(dpi) ??
      (await this.renderCache.loadImage(page, dpi)) ??
      renderPage(
        this.context.skia,
        layout,
        await this.getResources(current),
        computeImageSize(layout, dpi),
      );
    imagesByDpi.set(dpi, image);
    return image;
  }
}
