import type { Size } from '@/types/geometry';
import type { RgbaImage } from './rgbaImage';

/** One byte per pixel in each plane. A chroma of 128 is neutral. */
export interface ColorPlanes extends Size {
  luminance: Uint8Array;
  redChroma: Uint8Array;
  blueChroma: Uint8Array;
}

/** Luminance takes the high byte, so comparing two values compares brightness. */
function packColors({ pixels, width, height }: RgbaImage): Int32Array {
  const count = width * height;
  const colors = new Int32Array(count);
  for (let index = 0, offset = 0; index < count; index++, offset += 4) {
    const red = pixels[offset];
    const green = pixels[offset + 1];
    const blue = pixels[offset + 2];
    colors[index] =
      (((red + green + green + blue) >> 2) << 16) |
      (((red - green + 256) >> 1) << 8) |
      ((blue + blue - red - green + 512) >> 2);
  }
  return colors;
}

/** Returns the negated maximum of each window of five values in a row, transposed. */
function dilateRows(
  values: Int32Array,
  width: number,
  height: number,
  sign: number,
): Int32Array {
  const output = new Int32Array(values.length);
  for (let y = 0; y < height; y++) {
    const last = (y + 1) * width - 1;
    let source = y * width;
    let a = values[source];
    let b = a;
    let c = a;
    let d = values[++source];
    for (let target = y, end = output.length; target < end; target += height) {
      const e = source < last ? values[++source] : d;
      let max = a > b ? a : b;
      max = c > max ? c : max;
      max = d > max ? d : max;
      output[target] = sign * (e > max ? e : max);
      a = b;
      b = c;
      c = d;
      d = e;
    }
  }
  return output;
}

function dilateAndNegate(
  values: Int32Array,
  { width, height }: Size,
): Int32Array {
  return dilateRows(dilateRows(values, width, height, 1), height, width, -1);
}

/** Removes dark marks under five pixels wide with a morphological closing. */
export function suppressText(image: RgbaImage): ColorPlanes {
  const colors = dilateAndNegate(
    dilateAndNegate(packColors(image), image),
    image,
  );
  const count = colors.length;
  const luminance = new Uint8Array(count);
  const redChroma = new Uint8Array(count);
  for (let index = 0; index < count; index++) {
    const color = colors[index];
    luminance[index] = color >> 16;
    redChroma[index] = color >> 8;
  }
  const { width, height } = image;
  return {
    width,
    height,
    luminance,
    redChroma,
    blueChroma: new Uint8Array(colors),
  };
}
