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
  predictSettings,
} from './prediction';
import { SizeModel } from './SizeModel';

/** Does the work that needs the page's decoded source, should `prediction` hold. */
async function prepareProbes(
  model: SizeModel,
  prediction: FitSettings | null,
  probes: FitSettings[],
): Promise<void> {
  if (isEqual(prediction, BEST_SETTINGS)) {
    return model.addMeasurement(BEST_SETTINGS);
  }
  await model.prepareDpi((prediction ?? SMALLEST_SETTINGS).dpi);
  // The quality at the predicted dpi is chosen once every page has been sampled.
  for (const probe of probes.filter(({ dpi }) => dpi !== prediction?.dpi)) {
    await model.addMeasurement(probe);
  }
}

/** Visits each page once, predicting from the pages so far and their share of `maxBytes`. */
async function samplePages(
  models: SizeModel[],
  maxBytes: number,
): Promise<void> {
  let { dpi } = BEST_SETTINGS;
  for (const [index, model] of models.entries()) {
    const sampledModels = models.slice(0, index + 1);
    const shareBytes = (maxBytes * sampledModels.length) / models.length;
    let prediction;
    do {
      await model.addSample(dpi);
      prediction = predictSettings(sampledModels, shareBytes);
      dpi = (prediction ?? SMALLEST_SETTINGS).dpi;
    } while (!model.hasSample(dpi));

    await prepareProbes(
      model,
      prediction,
      listUndecidedProbes(models, prediction, maxBytes),
    );
    if (isMeasuredOverLimit(models, SMALLEST_SETTINGS, maxBytes)) {
      return;
    }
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
  // Large pages exceed a limit soonest and hold most of the error.
  models.sort(
    (a, b) =>
      b.predictBytes(SMALLEST_SETTINGS) - a.predictBytes(SMALLEST_SETTINGS),
  );

  let pageIndex = 0;
  while (true) {
    const prediction = predictSettings(models, maxBytes);
    const probes = listUndecidedProbes(models, prediction, maxBytes);
    if (probes.length === 0) {
      return prediction;
    }
    const model = models[pageIndex];
    const probe = probes.find(
      settings => model.getMeasuredBytes(settings) === undefined,
    );
    if (probe) {
      await model.addMeasurement(probe);
    } else {
      pageIndex = (pageIndex + 1) % models.length;
    }
  }
}
