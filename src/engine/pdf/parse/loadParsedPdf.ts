import { PDFDocument, type PDFDict } from '@cantoo/pdf-lib';
import { resolveDataPath } from '@/storage/paths';
import type { PdfSource } from '@/types/project';
import { AppError } from '@/utils/errors';
import { sumValues } from '@/utils/sumValues';
import type { EngineContext } from '../../context';
import type { Widget } from '../form/formField';
import { parseWidgets } from '../form/parseWidgets';
import { decodeLatin1, getDict } from '../objects';
import { assertNoRestoredObject } from './crossReferences';
import { inlineStreamLengths } from './inlineStreamLengths';
import { parsePages, type ParsedPage } from './parsePages';
import { repairDecryptedStrings } from './repairDecryptedStrings';

export const MAX_PARSE_BYTES = 25_000_000;
export const OBJECTS_PER_TICK = 1500;

/** Shared between callers, so nothing may modify it. */
export interface ParsedPdf {
  catalog: PDFDict;
  acroForm: PDFDict | undefined;
  pages: ParsedPage[];
  /** The visible widgets of form fields, by annotation dictionary. */
  widgets: Map<PDFDict, Widget>;
}

export type StoredPdf = Pick<PdfSource, 'path' | 'bytes' | 'requiresPassword'>;

interface CacheEntry {
  source: StoredPdf;
  pdf: ParsedPdf;
}

/** Oldest first. Sources never change, so an entry cannot become stale. */
const cacheByContext = new WeakMap<EngineContext, CacheEntry[]>();

async function loadDocument(
  bytes: Uint8Array,
  password: string,
): Promise<PDFDocument> {
  const options = { updateMetadata: false, parseSpeed: OBJECTS_PER_TICK };
  try {
    return await PDFDocument.load(bytes, { ...options, password });
  } catch (error) {
    // Below encryption revision 6, pdf-lib takes each character as one byte.
    const utf8Password = decodeLatin1(new TextEncoder().encode(password));
    if (utf8Password === password) {
      throw error;
    }
    return PDFDocument.load(bytes, { ...options, password: utf8Password });
  }
}

async function parsePdf(
  bytes: Uint8Array,
  password: string,
): Promise<ParsedPdf> {
  assertNoRestoredObject(bytes);
  const { catalog, context } = await loadDocument(
    inlineStreamLengths(bytes),
    password,
  );
  if (context.isDecrypted) {
    await repairDecryptedStrings(context);
  }
  const pages = parsePages(catalog);
  return {
    catalog,
    acroForm: getDict(catalog, 'AcroForm'),
    pages,
    widgets: parseWidgets(pages),
  };
}

/** Parses `source`, or reuses a recent parse. The cache holds files of `MAX_PARSE_BYTES` in total. */
export async function loadParsedPdf(
  context: EngineContext,
  source: StoredPdf,
): Promise<ParsedPdf> {
  const { fileSystem, passwords } = context;
  if (source.requiresPassword && !passwords.has(source.path)) {
    throw new AppError(
      'password-required',
      `context.passwords has no entry for ${source.path}`,
    );
  }
  const cache = cacheByContext.get(context) ?? [];
  cacheByContext.set(context, cache);
  const cachedEntry = cache.find(entry => entry.source.path === source.path);
  if (cachedEntry) {
    return cachedEntry.pdf;
  }
  const pdf = await parsePdf(
    await fileSystem.readFile(resolveDataPath(fileSystem, source.path)),
    passwords.get(source.path) ?? '',
  );
  cache.push({ source, pdf });
  while (sumValues(cache.map(entry => entry.source.bytes)) > MAX_PARSE_BYTES) {
    cache.shift();
  }
  return pdf;
}
