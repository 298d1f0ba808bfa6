import type { SkImage } from '@shopify/react-native-skia';
import sharp from 'sharp';
import { getImageSize, readRgbaPixels } from '@/engine/render/images';

export interface Bitmap {
  width: number;
  height: number;
  /** RGBA. */
  data: Uint8Array;
}

// Indexed by the three bits red, green, blue.
const COLOR_NAMES = [
  'black',
  'blue',
  'green',
  'cyan',
  'red',
  'magenta',
  'yellow',
  'white',
];

export async function decodeBitmap(bytes: Uint8Array): Promise<Bitmap> {
  const { data, info } = await sharp(bytes)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export function readBitmap(image: SkImage): Bitmap {
  return { ...getImageSize(image), data: readRgbaPixels(image) };
}

/** `x` and `y` are fractions of the bitmap. */
export function getPixel(bitmap: Bitmap, x: number, y: number): number[] {
  const column = Math.min(bitmap.width - 1, Math.floor(x * bitmap.width));
  const row = Math.min(bitmap.height - 1, Math.floor(y * bitmap.height));
  const offset = (row * bitmap.width + column) * 4;
  return [...bitmap.data.subarray(offset, offset + 4)];
}

/** Names the nearest corner of the RGB cube at fractions `x` and `y`. */
export function getColorName(bitmap: Bitmap, x: number, y: number): string {
  const [red, green, blue] = getPixel(bitmap, x, y).map(value => value >> 7);
  return COLOR_NAMES[red * 4 + green * 2 + blue];
}

/** Clockwise from the top left. */
export function getQuadrantColors(bitmap: Bitmap): string[] {
  return [
    getColorName(bitmap, 0.3, 0.3),
    getColorName(bitmap, 0.7, 0.3),
    getColorName(bitmap, 0.7, 0.7),
    getColorName(bitmap, 0.3, 0.7),
  ];
}
