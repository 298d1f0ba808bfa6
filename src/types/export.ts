export type PageSize = 'A4' | 'Letter' | 'original';
export type ExportFormat = 'pdf' | 'jpg';

export interface ExportOptions {
  /** Applies to each output file; null means no limit. */
  maxBytes: number | null;
  pageSize: PageSize;
  format: ExportFormat;
  /** As typed. The engine sanitises it and appends the extension. */
  fileName: string;
  splitOutput: boolean;
  flattenForm: boolean;
}

export interface ExportFile {
  /** Relative to the data directory. */
  path: string;
  bytes: number;
  pageCount: number;
}

export interface ExportResult {
  files: ExportFile[];
  /** True when every file is within `options.maxBytes`. */
  fitted: boolean;
  /** The lowest quality of any file, from 0.30 to 0.95; null when no page is a JPEG. */
  jpegQuality: number | null;
  /** The lowest dpi of any file; null when every page is copied. */
  dpi: number | null;
  pageCount: number;
  /** Approximate bytes of each page, in page order. */
  pageBytes: number[];
  /** Pages of imported PDFs that were copied with their text. */
  copiedPageIds: string[];
  /** Pages of imported PDFs that were exported as images. */
  rasterizedPdfPageCount: number;
  options: ExportOptions;
  /** The `Project.revision` that was exported. */
  projectRevision: number;
  createdAt: string;
}
