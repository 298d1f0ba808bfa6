import type { ClipOp, SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Point, Size } from '@/types/geometry';
import { drawToImage, encodeJpeg, getImageSize } from '../render/images';
import { countJpegHeaderBytes } from './jpegHeader';

// Skia's enum value. Importing the enum would load React Native.
const INTERSECT: ClipOp = 1;

/** JPEG codes 16x16 blocks almost independently, so a block costs the same in a sample. */
const BLOCK_SIZE = 16;
const SAMPLE_FRACTION = 1 / 16;
/** Its multiples spread evenly and never fall in step with lines of text. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface SampleLayout {
  sampleSize: Size;
  /** The top left of each run in the page. A run is one block high and as wide as the sample. */
  runOrigins: Point[];
}

function countBlocks({ width, height }: Size): number {
  return Math.ceil(width / BLOCK_SIZE) * Math.ceil(height / BLOCK_SIZE);
}

/** Chooses one run from every row of blocks. */
function computeSampleLayout({ width, height }: Size): SampleLayout {
  const columnCount = Math.ceil(width / BLOCK_SIZE);
  const runWidth = Math.min(
    width,
    Math.ceil(columnCount * SAMPLE_FRACTION) * BLOCK_SIZE,
  );
  const slotCount = Math.round(width / runWidth);
  const slotStride = (width - runWidth) / Math.max(1, slotCount - 1);
  const runOrigins = Array.from(
    { length: Math.ceil(height / BLOCK_SIZE) },
    (_value, rowIndex) => {
      const slotIndex = Math.floor(((rowIndex * GOLDEN_RATIO) % 1) * slotCount);
      const columnIndex = Math.floor((slotIndex * slotStride) / BLOCK_SIZE);
      return { x: columnIndex * BLOCK_SIZE, y: rowIndex * BLOCK_SIZE };
    },
  );
  return { sampleSize: { width: runWidth, height }, runOrigins };
}

/** Restricts drawing to the pixels that `extractSample` reads from a page of `pixelSize`. */
export function clipToSample(
  skia: SkiaApi,
  canvas: SkCanvas,
  pixelSize: Size,
): void {
  const { sampleSize, runOrigins } = computeSampleLayout(pixelSize);
  const builder = skia.PathBuilder.Make();
  for (const { x, y } of runOrigins) {
    builder.addRect(skia.XYWHRect(x, y, sampleSize.width, BLOCK_SIZE));
  }
  const path = builder.build();
  canvas.clipPath(path, INTERSECT, false);
  path.dispose();
  builder.dispose();
}

/** Returns about a sixteenth of the blocks of `pageImage`. The caller disposes it. */
export function extractSample(skia: SkiaApi, pageImage: SkImage): SkImage {
  const { sampleSize, runOrigins } = computeSampleLayout(
    getImageSize(pageImage),
  );
  return drawToImage(skia, sampleSize, canvas => {
    const paint = skia.Paint();
    for (const { x, y } of runOrigins) {
      canvas.drawImageRect(
        pageImage,
        skia.XYWHRect(x, y, sampleSize.width, BLOCK_SIZE),
        skia.XYWHRect(0, y, sampleSize.width, BLOCK_SIZE),
        paint,
      );
    }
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
  return headerBytes + (jpeg.length - headerBytes) * scale;
}
