import { countJpegHeaderBytes } from '../export/jpegHeader';

const MARKER_PREFIX = 0xff;
const COMMENT_MARKER = 0xfffe;
const SPACE_CHARACTER = 0x20;

const MARKER_BYTES = 2;
/** A marker and a 16-bit length, which counts itself but not the marker. */
const MIN_SEGMENT_BYTES = MARKER_BYTES + 2;
const MAX_SEGMENT_BYTES = MARKER_BYTES + 0xffff;

/** Divides `byteCount` evenly, so that no segment is shorter than its header. */
function createCommentSegments(byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount).fill(SPACE_CHARACTER);
  const view = new DataView(bytes.buffer);
  const segmentCount = Math.ceil(byteCount / MAX_SEGMENT_BYTES);
  for (let index = 0; index < segmentCount; index++) {
    const start = Math.floor((index * byteCount) / segmentCount);
    const end = Math.floor(((index + 1) * byteCount) / segmentCount);
    view.setUint16(start, COMMENT_MARKER);
    view.setUint16(start + MARKER_BYTES, end - start - MARKER_BYTES);
  }
  return bytes;
}

/** Lengthens `jpeg` to `minBytes`, but never beyond `maxBytes`. Its pixels do not change. */
export function padJpeg(
  jpeg: Uint8Array,
  minBytes: number | null,
  maxBytes: number | null,
): Uint8Array {
  const availableBytes = (maxBytes ?? Infinity) - jpeg.length;
  const missingBytes = Math.min((minBytes ?? 0) - jpeg.length, availableBytes);
  if (missingBytes <= 0) {
    return jpeg;
  }
  // Where not even an empty comment fits, JPEG allows 0xFF fill bytes before a marker.
  const padding =
    availableBytes < MIN_SEGMENT_BYTES
      ? new Uint8Array(missingBytes).fill(MARKER_PREFIX)
      : createCommentSegments(Math.max(missingBytes, MIN_SEGMENT_BYTES));
  // After the header, so that a portal finds the dimensions in the file's first bytes.
  const offset = countJpegHeaderBytes(jpeg);
  const paddedJpeg = new Uint8Array(jpeg.length + padding.length);
  paddedJpeg.set(jpeg.subarray(0, offset));
  paddedJpeg.set(padding, offset);
  paddedJpeg.set(jpeg.subarray(offset), offset + padding.length);
  return paddedJpeg;
}
