import type { BilevelImage } from './bilevelImage';
import { BitWriter } from './BitWriter';
import {
  BLACK_RUN_CODES,
  END_OF_LINE,
  HORIZONTAL_MODE,
  PASS_MODE,
  VERTICAL_MODES,
  WHITE_RUN_CODES,
} from './group4Codes';

const MAX_VERTICAL_OFFSET = 3;
const MAKE_UP_STEP = 64;

function writeRun(
  writer: BitWriter,
  runLength: number,
  isBlack: boolean,
): void {
  const { terminating, makeUp } = isBlack ? BLACK_RUN_CODES : WHITE_RUN_CODES;
  let remainder = runLength;
  while (remainder >= MAKE_UP_STEP) {
    const stepCount = Math.min(
      Math.floor(remainder / MAKE_UP_STEP),
      makeUp.length,
    );
    writer.writeCodeWord(makeUp[stepCount - 1]);
    remainder -= stepCount * MAKE_UP_STEP;
  }
  writer.writeCodeWord(terminating[remainder]);
}

/**
 * Codes `row` against the row above it. The names are those of T.6: a0 is the
 * current column, a1 and a2 are the next transitions of `row`, and b1 and b2
 * are the next transitions of `referenceRow`, b1 being to the colour of a1.
 */
function writeRow(
  writer: BitWriter,
  row: number[],
  referenceRow: number[],
  width: number,
): void {
  let a0 = -1;
  let a1Index = 0;
  let referenceIndex = 0;
  while (a0 < width) {
    while (
      referenceIndex < referenceRow.length &&
      referenceRow[referenceIndex] <= a0
    ) {
      referenceIndex++;
    }
    // Transitions alternate in colour, so indexes of equal parity have equal colour.
    const b1Index = referenceIndex + ((referenceIndex + a1Index) % 2);
    const a1 = row[a1Index] ?? width;
    const b1 = referenceRow[b1Index] ?? width;
    const b2 = referenceRow[b1Index + 1] ?? width;

    if (b2 < a1) {
      writer.writeCodeWord(PASS_MODE);
      a0 = b2;
    } else if (Math.abs(a1 - b1) <= MAX_VERTICAL_OFFSET) {
      writer.writeCodeWord(VERTICAL_MODES[a1 - b1 + MAX_VERTICAL_OFFSET]);
      a0 = a1;
      a1Index += 1;
    } else {
      const a2 = row[a1Index + 1] ?? width;
      const isBlack = a1Index % 2 === 1;
      writer.writeCodeWord(HORIZONTAL_MODE);
      writeRun(writer, a1 - Math.max(a0, 0), isBlack);
      writeRun(writer, a2 - a1, !isBlack);
      a0 = a2;
      a1Index += 2;
    }
  }
}

/** Encodes `image` by ITU-T T.6, for a PDF's CCITTFaxDecode filter with K = -1. */
export function encodeGroup4({ width, rows }: BilevelImage): Uint8Array {
  const writer = new BitWriter();
  let referenceRow: number[] = [];
  for (const row of rows) {
    writeRow(writer, row, referenceRow, width);
    referenceRow = row;
  }
  // Two end-of-line codes end the block.
  writer.writeCodeWord(END_OF_LINE);
  writer.writeCodeWord(END_OF_LINE);
  return writer.finishBytes();
}
