import { decodeBitmap } from './bitmap';

/** Returns the opaque fraction of a PNG, its mean ink colour, and whether ink reaches all four sides. */
export async function measureInk(png: Uint8Array) {
  const { width, height, data } = await decodeBitmap(png);
  const colorSums = [0, 0, 0];
  const columns = new Set<number>();
  const rows = new Set<number>();
  let alphaSum = 0;
  for (let index = 0; index < width * height; index++) {
    const alpha = data[4 * index + 3] / 255;
    if (alpha > 0) {
      alphaSum += alpha;
      columns.add(index % width);
      rows.add(Math.floor(index / width));
      for (const channel of colorSums.keys()) {
        colorSums[channel] += alpha * data[4 * index + channel];
      }
    }
  }
  return {
    coverage: alphaSum / (width * height),
    color: colorSums.map(sum => Math.round(sum / alphaSum)),
    isTrimmed:
      columns.has(0) &&
      columns.has(width - 1) &&
      rows.has(0) &&
      rows.has(height - 1),
  };
}
