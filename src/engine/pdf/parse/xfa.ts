import { PDFBool, typedArrayFor } from '@cantoo/pdf-lib';
import { getEntry, getItems, getStreams, readStreamText } from '../objects';
import type { ParsedPdf } from './loadParsedPdf';

const STATIC_RENDERING = /<dynamicRender\s*>\s*forbidden/;
const FIELD_ELEMENT = /<field\s[^>]*?\bname="([^"]+)"([^]*?)(?=<\/?field\b)/g;
const SPOKEN_LABEL = /<(?:speak|toolTip)\b[^>]*>([^<]+)/;
const XML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
};

function readXfaXml({ acroForm }: ParsedPdf): string {
  return getStreams(acroForm, 'XFA').map(readStreamText).join('');
}

function decodeXmlText(latin1Text: string): string {
  return new TextDecoder()
    .decode(typedArrayFor(latin1Text))
    .replace(/&#?\w+;/g, entity => XML_ENTITIES[entity] ?? ' ');
}

/** A dynamic XFA form is laid out by Adobe Reader. Its only PDF page says "Please wait". */
export function isDynamicXfa(pdf: ParsedPdf): boolean {
  if (getStreams(pdf.acroForm, 'XFA').length === 0) {
    return false;
  }
  return (
    getEntry(pdf.catalog, 'NeedsRendering') === PDFBool.True ||
    (pdf.pages.length === 1 &&
      getItems(pdf.acroForm, 'Fields').length === 0 &&
      !STATIC_RENDERING.test(readXfaXml(pdf)))
  );
}

/**
 * Returns the screen reader labels of a static XFA form by partial field name,
 * such as `f1_02[0]`. Its PDF fields often have no label of their own.
 */
export function readXfaLabels(pdf: ParsedPdf): Map<string, string> {
  const labels = new Map<string, string>();
  const countByName = new Map<string, number>();
  for (const [, name, body] of readXfaXml(pdf).matchAll(FIELD_ELEMENT)) {
    const index = countByName.get(name) ?? 0;
    countByName.set(name, index + 1);
    labels.set(
      `${name}[${index}]`,
      decodeXmlText(body.match(SPOKEN_LABEL)?.[1] ?? ''),
    );
  }
  return labels;
}
