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
  isProbeDecided,
  listProbes,
  predictSettings,
} from './prediction';
import { SizeModel } from './SizeModel';

/** How far the pages sampled so far may be from the document's average. */
const SHARE_TOLERANCE = 0.08;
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
    if (isEqual(low, high)) {
      await model.addMeasurement(low);
    }
    if (isMeasuredOverLimit(models, SMALLEST_SETTINGS, maxBytes)) {
      return;
    }
  }
}

/**
 * Lists the undecided probes of the prediction, then those of its neighbours
 * within the error: an extra encode costs less than decoding the page again.
 * The list is empty once the prediction is confirmed.
 */
function listOpenProbes(models: SizeModel[], maxBytes: number): FitSettings[] {
  function listUndecidedProbes(settings: FitSettings | null): FitSettings[] {
    return listProbes(settings).filter(
      probe => !isProbeDecided(models, probe, maxBytes),
    );
  }

  const prediction = predictSettings(models, maxBytes);
  if (listUndecidedProbes(prediction).length === 0) {
    return [];
  }
  const errorBytes = Math.hypot(
    ...models.map(model =>
      model.predictErrorBytes(prediction ?? SMALLEST_SETTINGS),
    ),
  );
  return [
    prediction,
    predictSettings(models, maxBytes - errorBytes),
    predictSettings(models, maxBytes + errorBytes),
  ].flatMap(listUndecidedProbes);
}

/** Encodes the page of `model` at every open probe, updating the prediction after each. */
async function measureOpenProbes(
  model: SizeModel,
  models: SizeModel[],
  maxBytes: number,
): Promise<void> {
  while (true) {
    const requiredProbes = listProbes(predictSettings(models, maxBytes));
    const nextProbe = listOpenProbes(models, maxBytes).find(
      probe =>
        model.getMeasuredBytes(probe) === undefined &&
        (model.countMeasurements(probe.dpi) < MAX_SPECULATIVE_ENCODES ||
          requiredProbes.some(required => isEqual(required, probe))),
    );
    if (!nextProbe) {
      return;
    }
    await model.addMeasurement(nextProbe);
  }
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
  const models = pages.map(page => new SizeModel(engine, page));
  await samplePages(models, maxBytes);
  if (isMeasuredOverLimit(models, SMALLEST_SETTINGS, maxBytes)) {
    return null;
  }
  while (listOpenProbes(models, maxBytes).length > 0) {
    // Each pass starts at the page that is still decoded.
    for (const model of models.reverse()) {
      await measureOpenProbes(model, models, maxBytes);
    }
  }
  return predictSettings(models, maxBytes);
}
