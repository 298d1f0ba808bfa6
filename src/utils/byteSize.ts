export type SizeUnit = 'KB' | 'MB';

export interface UnitSize {
  value: number;
  unit: SizeUnit;
}

export const BYTES_PER_KILOBYTE = 1000;
/** A preset may define a megabyte as 1,048,576 bytes instead. */
export const DEFAULT_BYTES_PER_MEGABYTE = 1_000_000;
