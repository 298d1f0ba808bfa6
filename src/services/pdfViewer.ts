import type { ComponentType } from 'react';

export interface PdfViewerProps {
  path: string;
  onLoad: () => void;
  onError: (error: unknown) => void;
}

/** A scrolling, zoomable view of a PDF that fills its parent. */
export type PdfViewer = ComponentType<PdfViewerProps>;
