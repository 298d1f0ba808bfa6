import type { Size } from '@/types/geometry';

export interface RgbaImage extends Size {
  /** Four bytes per pixel, row by row. */
  pixels: Uint8Array;
}
