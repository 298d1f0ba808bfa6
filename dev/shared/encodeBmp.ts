import type { Size } from '@/types/geometry';

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
/** Both headers, padded so that the pixels are aligned to 32 bits. */
const PIXEL_OFFSET = 56;

/** Wraps opaque RGBA pixels in an uncompressed BMP, the cheapest format that Skia decodes. */
export function encodeBmp(
  rgba: Uint8Array,
  { width, height }: Size,
): Uint8Array {
  const bytes = new Uint8Array(PIXEL_OFFSET + rgba.length);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, PIXEL_OFFSET, true);
  header.setUint32(FILE_HEADER_BYTES, INFO_HEADER_BYTES, true);
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true); // Negative for top-down rows
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 32, true); // Bits per pixel

  bytes.set(rgba, PIXEL_OFFSET);
  const pixels = new Uint32Array(bytes.buffer, PIXEL_OFFSET);
  for (let index = 0; index < pixels.length; index++) {
    // BMP stores blue first.
    const pixel = pixels[index];
    pixels[index] =
      (pixel & 0xff00ff00) | ((pixel & 0xff) << 16) | ((pixel >> 16) & 0xff);
  }
  return bytes;
}
