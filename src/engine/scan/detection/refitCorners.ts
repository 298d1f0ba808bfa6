import type { Point, Quad } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import { BYTES_PER_PIXEL } from '../../render/images';
import { computeMedian } from './computeMedian';
import {
  fitLine,
  getLineAxes,
  getMajorCoordinate,
  intersectLines,
  type Line,
  type LineSample,
} from './line';
import type { Side } from './measureSide';
import { listSideLines } from './quad';
import type { RgbaImage } from './rgbaImage';

const SAMPLE_COUNT = 32;
/** Two pixels of the coarse copy. A wider search reaches the text. */
const SEARCH_RADIUS = 6;
/** The fraction of a side that is skipped at each end, where a card is rounded. */
const CORNER_MARGIN = 0.06;

// Each round drops the samples that lie much further from the line than the
// median sample, such as those on a finger.
const FIT_ROUND_COUNT = 3;
const MAX_RESIDUAL_RATIO = 2.5;
/** Samples have whole coordinates, so a residual up to this is rounding. */
const ROUNDING_RESIDUAL = 0.75;

function measureColorStep(
  pixels: Uint8Array,
  firstIndex: number,
  secondIndex: number,
): number {
  const first = firstIndex * BYTES_PER_PIXEL;
  const second = secondIndex * BYTES_PER_PIXEL;
  return (
    Math.abs(pixels[first] - pixels[second]) +
    Math.abs(pixels[first + 1] - pixels[second + 1]) +
    Math.abs(pixels[first + 2] - pixels[second + 2])
  );
}

/** Returns the sharpest step across `line` at even intervals between `from` and `to`. */
function sampleEdge(
  image: RgbaImage,
  line: Line,
  from: Point,
  to: Point,
): LineSample[] {
  const { majorCount, minorCount, majorStride, minorStride } = getLineAxes(
    line,
    image,
  );
  const start = getMajorCoordinate(line, from);
  const span = getMajorCoordinate(line, to) - start;
  const samples: LineSample[] = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const fraction =
      CORNER_MARGIN + ((1 - 2 * CORNER_MARGIN) * index) / (SAMPLE_COUNT - 1);
    const major = clampValue(
      Math.round(start + span * fraction),
      0,
      majorCount - 1,
    );
    const center = Math.round(line.slope * major + line.intercept);
    const firstMinor = Math.max(1, center - SEARCH_RADIUS);
    const lastMinor = Math.min(minorCount - 2, center + SEARCH_RADIUS);
    const sample = { major, minor: center };
    let maxStep = 0;
    for (let minor = firstMinor; minor <= lastMinor; minor++) {
      const pixelIndex = major * majorStride + minor * minorStride;
      const step = measureColorStep(
        image.pixels,
        pixelIndex - minorStride,
        pixelIndex + minorStride,
      );
      if (step > maxStep) {
        maxStep = step;
        sample.minor = minor;
      }
    }
    samples.push(sample);
  }
  return samples;
}

function fitWithoutOutliers(samples: LineSample[], estimate: Line): Line {
  let line = estimate;
  for (let round = 0; round < FIT_ROUND_COUNT; round++) {
    const { slope, intercept } = line;
    const residuals = samples.map(({ major, minor }) =>
      Math.abs(slope * major + intercept - minor),
    );
    const maxResidual = Math.max(
      ROUNDING_RESIDUAL,
      MAX_RESIDUAL_RATIO * computeMedian(residuals),
    );
    line = fitLine(
      samples.filter((_sample, index) => residuals[index] <= maxResidual),
      line.isSteep,
    );
  }
  return line;
}

/** Moves each visible side of `corners`, in pixels of `image`, onto the edge beside it. */
export function refitCorners(
  image: RgbaImage,
  corners: Quad,
  sides: Side[],
): Quad {
  const lines = listSideLines(corners).map((line, index) =>
    sides[index].isBorder
      ? line
      : fitWithoutOutliers(
          sampleEdge(image, line, corners[index], corners[(index + 1) % 4]),
          line,
        ),
  );
  return lines.map((line, index) =>
    intersectLines(lines[(index + 3) % 4], line),
  ) as Quad;
}
