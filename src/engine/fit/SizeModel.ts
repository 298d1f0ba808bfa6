import type { Page } from '@/types/page';
import { computeLogScale, type FitSettings } from './fitSettings';
import type { PdfEngine, QualityCurve } from './pdfEngine';

/** Bytes grow with about this power of the dpi. */
const DPI_EXPONENT = 1.5;

/** JPEG size is close to a power of the quantisation scale. The curve is constant beyond its ends. */
function interpolateCurve(curve: QualityCurve, quality: number): number {
  const points = [...curve].sort(([a], [b]) => a - b);
  const nextIndex = points.findIndex(([key]) => key >= quality);
  if (nextIndex <= 0) {
    return points[nextIndex === 0 ? 0 : points.length - 1][1];
  }
  const [lowQuality, lowValue] = points[nextIndex - 1];
  const [highQuality, highValue] = points[nextIndex];
  const weight =
    (computeLogScale(quality) - computeLogScale(lowQuality)) /
    (computeLogScale(highQuality) - computeLogScale(lowQuality));
  return lowValue * (highValue / lowValue) ** weight;
}

/** Predicts one page's image bytes from its samples, corrected by its real encodes. */
export class SizeModel {
  // Both by dpi.
  private readonly sampled = new Map<number, QualityCurve>();
  private readonly measured = new Map<number, QualityCurve>();
  private readonly predictionCache = new Map<string, number>();

  constructor(
    private readonly engine: PdfEngine,
    private readonly page: Page,
  ) {}

  async addSample(dpi: number): Promise<void> {
    this.sampled.set(dpi, await this.engine.estimatePage(this.page, dpi));
    this.predictionCache.clear();
  }

  hasSample(dpi: number): boolean {
    return this.sampled.has(dpi);
  }

  prepareDpi(dpi: number): Promise<void> {
    return this.engine.preparePage(this.page, dpi);
  }

  async addMeasurement({ dpi, quality }: FitSettings): Promise<void> {
    const bytes = await this.engine.measurePage(this.page, { dpi, quality });
    this.measured.set(dpi, new Map(this.measured.get(dpi)).set(quality, bytes));
    this.predictionCache.clear();
  }

  getMeasuredBytes({ dpi, quality }: FitSettings): number | undefined {
    return this.measured.get(dpi)?.get(quality);
  }

  /** Exact where `settings` was measured. Requires a sample at any dpi. */
  predictBytes(settings: FitSettings): number {
    const key = `${settings.dpi}/${settings.quality}`;
    const bytes =
      this.predictionCache.get(key) ??
      this.getMeasuredBytes(settings) ??
      this.estimateBytes(settings) * this.computeCorrection(settings);
    this.predictionCache.set(key, bytes);
    return bytes;
  }

  private estimateBytes({ dpi, quality }: FitSettings): number {
    const [[nearestDpi, curve]] = [...this.sampled].sort(
      ([a], [b]) => Math.abs(a - dpi) - Math.abs(b - dpi),
    );
    return (
      interpolateCurve(curve, quality) * (dpi / nearestDpi) ** DPI_EXPONENT
    );
  }

  private computeCorrection({ dpi, quality }: FitSettings): number {
    const ratios: QualityCurve = new Map();
    this.measured.get(dpi)?.forEach((bytes, key) => {
      ratios.set(key, bytes / this.estimateBytes({ dpi, quality: key }));
    });
    return ratios.size === 0 ? 1 : interpolateCurve(ratios, quality);
  }
}
