/** The start-of-image marker, then a JFIF segment up to its version. */
const JFIF_PREFIX = '\xff\xd8\xff\xe0\x00\x10JFIF\x00';
const UNIT_OFFSET = 13;
const X_DENSITY_OFFSET = 14;
const Y_DENSITY_OFFSET = 16;
const DOTS_PER_INCH_UNIT = 1;

/** Writes `dpi` into the JFIF header of `jpeg`, in place. */
export function setJpegDensity(jpeg: Uint8Array, dpi: number): void {
  const prefix = String.fromCharCode(...jpeg.subarray(0, JFIF_PREFIX.length));
  if (prefix !== JFIF_PREFIX) {
    throw new Error(`jpeg of ${jpeg.length} bytes has no JFIF header`);
  }
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  view.setUint8(UNIT_OFFSET, DOTS_PER_INCH_UNIT);
  view.setUint16(X_DENSITY_OFFSET, dpi);
  view.setUint16(Y_DENSITY_OFFSET, dpi);
}
