import isEqual from 'fast-deep-equal';
import type { Page } from '@/types/page';
import {
  BEST_SETTINGS,
  SMALLEST_SETTINGS,
  type FitSettings,
} from './fitSettings';
import type { PdfEngine } from './pdfEngine';
import {
  isMeasuredOverLimit,
  listUndecidedProbes,
  predictErrorBytes,
  predictSettings,
} from './prediction';
import { SizeModel } from './SizeModel';

/** How far the pages sampled so far may be from the document's average. */
const SHARE_TOLERANCE = 0.06;
/** Leaves 3 of a page's 7 encodes per dpi for correcting a wrong prediction. */
const MAX_SPECULATIVE_ENCODES = 4;

/** Samples each page at the dpi that the pages so far predict for their share of `maxBytes`. */
async function samplePages(
  models: SizeModel[],
  maxBytes: number,
): Promise<void> {
  let { dpi } = BEST_SETTINGS;
  for (const [index, model] of models.entries()) {
    await model.addSample(dpi);
    const sampledModels = models.slice(0, index + 1);
    const shareBytes = (maxBytes * sampledModels.length) / models.length;
    const [low, high] = [1 - SHARE_TOLERANCE, 1 + SHARE_TOLERANCE].map(
      factor =>
        predictSettings(sampledModels, factor * shareBytes) ??
        SMALLEST_SETTINGS,
    );
    await model.addSample(high.dpi);
    await model.addSample(low.dpi);
    dpi = low.dpi;

    // With an ample or unreachable limit, encoding now saves the second decode.
    if (isEqual(low, BEST_SETTINGS) || isEqual(high, SMALLEST_SETTINGS)) {
      await model.addMeasurement(low);
    }
    if (isMeasuredOverLimit(models, SMALLEST_SETTINGS, maxBytes)) {
      return;
    }
  }
}

/**
 * Returns the next encode for the page of `model`, if any: a probe of the
 * prediction, or else of its neighbours within the error, because an extra
 * encode costs less than decoding the page again.
 */
function selectProbe(
  model: SizeModel,
  models: SizeModel[],
  maxBytes: number,
): FitSettings | undefined {
  const prediction = predictSettings(models, maxBytes);
  const requiredProbes = listUndecidedProbes(models, prediction, maxBytes);
  if (requiredProbes.length === 0) {
    return undefined;
  }
  const errorBytes = predictErrorBytes(models, prediction ?? SMALLEST_SETTINGS);
  const speculativeProbes = [maxBytes - errorBytes, maxBytes + errorBytes]
    .map(bytes => predictSettings(models, bytes))
    .flatMap(neighbor => listUndecidedProbes(models, neighbor, maxBytes))
    .filter(
      ({ dpi }) => model.countMeasurements(dpi) < MAX_SPECULATIVE_ENCODES,
    );
  return [...requiredProbes, ...speculativeProbes].find(
    probe => model.getMeasuredBytes(probe) === undefined,
  );
}

/**
 * Starts with the last page visited, which is still decoded. Large pages come
 * next: they exceed a limit soonest and hold most of the error.
 */
function orderNextPass(models: SizeModel[]): SizeModel[] {
  const others = models
    .slice(0, -1)
    .sort(
      (a, b) =>
        b.predictBytes(SMALLEST_SETTINGS) - a.predictBytes(SMALLEST_SETTINGS),
    );
  return [...models.slice(-1), ...others];
}

/**
 * Returns the highest dpi at which the images of `pages` fit `maxBytes` at
 * quality 30, with the highest quality that fits there, or null when nothing
 * fits. Estimates only choose what to encode; real encodes decide the result.
 */
export async function findFitSettings(
  engine: PdfEngine,
  pages: Page[],
  maxBytes: number,
): Promise<FitSettings | null> {
  let models = pages.map(page => new SizeModel(engine, page));
  await samplePages(models, maxBytes);
  if (isMeasuredOverLimit(models, SMALLEST_SETTINGS, maxBytes)) {
    return null;
  }
  while (true) {
    const prediction = predictSettings(models, maxBytes);
    if (listUndecidedProbes(models, prediction, maxBytes).length === 0) {
      return prediction;
    }
    models = orderNextPass(models);
    for (const model of models) {
      let probe = selectProbe(model, models, maxBytes);
      while (probe) {
        await model.addMeasurement(probe);
        probe = selectProbe(model, models, maxBytes);
      }
    }
  }
}
