import { copyStringIntoBuffer, PDFStream, type PDFDict } from '@cantoo/pdf-lib';

/**
 * A stream that leaves a gap of `byteCount` bytes in the saved file, for the
 * caller to fill. The images of a PDF are thus never in memory twice, and skip
 * pdf-lib's byte-by-byte copy, which is slow without a JIT.
 */
export class ReservedStream extends PDFStream {
  /** Where the gap starts in the file that was saved last. */
  contentOffset = 0;

  constructor(
    dict: PDFDict,
    private readonly byteCount: number,
  ) {
    super(dict);
  }

  override getContentsSize(): number {
    return this.byteCount;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset;
    offset += this.dict.copyBytesInto(buffer, offset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    this.contentOffset = offset;
    offset += this.byteCount;
    offset += copyStringIntoBuffer('\nendstream', buffer, offset);
    return offset - startOffset;
  }
}
