import { sumValues } from '@/utils/sumValues';
import {
  DPI_STEPS,
  MAX_QUALITY,
  MIN_QUALITY,
  SMALLEST_SETTINGS,
  type FitSettings,
} from './fitSettings';
import type { SizeModel } from './SizeModel';

const QUALITY_STRIDES = [16, 4, 1];

/** Returns the best settings whose predicted bytes fit `maxBytes`, or null. */
export function predictSettings(
  models: SizeModel[],
  maxBytes: number,
): FitSettings | null {
  function isFitting(dpi: number, quality: number): boolean {
    const pageBytes = models.map(model => model.predictBytes({ dpi, quality }));
    return sumValues(pageBytes) <= maxBytes;
  }

  const dpi = DPI_STEPS.find(step => isFitting(step, MIN_QUALITY));
  if (dpi === undefined) {
    return null;
  }
  let quality = MIN_QUALITY;
  for (const stride of QUALITY_STRIDES) {
    while (
      quality + stride <= MAX_QUALITY &&
      isFitting(dpi, quality + stride)
    ) {
      quality += stride;
    }
  }
  return { dpi, quality };
}

/**
 * Lists the settings whose real sizes confirm `prediction`: it fits, and
 * neither the next quality nor the next dpi at the lowest quality does.
 */
function listProbes(prediction: FitSettings | null): FitSettings[] {
  if (!prediction) {
    return [SMALLEST_SETTINGS];
  }
  const { dpi, quality } = prediction;
  const dpiIndex = DPI_STEPS.indexOf(dpi);
  const probes = [prediction];
  if (quality < MAX_QUALITY) {
    probes.push({ dpi, quality: quality + 1 });
  }
  if (dpiIndex > 0) {
    probes.push({ dpi: DPI_STEPS[dpiIndex - 1], quality: MIN_QUALITY });
  }
  return probes;
}

export function isMeasuredOverLimit(
  models: SizeModel[],
  probe: FitSettings,
  maxBytes: number,
): boolean {
  const pageBytes = models.map(model => model.getMeasuredBytes(probe) ?? 0);
  return sumValues(pageBytes) > maxBytes;
}

/** A probe is decided once every page is measured or the measured pages alone exceed `maxBytes`. */
export function listUndecidedProbes(
  models: SizeModel[],
  prediction: FitSettings | null,
  maxBytes: number,
): FitSettings[] {
  return listProbes(prediction).filter(
    probe =>
      models.some(model => model.getMeasuredBytes(probe) === undefined) &&
      !isMeasuredOverLimit(models, probe, maxBytes),
  );
}
