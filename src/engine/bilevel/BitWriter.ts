import type { CodeWord } from './group4Codes';

/** Packs code words into bytes, most significant bit first. */
export class BitWriter {
  private readonly bytes: number[] = [];
  private pendingBits = 0;
  private pendingBitCount = 0;

  writeCodeWord({ value, bitCount }: CodeWord): void {
    this.pendingBits = (this.pendingBits << bitCount) | value;
    this.pendingBitCount += bitCount;
    while (this.pendingBitCount >= 8) {
      this.pendingBitCount -= 8;
      this.bytes.push(this.pendingBits >> this.pendingBitCount);
      this.pendingBits &= (1 << this.pendingBitCount) - 1;
    }
  }

  /** Pads the last byte with zeros. */
  finishBytes(): Uint8Array {
    this.writeCodeWord({ value: 0, bitCount: 7 });
    return new Uint8Array(this.bytes);
  }
}
