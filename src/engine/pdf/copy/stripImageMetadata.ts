import {
  decodePDFRawStream,
  mergeUint8Arrays,
  PDFDict,
  PDFName,
  PDFRawStream,
} from '@cantoo/pdf-lib';
import { decodeLatin1, getItems } from '../objects';

const FILTER = PDFName.of('Filter');
const DECODE_PARMS = PDFName.of('DecodeParms');

const MARKER_PREFIX = 0xff;
const FIRST_SEGMENT_MARKER = 0xc0;
const FIRST_RESTART_MARKER = 0xd0;
const END_OF_IMAGE = 0xd9;
const JFIF_MARKER = 0xe0;
const ADOBE_MARKER = 0xee;

const BOX_HEADER_BYTES = 8;
const METADATA_BOX_TYPES = ['uuid', 'uinf', 'xml ', 'asoc'];

function hasSegmentLength(marker: number): boolean {
  return (
    (marker >= FIRST_SEGMENT_MARKER && marker < FIRST_RESTART_MARKER) ||
    (marker > END_OF_IMAGE && marker < MARKER_PREFIX)
  );
}

/** The JFIF and Adobe segments define the colour transform; the other APPn and COM do not. */
function isMetadataMarker(marker: number): boolean {
  return marker > JFIF_MARKER && marker !== ADOBE_MARKER;
}

/** Also drops what follows the image, where phones append previews and video. */
function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let partStart = 0;
  let offset = bytes.indexOf(MARKER_PREFIX);
  while (offset !== -1 && bytes[offset + 1] !== END_OF_IMAGE) {
    const marker = bytes[offset + 1];
    let nextOffset = offset + 1;
    if (hasSegmentLength(marker)) {
      nextOffset = offset + 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
      if (isMetadataMarker(marker)) {
        parts.push(bytes.subarray(partStart, offset));
        partStart = nextOffset;
      }
    }
    offset = bytes.indexOf(MARKER_PREFIX, nextOffset);
  }
  const lastPart = bytes.subarray(
    partStart,
    offset === -1 ? bytes.length : offset + 2,
  );
  return parts.length === 0 ? lastPart : mergeUint8Arrays([...parts, lastPart]);
}

function stripJpeg2000Metadata(bytes: Uint8Array): Uint8Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const parts: Uint8Array[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= bytes.length) {
    const boxBytes = view.getUint32(offset);
    const boxType = decodeLatin1(
      bytes.subarray(offset + 4, offset + BOX_HEADER_BYTES),
    );
    // The last box may omit its length.
    const endOffset =
      boxBytes < BOX_HEADER_BYTES ? bytes.length : offset + boxBytes;
    if (!METADATA_BOX_TYPES.includes(boxType)) {
      parts.push(bytes.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  return mergeUint8Arrays(parts);
}

/** Decodes every filter but the last, such as the ASCII85 around a JPEG. */
function removeOuterFilters(stream: PDFRawStream): PDFRawStream {
  const filters = getItems(stream.dict, 'Filter');
  const outerFilters = filters.slice(0, -1);
  if (outerFilters.length === 0) {
    return stream;
  }
  const outerStream = stream.dict.context.stream(stream.contents, {
    Filter: outerFilters,
  });
  const parameters = getItems(stream.dict, 'DecodeParms')[outerFilters.length];
  const dict = stream.dict.clone();
  dict.set(FILTER, filters[outerFilters.length]);
  dict.delete(DECODE_PARMS);
  if (parameters instanceof PDFDict) {
    dict.set(DECODE_PARMS, parameters);
  }
  return PDFRawStream.of(dict, decodePDFRawStream(outerStream).decode());
}

/** Removes EXIF, XMP and comments from a JPEG or JPEG 2000 stream, without re-encoding it. */
export function stripImageMetadata(stream: PDFRawStream): PDFRawStream {
  const lastFilter = getItems(stream.dict, 'Filter').pop();
  const isJpeg = lastFilter === PDFName.of('DCTDecode');
  if (!isJpeg && lastFilter !== PDFName.of('JPXDecode')) {
    return stream;
  }
  const { dict, contents } = removeOuterFilters(stream);
  return PDFRawStream.of(
    dict,
    isJpeg ? stripJpegMetadata(contents) : stripJpeg2000Metadata(contents),
  );
}
