import type { Page, SourcePage } from '@/types/page';
import type { FitSettings } from './fitSettings';

/** Positive values by JPEG quality. */
export type QualityCurve = Map<number, number>;

export interface PdfContent {
  title: string;
  /** In output order. */
  pages: Page[];
  /** The members of `pages` that are copied from their PDF, text intact. */
  copiedPages: SourcePage[];
}

/** A PDF that is complete except for the images of `imagePages`. */
export interface PdfDraft {
  content: PdfContent;
  imagePages: Page[];
  /** The file size with empty images. Real lengths and offsets add a few digits to it. */
  overheadBytes: number;
  /** Returns the exact file size. */
  measureFile(settings: FitSettings): Promise<number>;
}

/**
 * The sizes that the search needs. Results are cached, so repeating a call is
 * free. One page is decoded at a time: a call for another page costs a decode,
 * unless that page was prepared at the same dpi.
 */
export interface PdfEngine<Draft extends PdfDraft = PdfDraft> {
  /** Returns the approximate bytes of the page's image at a few qualities, from a small sample. */
  estimatePage(page: Page, dpi: number): Promise<QualityCurve>;
  /** Where storage allows, keeps the page rendered at `dpi`, so that measuring it there costs no decode. */
  preparePage(page: Page, dpi: number): Promise<void>;
  /** Encodes the whole page and returns the exact bytes of its image. */
  measurePage(page: Page, settings: FitSettings): Promise<number>;
  createDraft(content: PdfContent): Promise<Draft>;
}
