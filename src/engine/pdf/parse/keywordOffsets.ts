import { decodeLatin1 } from '../objects';

/** Finds ASCII `keyword` in a whole file. `indexOf` skips most bytes in native code. */
export function listKeywordOffsets(
  bytes: Uint8Array,
  keyword: string,
): number[] {
  const firstByte = keyword.charCodeAt(0);
  const secondByte = keyword.charCodeAt(1);
  const offsets: number[] = [];
  let offset = bytes.indexOf(firstByte);
  while (offset !== -1) {
    if (
      bytes[offset + 1] === secondByte &&
      decodeLatin1(bytes.subarray(offset, offset + keyword.length)) === keyword
    ) {
      offsets.push(offset);
    }
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offsets;
}
