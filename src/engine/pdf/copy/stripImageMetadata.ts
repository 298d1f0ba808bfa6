import {
  decodePDFRawStream,
  mergeUint8Arrays,
  PDFName,
  PDFRawStream,
} from '@cantoo/pdf-lib';
import { decodeLatin1, getItems } from '../objects';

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

/** Removes EXIF, XMP and comments from a JPEG or JPEG 2000 stream, without re-encoding it. */
export function stripImageMetadata(stream: PDFRawStream): PDFRawStream {
  const outerFilters = getItems(stream.dict, 'Filter');
  const imageFilter = outerFilters.pop();
  const isJpeg = imageFilter === PDFName.of('DCTDecode');
  if (!isJpeg && imageFilter !== PDFName.of('JPXDecode')) {
    return stream;
  }
  // Some writers wrap the image in ASCII85 or Flate.
  const { context } = stream.dict;
  const isWrapped = outerFilters.length > 0;
  const image = isWrapped
    ? decodePDFRawStream(
        context.stream(stream.contents, { Filter: outerFilters }),
      ).decode()
    : stream.contents;
  const stripped = isJpeg
    ? stripJpegMetadata(image)
    : stripJpeg2000Metadata(image);
  if (stripped.length === image.length) {
    return stream;
  }
  if (!isWrapped) {
    return PDFRawStream.of(stream.dict, stripped);
  }
  const imageParameters = getItems(stream.dict, 'DecodeParms')[
    outerFilters.length
  ];
  const dict = stream.dict.clone();
  dict.set(PDFName.of('Filter'), context.obj(['FlateDecode', imageFilter]));
  dict.set(PDFName.of('DecodeParms'), context.obj([null, imageParameters]));
  return PDFRawStream.of(dict, context.flateStream(stripped).contents);
}
