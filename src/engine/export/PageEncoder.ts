import type { SkImage } from '@shopify/react-native-skia';
import type { PageSize } from '@/types/export';
import type { Size } from '@/types/geometry';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';
import { encodeGroup4 } from '../bilevel/encodeGroup4';
import type { EngineContext } from '../context';
import type { FitSettings } from '../fit/fitSettings';
import type { QualityCurve } from '../fit/pdfEngine';
import { listSourcePages } from '../project/pages';
import { drawPage } from '../render/drawPage';
import { consumeImage, drawToImage, encodeJpeg } from '../render/images';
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
  dpi: number;
  layout: PageLayout;
  pixelSize: Size;
  resources: PageResources;
  image?: SkImage;
}

function computeEffectiveDpi({ width, height }: Size, dpi: number): number {
  return dpi * Math.min(1, MAX_PAPER_LENGTH_PT / Math.max(width, height));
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
    const current = await this.openPage(page, dpi);
    const bytes = encodeJpeg(this.getImage(current), quality);
    const effectiveDpi = computeEffectiveDpi(current.layout.sizePt, dpi);
    setJpegDensity(bytes, Math.ceil(effectiveDpi));
    return { bytes, pixelSize: current.pixelSize };
  }

  async encodeGroup4(page: Page, dpi: number): Promise<EncodedImage> {
    const { layout, resources, pixelSize } = await this.openPage(page, dpi);
    const bytes = encodeGroup4(
      renderBilevelPage(this.context.skia, layout, resources, pixelSize),
    );
    return { bytes, pixelSize };
  }

  async estimateJpegBytes(page: Page, dpi: number): Promise<QualityCurve> {
    const current = await this.openPage(page, dpi);
    const { layout, resources, pixelSize } = current;
    const { skia } = this.context;
    // Clean B/W needs the whole page to estimate the paper's brightness.
    if (listSourcePages([page]).some(({ filter }) => filter === 'bw')) {
      return estimateFromSample(skia, this.getImage(current));
    }
    const partialImage = drawToImage(skia, pixelSize, canvas => {
      clipToSample(skia, canvas, pixelSize);
      drawPage(skia, canvas, layout, resources, pixelSize);
    });
    return consumeImage(partialImage, image => estimateFromSample(skia, image));
  }

  closePage(): void {
    if (this.current) {
      this.current.image?.dispose();
      disposePageResources(this.current.resources);
      this.current = null;
    }
  }

  private async openPage(page: Page, dpi: number): Promise<OpenPage> {
    const { context, pdfState, current } = this;
    if (current?.page === page && current.dpi === dpi) {
      return current;
    }
    const layout = computePageLayout(page, this.pageSize);
    const { sizePt } = layout;
    const pixelSize = computePixelSize(
      sizePt,
      computeEffectiveDpi(sizePt, dpi),
    );
    // A decoded photo serves every dpi; a PDF page is rasterised at each.
    const hasPdfSource = listSourcePages([page]).some(
      ({ sourceType }) => sourceType === 'pdf',
    );
    let resources: PageResources;
    if (current?.page === page && !hasPdfSource) {
      current.image?.dispose();
      resources = current.resources;
    } else {
      this.closePage();
      resources = await loadPageResources(context, pdfState, layout, pixelSize);
    }
    this.current = { page, dpi, layout, pixelSize, resources };
    return this.current;
  }

  private getImage(current: OpenPage): SkImage {
    const { layout, resources, pixelSize } = current;
    current.image ??= renderPage(
      this.context.skia,
      layout,
      resources,
      pixelSize,
    );
    return current.image;
  }
}
