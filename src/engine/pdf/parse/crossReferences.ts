import { decodeLatin1 } from '../objects';
import { listKeywordOffsets } from './keywordOffsets';

/** The leading space excludes `startxref`. */
const TABLE_START = /^\sxref\s+\d/;
const TABLE_START_BYTES = 12;
/** An entry, or without `n` or `f` the header of a subsection. */
const TABLE_LINE = /(\d+) +\d+ *([nf]?)/g;

/** Returns the text of each cross-reference table and its trailer, in file order. */
function listSections(bytes: Uint8Array): string[] {
  const offsets = listKeywordOffsets(bytes, 'xref');
  return offsets
    .map((offset, index) => bytes.subarray(offset - 1, offsets[index + 1]))
    .filter(section =>
      TABLE_START.test(decodeLatin1(section.subarray(0, TABLE_START_BYTES))),
    )
    .map(decodeLatin1);
}

/**
 * pdf-lib keeps the last definition of an object. When an incremental save
 * restores an earlier one, a copy would hold content that no reader shows.
 */
export function assertNoRestoredObject(bytes: Uint8Array): void {
  const offsetByObjectNumber = new Map<number, number>();
  for (const section of listSections(bytes)) {
    const [table, trailer = ''] = section.split('trailer');
    const isUpdate = trailer.includes('/Prev');
    let objectNumber = 0;
    for (const [, firstField, entryType] of table.matchAll(TABLE_LINE)) {
      if (entryType === 'n') {
        const offset = Number(firstField);
        if (
          isUpdate &&
          offset < (offsetByObjectNumber.get(objectNumber) ?? 0)
        ) {
          throw new Error(
            `An update restores object ${objectNumber} at offset ${offset}`,
          );
        }
        offsetByObjectNumber.set(objectNumber, offset);
      }
      objectNumber = entryType ? objectNumber + 1 : Number(firstField);
    }
  }
}
