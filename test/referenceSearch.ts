import type { FitSettings } from '@/engine/fit/fitSettings';

/**
 * The definition of a fitted export, written literally: at each dpi, bisect the
 * quality in at most 7 iterations. Returns null when nothing fits.
 */
export async function findReferenceSettings(
  measureFile: (settings: FitSettings) => Promise<number>,
  maxBytes: number,
): Promise<FitSettings | null> {
  for (const dpi of [200, 150, 120, 100]) {
    let best: FitSettings | null = null;
    let low = 30;
    let high = 95;
    for (let iteration = 0; iteration < 7 && low <= high; iteration++) {
      const quality = Math.floor((low + high) / 2);
      if ((await measureFile({ dpi, quality })) <= maxBytes) {
        best = { dpi, quality };
        low = quality + 1;
      } else {
        high = quality - 1;
      }
    }
    if (best) {
      return best;
    }
  }
  return null;
}
