import type { PickedFile } from '@/services/pickers';
import { assertFreeSpace } from '@/storage/freeSpace';
import { createSourcePath, resolveDataPath } from '@/storage/paths';
import type { SourcePage } from '@/types/page';
import type { PdfSource } from '@/types/project';
import { AppError } from '@/utils/errors';
import type { EngineContext } from '../context';
import { inspectPdf } from '../pdf/inspectPdf';
import { listKeywordOffsets } from '../pdf/parse/keywordOffsets';
import { MAX_PARSE_BYTES } from '../pdf/parse/loadParsedPdf';
import { unlockPdf, type RequestPassword } from '../pdf/unlockPdf';
import { createSourcePage } from '../project/pages';

const MAX_PDF_BYTES = 300_000_000;
/** A rasteriser searches no further for the header. */
const MAX_HEADER_OFFSET = 1024;
const MAX_PREFIX_BYTES = 65_536;

export interface ImportedPdf {
  source: PdfSource;
  /** Omits unreadable pages, so it may be shorter than `source.pageCount`. */
  pages: SourcePage[];
}

function assertPdfSize(bytes: number): void {
  if (bytes > MAX_PDF_BYTES) {
    throw new AppError(
      'file-too-large',
      `PDF size ${bytes} exceeds MAX_PDF_BYTES ${MAX_PDF_BYTES}`,
    );
  }
}

/** A web server can send text before `%PDF-`. */
async function removeBytesBeforeHeader(
  { fileSystem }: EngineContext,
  path: string,
): Promise<void> {
  const [headerOffset = 0] = listKeywordOffsets(
    await fileSystem.readFileHeader(path, MAX_PREFIX_BYTES),
    '%PDF-',
  );
  if (
    headerOffset > MAX_HEADER_OFFSET &&
    (await fileSystem.getFileSize(path)) <= MAX_PARSE_BYTES
  ) {
    const bytes = await fileSystem.readFile(path);
    await fileSystem.writeFile(path, bytes.slice(headerOffset));
  }
}

async function readStoredPdf(
  context: EngineContext,
  sourcePath: string,
  name: string,
  requestPassword: RequestPassword,
): Promise<ImportedPdf> {
  const { fileSystem, passwords } = context;
  const bytes = await fileSystem.getFileSize(
    resolveDataPath(fileSystem, sourcePath),
  );
  assertPdfSize(bytes);
  const info = await unlockPdf(context, sourcePath, requestPassword);
  const storedPdf = {
    path: sourcePath,
    bytes,
    requiresPassword: passwords.has(sourcePath),
  };
  const { pageSizes, ...properties } = await inspectPdf(
    context,
    storedPdf,
    info,
  );
  const pages = pageSizes.flatMap((sourceSize, sourcePageIndex) =>
    sourceSize
      ? createSourcePage({
          sourceType: 'pdf',
          sourcePath,
          sourcePageIndex,
          sourceSize,
        })
      : [],
  );
  if (pages.length === 0) {
    throw new AppError(
      'damaged-file',
      `None of the ${pageSizes.length} pages of ${sourcePath} is readable`,
    );
  }
  return {
    source: { ...storedPdf, ...properties, name, pageCount: pageSizes.length },
    pages,
  };
}

/** Stores `file` as a source. A refused file leaves nothing behind. */
export async function importPdf(
  context: EngineContext,
  file: PickedFile,
  requestPassword: RequestPassword,
): Promise<ImportedPdf> {
  const { fileSystem, passwords } = context;
  assertPdfSize(file.bytes ?? 0);
  await assertFreeSpace(fileSystem, file.bytes ?? 0);
  const sourcePath = createSourcePath('pdf');
  const path = resolveDataPath(fileSystem, sourcePath);
  const localPath = await file.getLocalCopy();
  try {
    await fileSystem.moveFile(localPath, path);
    await removeBytesBeforeHeader(context, path);
    return await readStoredPdf(context, sourcePath, file.name, requestPassword);
  } catch (error) {
    passwords.delete(sourcePath);
    await fileSystem.removePath(localPath);
    await fileSystem.removePath(path);
    throw error;
  }
}
