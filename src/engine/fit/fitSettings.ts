export interface FitSettings {
  dpi: number;
  /** An integer from `MIN_QUALITY` to `MAX_QUALITY`. */
  quality: number;
}

/** In order of preference. */
export const DPI_STEPS = [200, 150, 120, 100];
export const MIN_QUALITY = 30;
export const MAX_QUALITY = 95;

export const BEST_SETTINGS: FitSettings = { dpi: 200, quality: MAX_QUALITY };
export const SMALLEST_SETTINGS: FitSettings = {
  dpi: 100,
  quality: MIN_QUALITY,
};

/** Returns the logarithm of the percentage by which libjpeg scales its quantisation tables. */
export function computeLogScale(quality: number): number {
  return Math.log(quality < 50 ? 5000 / quality : 200 - 2 * quality);
}
