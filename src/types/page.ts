import type { Quad, Rect, Size } from './geometry';

export type Rotation = 0 | 90 | 180 | 270;
export type PageFilter = 'original' | 'bw' | 'gray';

/**
 * Anything drawn over a page. `quad` is in fractions of the unedited source,
 * so an overlay stays on its content through every geometric edit.
 */
export interface Overlay {
  id: string;
  quad: Quad;
}

export type Redaction = Overlay;

export type AnnotationContent =
  | { kind: 'signature'; pngPath: string }
  | { kind: 'text'; text: string }
  /** `text` is `isoDate` (yyyy-MM-dd) formatted with the date-fns pattern `dateFormat`. */
  | { kind: 'date'; text: string; isoDate: string; dateFormat: string }
  | { kind: 'check' };

/** `quad` starts at the top left of the annotation's own upright content. */
export type Annotation = Overlay & AnnotationContent;

/**
 * An immutable source plus its edits. Geometry applies in the order `corners`,
 * `rotation`, `straighten`, `crop`.
 */
export interface SourcePage {
  id: string;
  sourceType: 'scan' | 'photo' | 'pdf';
  /** Relative to the data directory. */
  sourcePath: string;
  /** Zero-based page of a PDF source; null for an image. */
  sourcePageIndex: number | null;
  /** Upright pixels for an image; displayed points for a PDF page. */
  sourceSize: Size;
  /** The sheet's corners in fractions of the source, for perspective correction. */
  corners: Quad | null;
  /** Clockwise degrees. */
  rotation: Rotation;
  /** Clockwise degrees about the centre of the rotated page, from -15 to 15. */
  straighten: number;
  /** Fractions of the rotated and straightened page. */
  crop: Rect;
  filter: PageFilter;
  redactions: Redaction[];
  annotations: Annotation[];
}

/** Both sides of an ID card on one page. Every edit belongs to one side. */
export interface CompositePage {
  id: string;
  sourceType: 'composite';
  front: SourcePage;
  back: SourcePage;
}

export type Page = SourcePage | CompositePage;
