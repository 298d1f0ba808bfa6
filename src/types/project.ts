import type { ExportOptions, ExportResult } from './export';
import type { Quad } from './geometry';
import type { Page } from './page';

/** What the import learned about a PDF that pages reference by `path`. */
export interface PdfSource {
  /** Relative to the data directory. */
  path: string;
  name: string;
  bytes: number;
  pageCount: number;
  requiresPassword: boolean;
  /** False above the parse limit or when pdf-lib cannot read it: pages are then rasterised. */
  isParseable: boolean;
  isSigned: boolean;
  /** Zero-based pages that have fillable fields. */
  formPageIndexes: number[];
}

export interface FormValue {
  sourcePath: string;
  fieldName: string;
  value: string | boolean;
}

export interface Project {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  /** Increases with every change to `pages` or `formValues`. */
  revision: number;
  pages: Page[];
  pdfSources: PdfSource[];
  formValues: FormValue[];
  /** Edge detection results by page id; null when none was found or the offer was dismissed. */
  suggestedCorners: Record<string, Quad | null>;
  presetId: string | null;
  /** Export fields that the applicant edited. They override the preset. */
  exportOverrides: Partial<ExportOptions>;
  lastExport: ExportResult | null;
}

/** The part of a project that affects how its PDF pages look. */
export type PdfState = Pick<Project, 'pdfSources' | 'formValues'>;
