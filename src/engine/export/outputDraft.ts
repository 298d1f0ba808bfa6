import { PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import isEqual from 'fast-deep-equal';
import type { ExportOptions } from '@/types/export';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';
import type { EngineContext } from '../context';
import type { FitSettings } from '../fit/fitSettings';
import type { PdfContent, PdfDraft } from '../fit/pdfEngine';
import { copyPdfPages } from '../pdf/copyPdfPages';
import { OBJECTS_PER_TICK } from '../pdf/parse/loadParsedPdf';
import { computePageLayout } from '../render/pageLayout';
import { yieldToEventLoop } from '../scheduling';
import { computeCopiedPageBytes } from './copiedPageBytes';
import { addImagePage, createImageStream, type StoredImage } from './imagePage';

/** Shorter in every field than a real image, so `overheadBytes` is a lower bound. */
const EMPTY_IMAGE: StoredImage = {
  path: '',
  byteCount: 0,
  pixelSize: { width: 0, height: 0 },
  encoding: 'jpeg',
};

export interface DraftEnvironment {
  context: EngineContext;
  pdfState: PdfState;
  options: ExportOptions;
  signal?: AbortSignal;
  storeImage(page: Page, settings: FitSettings): Promise<StoredImage>;
}

export interface OutputDraft extends PdfDraft {
  assembleFile(settings: FitSettings): Promise<Uint8Array>;
  /** Returns approximate bytes by page id. */
  getCopiedPageBytes(): Map<string, number>;
}

/** A saved file with a gap for each of `images`. */
interface FileTemplate {
  bytes: Uint8Array;
  images: StoredImage[];
  imageOffsets: number[];
}

async function saveTemplate(
  document: PDFDocument,
  imageRefs: PDFRef[],
  images: StoredImage[],
): Promise<FileTemplate> {
  const streams = images.map((image, index) => {
    const stream = createImageStream(document, image);
    document.context.assign(imageRefs[index], stream);
    return stream;
  });
  const bytes = await document.save({
    objectsPerTick: OBJECTS_PER_TICK,
    updateFieldAppearances: false,
  });
  const imageOffsets = streams.map(stream => stream.contentOffset);
  return { bytes, images, imageOffsets };
}

/** Builds a new document whose only metadata is `content.title`. */
export async function createOutputDraft(
  { context, pdfState, options, signal, storeImage }: DraftEnvironment,
  content: PdfContent,
): Promise<OutputDraft> {
  await yieldToEventLoop(signal);
  const { pageSize, flattenForm } = options;
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(content.title);
  const pdfPages = await copyPdfPages(
    context,
    pdfState,
    document,
    content.copiedPages,
    { pageSize, flattenForm, signal },
  );

  const imagePages: Page[] = [];
  const imageRefs: PDFRef[] = [];
  for (const page of content.pages) {
    const pdfPage = pdfPages.get(page.id);
    if (pdfPage) {
      document.addPage(pdfPage);
    } else {
      const { sizePt } = computePageLayout(page, pageSize);
      imagePages.push(page);
      imageRefs.push(addImagePage(document, sizePt));
    }
  }

  const emptyImages = imagePages.map(() => EMPTY_IMAGE);
  let template = await saveTemplate(document, imageRefs, emptyImages);

  async function getTemplate(settings: FitSettings): Promise<FileTemplate> {
    const images: StoredImage[] = [];
    for (const page of imagePages) {
      images.push(await storeImage(page, settings));
    }
    if (!isEqual(images, template.images)) {
      template = await saveTemplate(document, imageRefs, images);
    }
    return template;
  }

  return {
    content,
    imagePages,
    overheadBytes: template.bytes.length,
    measureFile: async settings => (await getTemplate(settings)).bytes.length,
    async assembleFile(settings) {
      const { bytes, images, imageOffsets } = await getTemplate(settings);
      for (const [index, { path }] of images.entries()) {
        bytes.set(await context.fileSystem.readFile(path), imageOffsets[index]);
      }
      return bytes;
    },
    getCopiedPageBytes: () => computeCopiedPageBytes(pdfPages),
  };
}
