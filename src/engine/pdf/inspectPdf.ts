import { PDFArray, PDFDict, PDFName } from '@cantoo/pdf-lib';
import type { PdfInfo } from '@/services/pdfRasterizer';
import { resolveDataPath } from '@/storage/paths';
import type { Size } from '@/types/geometry';
import type { PdfSource } from '@/types/project';
import { AppError } from '@/utils/errors';
import type { EngineContext } from '../context';
import {
  assertCopyable,
  assertSamePages,
  assertSeparateContent,
} from './copy/copyChecks';
import { decodeLatin1, getDict, getEntry, getName, listItems } from './objects';
import {
  loadParsedPdf,
  MAX_PARSE_BYTES,
  type ParsedPdf,
  type StoredPdf,
} from './parse/loadParsedPdf';
import type { ParsedPage } from './parse/parsePages';
import { isDynamicXfa } from './parse/xfa';

type PdfInspection = PdfInfo &
  Pick<PdfSource, 'isParseable' | 'isSigned' | 'formPageIndexes'>;

/** Decryption takes about 2 seconds per megabyte in Hermes. */
const MAX_ENCRYPTED_PARSE_BYTES = 5_000_000;
/** A file's trailer and its latest signature are near one of its ends. */
const FILE_END_BYTES = 256_000;
const ENCRYPT_ENTRY = /\/Encrypt\s*(?:\d+\s+\d+\s+R|<<)/;
const SIGNATURE_ENTRY = /\/ByteRange\s*\[/;

async function readFileEnds(
  { fileSystem }: EngineContext,
  source: StoredPdf,
): Promise<string> {
  const path = resolveDataPath(fileSystem, source.path);
  return (
    decodeLatin1(await fileSystem.readFileHeader(path, FILE_END_BYTES)) +
    decodeLatin1(await fileSystem.readFileTail(path, FILE_END_BYTES))
  );
}

async function isWithinParseLimit(
  context: EngineContext,
  source: StoredPdf,
): Promise<boolean> {
  if (source.bytes <= MAX_ENCRYPTED_PARSE_BYTES) {
    return true;
  }
  return (
    source.bytes <= MAX_PARSE_BYTES &&
    !source.requiresPassword &&
    !ENCRYPT_ENTRY.test(await readFileEnds(context, source))
  );
}

function hasSignedField({ catalog }: ParsedPdf): boolean {
  return catalog.context
    .enumerateIndirectObjects()
    .some(
      ([, object]) =>
        object instanceof PDFDict &&
        getName(object, 'FT') === 'Sig' &&
        getDict(object, 'V'),
    );
}

/** A rasteriser shows such a page as blank instead of failing. */
function isContentMissing({ dict }: ParsedPage): boolean {
  const contents = getEntry(dict, 'Contents');
  const hasReference =
    contents instanceof PDFArray
      ? contents.size() > 0
      : dict.has(PDFName.Contents);
  return hasReference && listItems(contents).length === 0;
}

async function inspectParsedPdf(
  context: EngineContext,
  source: StoredPdf,
  info: PdfInfo,
): Promise<PdfInspection> {
  const pdf = await loadParsedPdf(context, source);
  if (isDynamicXfa(pdf)) {
    throw new AppError('xfa-form', `${source.path} is a dynamic XFA form`);
  }
  assertSamePages(pdf, info);
  assertSeparateContent(pdf);
  const pageSizes = info.pageSizes.map((size, pageIndex): Size | null => {
    const page = pdf.pages[pageIndex];
    return size && !isContentMissing(page) ? page.size : null;
  });
  await assertCopyable(
    context,
    source,
    pdf.pages.filter((_page, pageIndex) => pageSizes[pageIndex]),
  );
  const formPageIndexes = [...pdf.widgets.values()]
    .filter(widget => widget.field.isFillable)
    .map(widget => widget.pageIndex);
  return {
    pageSizes,
    isParseable: true,
    isSigned: hasSignedField(pdf),
    formPageIndexes: [...new Set(formPageIndexes)],
  };
}

/** Refines the rasteriser's `info` about a stored PDF. Rejects with `xfa-form`. */
export async function inspectPdf(
  context: EngineContext,
  source: StoredPdf,
  info: PdfInfo,
): Promise<PdfInspection> {
  if (await isWithinParseLimit(context, source)) {
    try {
      return await inspectParsedPdf(context, source, info);
    } catch (error) {
      // Any other error is a parse failure, and the rasteriser still reads the file.
      if (error instanceof AppError) {
        throw error;
      }
    }
  }
  return {
    ...info,
    isParseable: false,
    isSigned: SIGNATURE_ENTRY.test(await readFileEnds(context, source)),
    formPageIndexes: [],
  };
}
