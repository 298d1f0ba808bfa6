import type { Rect } from '@/types/geometry';
import { AppError } from '@/utils/errors';
import { filterCells } from '../bilevel/brightnessGrid';
import { computeGroupBounds, groupComponents } from './groupComponents';
import { findInkComponents, type InkComponent } from './inkComponents';
import type { InkGrid } from './inkGrid';

// Ink is this much darker than the noise's peaks, a multiple of its median.
const MIN_INK_CONTRAST = 0.15;
const NOISE_PEAK_RATIO = 1.5;
/** Ruled lines and creases stay below this fraction of the pen's darkness. */
const FAINT_LINE_RATIO = 0.42;
/** In cells. A photo with nothing longer has only specks. */
const MIN_SIGNATURE_LENGTH = 8;
/** In cells. Anything thicker is more likely an object, such as the pen. */
const USUAL_STROKE_THICKNESS = 4;
/** A camera blurs a fine line to a pale one, so paler ink is deepened to this darkness. */
const MIN_OUTPUT_DARKNESS = 0.85;

export interface SignatureLocation {
  /** In cells. */
  bounds: Rect;
  /** 1 for each cell on or beside a stroke. */
  mask: Uint8Array;
  inkDarkness: number;
  /** Red, green and blue, as under white light. */
  inkColor: Uint8ClampedArray;
}

/** Favours long, dark, thin lines on a white surface near the photo's centre. */
function scoreComponent(grid: InkGrid, component: InkComponent): number {
  const { columnCount, darkness } = grid;
  const inkAmount = component.cellIndexes.reduce((sum, index) => {
    const x = (index % columnCount) / columnCount;
    const y = index / darkness.length;
    const centrality = x * (1 - x) * y * (1 - y);
    return sum + centrality * darkness[index] ** 2;
  }, 0);
  const whiteness = Math.min(...component.surroundColor);
  const thinness = Math.min(1, USUAL_STROKE_THICKNESS / component.thickness);
  return inkAmount * (whiteness * thinness) ** 3;
}

function findMainComponent(
  grid: InkGrid,
  components: InkComponent[],
): InkComponent {
  const candidates = components.filter(
    ({ bounds }) => Math.max(bounds.w, bounds.h) >= MIN_SIGNATURE_LENGTH,
  );
  if (candidates.length === 0) {
    throw new AppError(
      'signature-not-found',
      `None of ${components.length} ink components is ${MIN_SIGNATURE_LENGTH} cells long`,
    );
  }
  const scores = candidates.map(component => scoreComponent(grid, component));
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** Uses means over whole cells, because JPEG spreads a thin stroke's colour onto the paper beside it. */
function computeInkColor(
  grid: InkGrid,
  { cellIndexes, surroundColor, darkness }: InkComponent,
): Uint8ClampedArray {
  const absorption = grid
    .computeMeanColor(cellIndexes)
    .map((value, channel) => 1 - value / surroundColor[channel]);
  const gain =
    Math.max(darkness, MIN_OUTPUT_DARKNESS) / Math.max(...absorption);
  return Uint8ClampedArray.from(absorption, value => 255 * (1 - gain * value));
}

/** Tells the signature from specks, ruled lines and the desk, or throws `signature-not-found`. */
export function locateSignature(grid: InkGrid): SignatureLocation {
  const minDarkness = NOISE_PEAK_RATIO * grid.noiseLevel + MIN_INK_CONTRAST;
  // The first pass measures the pen, so that the second can ignore fainter lines.
  const { darkness: penDarkness } = findMainComponent(
    grid,
    findInkComponents(grid, minDarkness),
  );
  const components = findInkComponents(
    grid,
    Math.max(minDarkness, FAINT_LINE_RATIO * penDarkness),
  );
  const main = findMainComponent(grid, components);
  const group = groupComponents(grid, components, main);

  const mask = new Uint8Array(grid.darkness.length);
  for (const index of group.flatMap(component => component.cellIndexes)) {
    mask[index] = 1;
  }
  const { x, y, w, h } = computeGroupBounds(group);
  // One more cell on each side holds the soft edge of a stroke.
  return {
    bounds: { x: x - 1, y: y - 1, w: w + 2, h: h + 2 },
    mask: filterCells(mask, grid.columnCount, Math.max),
    inkDarkness: main.darkness,
    inkColor: computeInkColor(grid, main),
  };
}
