import type { Size } from '@/types/geometry';

export interface ImageConversion {
  inputPath: string;
  outputPath: string;
  /** Larger images are scaled down to this many pixels on the longer side. */
  maxDimension: number;
  /** Only `png` keeps transparency. */
  format: 'jpeg' | 'png';
}

/** The platform's image decoder, which reads HEIC and can decode at a reduced size. */
export interface ImageConverter {
  /**
   * Writes an upright copy without metadata and returns its pixel size.
   * Rejects with `damaged-file` when the input cannot be decoded.
   */
  convertImage(conversion: ImageConversion): Promise<Size>;
}
