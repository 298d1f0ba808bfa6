import { mergeUint8Arrays, typedArrayFor } from '@cantoo/pdf-lib';
import { decodeLatin1 } from '../objects';
import { listKeywordOffsets } from './keywordOffsets';

const INDIRECT_LENGTH = /^\/Length\s+(\d+)\s+\d+\s+R/;
const INTEGER_OBJECT = /(\d+)\s+\d+\s+obj\s*(\d+)\s*$/;
/** Either pattern matches within this many bytes. */
const MAX_MATCH_BYTES = 48;

/** Returns the value of each integer object by its object number. */
function readIntegerObjects(bytes: Uint8Array): Map<string, string> {
  const integers = new Map<string, string>();
  for (const offset of listKeywordOffsets(bytes, 'endobj')) {
    const match = INTEGER_OBJECT.exec(
      decodeLatin1(
        bytes.subarray(Math.max(0, offset - MAX_MATCH_BYTES), offset),
      ),
    );
    if (match) {
      integers.set(match[1], match[2]);
    }
  }
  return integers;
}

/**
 * Replaces each `/Length 5 0 R` with its value. pdf-lib does not resolve the
 * reference: it searches the stream for its end, which takes over a second per
 * megabyte without a JIT and fails on text that contains the word "stream".
 * It ignores cross-reference offsets, so objects may move.
 */
export function inlineStreamLengths(bytes: Uint8Array): Uint8Array {
  const references = listKeywordOffsets(bytes, '/Length').flatMap(offset => {
    const match = INDIRECT_LENGTH.exec(
      decodeLatin1(bytes.subarray(offset, offset + MAX_MATCH_BYTES)),
    );
    return match
      ? { offset, endOffset: offset + match[0].length, objectNumber: match[1] }
      : [];
  });
  if (references.length === 0) {
    return bytes;
  }
  const integers = readIntegerObjects(bytes);
  const parts: Uint8Array[] = [];
  let partStart = 0;
  for (const { offset, endOffset, objectNumber } of references) {
    const length = integers.get(objectNumber);
    if (length) {
      parts.push(
        bytes.subarray(partStart, offset),
        typedArrayFor(`/Length ${length}`),
      );
      partStart = endOffset;
    }
  }
  return mergeUint8Arrays([...parts, bytes.subarray(partStart)]);
}
