import {
  PDFArray,
  PDFDict,
  PDFStream,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { sumValues } from '@/utils/sumValues';

function listChildren(object: PDFObject | undefined): PDFObject[] {
  if (object instanceof PDFStream) {
    return object.dict.values();
  }
  if (object instanceof PDFDict) {
    return object.values();
  }
  return object instanceof PDFArray ? object.asArray() : [];
}

function listPageStreams({ node, doc }: PDFPage): PDFStream[] {
  const objects = new Set<PDFObject | undefined>([
    node.Contents(),
    node.Resources(),
  ]);
  // forEach also visits the entries that are added while it runs.
  objects.forEach(object => {
    for (const child of listChildren(object)) {
      objects.add(doc.context.lookup(child));
    }
  });
  return [...objects].filter(object => object instanceof PDFStream);
}

/** Returns approximate bytes by page id. Pages share the size of a common font or image equally. */
export function computeCopiedPageBytes(
  pdfPages: Map<string, PDFPage>,
): Map<string, number> {
  const entries = [...pdfPages].map(([pageId, pdfPage]) => ({
    pageId,
    streams: listPageStreams(pdfPage),
  }));
  const useCounts = new Map<PDFStream, number>();
  for (const stream of entries.flatMap(({ streams }) => streams)) {
    useCounts.set(stream, (useCounts.get(stream) ?? 0) + 1);
  }
  return new Map(
    entries.map(({ pageId, streams }) => {
      const shares = streams.map(
        stream => stream.sizeInBytes() / (useCounts.get(stream) ?? 1),
      );
      return [pageId, Math.round(sumValues(shares))];
    }),
  );
}
