import type {
  ClipOp,
  SkCanvas,
  SkImage,
  SkRect,
} from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Point, Size } from '@/types/geometry';
import { drawToImage, encodeJpeg, getImageSize } from '../render/images';
import { countJpegHeaderBytes } from './jpegHeader';

// Skia's enum value. Importing the enum would load React Native.
const INTERSECT: ClipOp = 1;

/** JPEG codes 16x16 blocks almost independently, so a block costs the same in a sample. */
const BLOCK_SIZE = 16;
const TILE_WIDTH = 2 * BLOCK_SIZE;
const DIAGONAL_COUNT = 4;
/** The measured cost of the seams between tiles. */
const SEAM_FACTOR = 1.015;

function countBlocks({ width, height }: Size): number {
  return Math.ceil(width / BLOCK_SIZE) * Math.ceil(height / BLOCK_SIZE);
}

function createTileRect(origin: Point): SkRect {
  return { ...origin, width: TILE_WIDTH, height: BLOCK_SIZE };
}

/**
 * Lists tiles along diagonals that wrap around the page. They cross every row
 * and column evenly. Consecutive tiles also touch, which matters because JPEG
 * codes a block's mean as a difference from the previous block's.
 */
function listTileOrigins({ width, height }: Size): Point[] {
  const rowCount = Math.max(1, Math.floor(height / BLOCK_SIZE));
  const columnCount = Math.ceil(width / TILE_WIDTH);
  const maxX = Math.max(0, width - (width % BLOCK_SIZE) - TILE_WIDTH);
  const origins: Point[] = [];
  for (let diagonal = 0; diagonal < DIAGONAL_COUNT; diagonal++) {
    const firstColumn = Math.floor((diagonal * columnCount) / DIAGONAL_COUNT);
    for (let row = 0; row < rowCount; row++) {
      const x = ((firstColumn + row) % columnCount) * TILE_WIDTH;
      origins.push({ x: Math.min(x, maxX), y: row * BLOCK_SIZE });
    }
  }
  return origins;
}

/** Restricts drawing to the pixels that `extractSample` reads from a page of `pixelSize`. */
export function clipToSample(
  skia: SkiaApi,
  canvas: SkCanvas,
  pixelSize: Size,
): void {
  const builder = skia.PathBuilder.Make();
  for (const origin of listTileOrigins(pixelSize)) {
    builder.addRect(createTileRect(origin));
  }
  const path = builder.build();
  canvas.clipPath(path, INTERSECT, false);
  path.dispose();
  builder.dispose();
}

/** Stacks tiles of `pageImage` into one column: 8% of A4 at 200 dpi. The caller disposes it. */
export function extractSample(skia: SkiaApi, pageImage: SkImage): SkImage {
  const origins = listTileOrigins(getImageSize(pageImage));
  const size = { width: TILE_WIDTH, height: origins.length * BLOCK_SIZE };
  return drawToImage(skia, size, canvas => {
    const paint = skia.Paint();
    origins.forEach((origin, index) =>
      canvas.drawImageRect(
        pageImage,
        createTileRect(origin),
        createTileRect({ x: 0, y: index * BLOCK_SIZE }),
        paint,
      ),
    );
    paint.dispose();
  });
}

/** Extrapolates the JPEG size of `sample` to its page of `pixelSize`. */
export function estimateJpegBytes(
  sample: SkImage,
  pixelSize: Size,
  quality: number,
): number {
  const jpeg = encodeJpeg(sample, quality);
  const headerBytes = countJpegHeaderBytes(jpeg);
  const scale = countBlocks(pixelSize) / countBlocks(getImageSize(sample));
  return headerBytes + ((jpeg.length - headerBytes) * scale) / SEAM_FACTOR;
}
