import sharp from 'sharp';
import type { Size } from '@/types/geometry';
import { scaleToDimension } from '@/engine/geometry/shapes';

/** Coarse enough to ignore anti-aliasing, and fine enough to show a moved line of text. */
const COMPARISON_DIMENSION = 96;

/** JPEG and transparency blending leave paper slightly below pure white. */
const PAPER_LEVEL = 252;

async function readPixels(path: string, size: Size): Promise<Buffer> {
  const page = await sharp(path)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize({ ...size, fit: 'contain', background: 'white' })
    .tiff({ compression: 'none' })
    .toBuffer();
  return sharp(page)
    .resize({ ...scaleToDimension(size, COMPARISON_DIMENSION), fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}

/**
 * Centres the source image on the output's paper and returns the share of
 * their ink that differs: 0 for identical pages, 1 when one of them is blank.
 */
export async function measureInkDifference(
  sourcePath: string,
  outputPath: string,
): Promise<number> {
  const size = scaleToDimension(
    await sharp(outputPath).metadata(),
    10 * COMPARISON_DIMENSION,
  );
  const expected = await readPixels(sourcePath, size);
  const actual = await readPixels(outputPath, size);
  let difference = 0;
  let totalInk = 1;
  expected.forEach((value, index) => {
    const expectedInk = Math.max(0, PAPER_LEVEL - value);
    const actualInk = Math.max(0, PAPER_LEVEL - actual[index]);
    difference += Math.abs(expectedInk - actualInk);
    totalInk += expectedInk + actualInk;
  });
  return difference / totalInk;
}
