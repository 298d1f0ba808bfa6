import type { Size } from '@/types/geometry';
import { BYTES_PER_PIXEL } from '../../render/images';
import type { RgbaImage } from './rgbaImage';

/** One byte per pixel in each plane. A chroma of 128 is neutral. */
export interface ColorPlanes extends Size {
  luminance: Uint8Array;
  /** Half of red minus green. */
  redChroma: Uint8Array;
  /** Half of blue minus the mean of red and green. */
  blueChroma: Uint8Array;
}

export function splitColorPlanes({
  pixels,
  width,
  height,
}: RgbaImage): ColorPlanes {
  const pixelCount = width * height;
  const luminance = new Uint8Array(pixelCount);
  const redChroma = new Uint8Array(pixelCount);
  const blueChroma = new Uint8Array(pixelCount);
  // Each read of an imported binding is a property lookup or a getter call.
  const pixelStride = BYTES_PER_PIXEL;
  for (let index = 0; index < pixelCount; index++) {
    const offset = index * pixelStride;
    const red = pixels[offset];
    const green = pixels[offset + 1];
    const blue = pixels[offset + 2];
    luminance[index] = (red + 2 * green + blue) >> 2;
    redChroma[index] = 128 + ((red - green) >> 1);
    blueChroma[index] = 128 + ((2 * blue - red - green) >> 2);
  }
  return { width, height, luminance, redChroma, blueChroma };
}
