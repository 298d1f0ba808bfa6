const FIRST_SEGMENT_OFFSET = 2;
const MARKER_BYTES = 2;
const START_OF_SCAN = 0xffda;

// Skia's encoder always writes the JFIF segment first.
const JFIF_UNITS_OFFSET = 13;
const JFIF_UNITS_DPI = 1;

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Counts the bytes before the pixel data, which do not grow with the image. */
export function countJpegHeaderBytes(jpeg: Uint8Array): number {
  const view = createDataView(jpeg);
  let offset = FIRST_SEGMENT_OFFSET;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    offset += MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
  }
  return offset;
}

/** Records `dpi`, in place, in a JPEG that Skia encoded. */
export function setJpegDensity(jpeg: Uint8Array, dpi: number): void {
  const view = createDataView(jpeg);
  view.setUint8(JFIF_UNITS_OFFSET, JFIF_UNITS_DPI);
  view.setUint16(JFIF_UNITS_OFFSET + 1, dpi);
  view.setUint16(JFIF_UNITS_OFFSET + 3, dpi);
}
