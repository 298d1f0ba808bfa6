import type { Quad } from '@/types/geometry';
import {
  createQuadTransform,
  invertMatrix,
  transformPoint,
} from '../../geometry/matrix';
import type { ColorPlanes } from './colorPlanes';
import { computeMedian } from './computeMedian';
import { computeDirection } from './line';
import { computeOverhang, listSideLines } from './quad';

/** Degrees. Software draws four sides this level; a hand-held camera does not. */
const MAX_RENDERED_TILT = 0.3;
/** Degrees. The skew that a scanner or a scanning app leaves. */
const MAX_SCANNED_TILT = 4;

/** The paper around a box is at least this bright, relative to the box. */
const MIN_SURROUND_RATIO = 0.95;
/** Ink is darker than its paper by this many levels, which noise is not. */
const MIN_INK_CONTRAST = 24;
/** A line of text, as a fraction of the surround. The limit for a box as level as a scan. */
const TEXT_LINE_INK_DENSITY = 0.002;
/** A paragraph. The limit for a box at any other angle. */
const PARAGRAPH_INK_DENSITY = 0.02;

/** The surround starts this fraction of the box further out, past a sheet's own shadow. */
const SURROUND_GAP = 0.03;
const SAMPLE_SPACING = 3;

interface RegionSamples {
  insideIndexes: number[];
  surroundIndexes: number[];
}

function sampleRegions(
  corners: Quad,
  { width, height }: ColorPlanes,
): RegionSamples {
  const toUnitSquare = invertMatrix(createQuadTransform(corners));
  const insideIndexes: number[] = [];
  const surroundIndexes: number[] = [];
  for (let y = 1; y < height; y += SAMPLE_SPACING) {
    for (let x = 1; x < width; x += SAMPLE_SPACING) {
      const overhang = computeOverhang(transformPoint(toUnitSquare, { x, y }));
      if (overhang < 0) {
        insideIndexes.push(y * width + x);
      } else if (overhang > SURROUND_GAP) {
        surroundIndexes.push(y * width + x);
      }
    }
  }
  return { insideIndexes, surroundIndexes };
}

/** Returns the largest angle between a side and its nearest image axis, in degrees. */
function computeTilt(corners: Quad): number {
  const slopes = listSideLines(corners).map(line => Math.abs(line.slope));
  return computeDirection(1, Math.max(...slopes));
}

/**
 * Returns whether `corners`, in pixels, outline a part of a document that fills
 * the image: a dialog in a screenshot, or a picture or shaded table on a page.
 */
export function isPrintedBox(
  corners: Quad,
  original: ColorPlanes,
  withoutText: ColorPlanes,
): boolean {
  const tilt = computeTilt(corners);
  if (tilt <= MAX_RENDERED_TILT) {
    return true;
  }

  const paper = withoutText.luminance;
  const { insideIndexes, surroundIndexes } = sampleRegions(corners, original);
  const insideLevel = computeMedian(insideIndexes.map(index => paper[index]));
  const surroundLevel = computeMedian(
    surroundIndexes.map(index => paper[index]),
  );
  const inkIndexes = surroundIndexes.filter(
    index =>
      surroundLevel - paper[index] < MIN_INK_CONTRAST &&
      paper[index] - original.luminance[index] >= MIN_INK_CONTRAST,
  );
  const maxInkDensity =
    tilt <= MAX_SCANNED_TILT ? TEXT_LINE_INK_DENSITY : PARAGRAPH_INK_DENSITY;
  return (
    surroundLevel >= MIN_SURROUND_RATIO * insideLevel &&
    inkIndexes.length > maxInkDensity * surroundIndexes.length
  );
}
