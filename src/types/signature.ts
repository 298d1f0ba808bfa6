import type { Size } from './geometry';

export interface Signature {
  id: string;
  source: 'draw' | 'type' | 'photo';
  /** A source file, relative to the data directory. Annotations reference the same file. */
  pngPath: string;
  pixelSize: Size;
  createdAt: string;
}
