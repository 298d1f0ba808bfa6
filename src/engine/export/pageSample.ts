import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Rect, Size } from '@/types/geometry';
import { MAX_QUALITY, MIN_QUALITY } from '../fit/fitSettings';
import type { QualityCurve } from '../fit/pdfEngine';
import {
  BYTES_PER_PIXEL,
  consumeImage,
  createImageFromRgba,
  encodeJpeg,
  getImageSize,
  readRgbaPixels,
} from '../render/images';
import { INTERSECT } from '../render/skiaEnums';
import { countJpegHeaderBytes } from './jpegHeader';

/** JPEG codes 16x16 blocks almost independently, so a block costs the same in a sample. */
const BLOCK_SIZE = 16;
const TILE_WIDTH = 2 * BLOCK_SIZE;
const DIAGONAL_COUNT = 4;
/** The measured cost of the seams between tiles. */
const SEAM_FACTOR = 1.015;
const SAMPLE_QUALITIES = [MIN_QUALITY, 55, 80, MAX_QUALITY];

function countBlocks(image: SkImage): number {
  const { width, height } = getImageSize(image);
  return Math.ceil(width / BLOCK_SIZE) * Math.ceil(height / BLOCK_SIZE);
}

/**
 * Lists tiles along diagonals that wrap around the page. They cross every row
 * and column evenly. Consecutive tiles also touch, which matters because JPEG
 * codes a block's mean as a difference from the previous block's.
 */
function listTiles({ width, height }: Size): Rect[] {
  const w = Math.min(width, TILE_WIDTH);
  const h = Math.min(height, BLOCK_SIZE);
  const rowCount = Math.floor(height / h);
  const columnCount = Math.ceil(width / w);
  const maxX = Math.floor((width - w) / BLOCK_SIZE) * BLOCK_SIZE;
  const tiles: Rect[] = [];
  for (let diagonal = 0; diagonal < DIAGONAL_COUNT; diagonal++) {
    const firstColumn = Math.floor((diagonal * columnCount) / DIAGONAL_COUNT);
    for (let row = 0; row < rowCount; row++) {
      const column = (firstColumn + row) % columnCount;
      tiles.push({ x: Math.min(column * w, maxX), y: row * h, w, h });
    }
  }
  return tiles;
}

/** Stacks the tiles of `pageImage` into one column: 8% of A4 at 200 dpi. */
function extractSample(skia: SkiaApi, pageImage: SkImage): SkImage {
  const tiles = listTiles(getImageSize(pageImage));
  const [{ w, h }] = tiles;
  const tileBytes = w * h * BYTES_PER_PIXEL;
  const pixels = new Uint8Array(tiles.length * tileBytes);
  tiles.forEach((tile, index) =>
    pixels.set(readRgbaPixels(pageImage, tile), index * tileBytes),
  );
  return createImageFromRgba(skia, pixels, {
    width: w,
    height: tiles.length * h,
  });
}

/** Restricts drawing to the pixels that `estimateFromSample` reads from a page of `pixelSize`. */
export function clipToSample(
  skia: SkiaApi,
  canvas: SkCanvas,
  pixelSize: Size,
): void {
  const builder = skia.PathBuilder.Make();
  for (const { x, y, w, h } of listTiles(pixelSize)) {
    builder.addRect({ x, y, width: w, height: h });
  }
  const path = builder.build();
  canvas.clipPath(path, INTERSECT, false);
  path.dispose();
  builder.dispose();
}

/** Extrapolates the JPEG sizes of `pageImage` from those of its sample. */
export function estimateFromSample(
  skia: SkiaApi,
  pageImage: SkImage,
): QualityCurve {
  return consumeImage(extractSample(skia, pageImage), sample => {
    const scale = countBlocks(pageImage) / countBlocks(sample) / SEAM_FACTOR;
    const curve: QualityCurve = new Map();
    for (const quality of SAMPLE_QUALITIES) {
      const jpeg = encodeJpeg(sample, quality);
      const headerBytes = countJpegHeaderBytes(jpeg);
      curve.set(quality, headerBytes + (jpeg.length - headerBytes) * scale);
    }
    return curve;
  });
}
