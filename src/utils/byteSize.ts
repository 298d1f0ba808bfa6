export const SIZE_UNITS = ['KB', 'MB'] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

export interface SizeLimits {
  maxBytes: number | null;
  minBytes?: number | null;
  bytesPerMegabyte?: number;
  /** Defaults to the unit that suits `maxBytes`. */
  unit?: SizeUnit;
}

export type SizeStatus = 'fits' | 'no-limit' | 'too-large' | 'too-small';

const BYTES_PER_KILOBYTE = 1000;
/** A preset may define a megabyte as 1,048,576 bytes instead. */
export const DEFAULT_BYTES_PER_MEGABYTE = 1_000_000;
/** Enough to tell any two byte counts apart in megabytes. */
export const MAX_FRACTION_DIGITS = 7;

export function getUnitBytes(
  unit: SizeUnit,
  bytesPerMegabyte = DEFAULT_BYTES_PER_MEGABYTE,
): number {
  return unit === 'MB' ? bytesPerMegabyte : BYTES_PER_KILOBYTE;
}

export function convertToBytes(value: number, unitBytes: number): number {
  // toFixed removes the binary error of a product such as 4.1 * 1e6.
  return Math.floor(Number((value * unitBytes).toFixed(4)));
}

export function getSizeStatus(
  bytes: number,
  { maxBytes, minBytes }: SizeLimits,
): SizeStatus {
  if (bytes > (maxBytes ?? Infinity)) {
    return 'too-large';
  }
  if (bytes < (minBytes ?? 0)) {
    return 'too-small';
  }
  return maxBytes === null ? 'no-limit' : 'fits';
}

export function isFailingStatus(status: SizeStatus): boolean {
  return status === 'too-large' || status === 'too-small';
}

function divideBytes(
  bytes: number,
  unitBytes: number,
  digitCount: number,
  roundValue = Math.ceil,
): number {
  return roundValue((bytes * 10 ** digitCount) / unitBytes) / 10 ** digitCount;
}

/** Returns the fewest fraction digits with which `bytes` converts back exactly. */
function countExactDigits(bytes: number, unitBytes: number): number {
  for (let digitCount = 0; digitCount < MAX_FRACTION_DIGITS; digitCount++) {
    const value = divideBytes(bytes, unitBytes, digitCount);
    if (convertToBytes(value, unitBytes) === bytes) {
      return digitCount;
    }
  }
  return MAX_FRACTION_DIGITS;
}

/** A limit reads as it was probably written: 300 KB, 1024 KB or 1.5 MB. */
function chooseUnit(bytes: number, limits: SizeLimits): SizeUnit {
  const { maxBytes, bytesPerMegabyte = DEFAULT_BYTES_PER_MEGABYTE } = limits;
  if (maxBytes === null) {
    return bytes < bytesPerMegabyte ? 'KB' : 'MB';
  }
  const isWholeKilobytes = maxBytes % BYTES_PER_KILOBYTE === 0;
  if (isWholeKilobytes && maxBytes < bytesPerMegabyte) {
    return 'KB';
  }
  return countExactDigits(maxBytes, bytesPerMegabyte) > 2 ? 'KB' : 'MB';
}

/**
 * Rounds `bytes` for display. `maxBytes` itself is exact, and every other size
 * stays on its own side of `maxBytes` and `minBytes`.
 */
export function roundSize(
  bytes: number,
  limits: SizeLimits,
): { value: number; unit: SizeUnit } {
  // Every minimum is a few kilobytes, whatever the unit of the maximum.
  const unit =
    bytes <= (limits.minBytes ?? 0)
      ? 'KB'
      : (limits.unit ?? chooseUnit(bytes, limits));
  const unitBytes = getUnitBytes(unit, limits.bytesPerMegabyte);
  if (bytes === limits.maxBytes) {
    const exactDigitCount = countExactDigits(bytes, unitBytes);
    return { unit, value: divideBytes(bytes, unitBytes, exactDigitCount) };
  }
  const megabyteDigitCount = bytes < unitBytes ? 3 : 2;
  const digitCount = unit === 'MB' ? megabyteDigitCount : 0;
  const ceiling = divideBytes(bytes, unitBytes, digitCount);
  const floor = divideBytes(bytes, unitBytes, digitCount, Math.floor);
  const maxBytes = limits.maxBytes ?? Infinity;
  const isCeilingMisleading =
    getSizeStatus(bytes, limits) === 'too-small' ||
    (bytes < maxBytes && convertToBytes(ceiling, unitBytes) >= maxBytes);
  return { unit, value: isCeilingMisleading ? floor : ceiling };
}
