import type { PickedFile } from '@/services/pickers';
import { createSourcePath, resolveDataPath } from '@/storage/paths';
import type { SourcePage } from '@/types/page';
import type { PdfSource } from '@/types/project';
import type { EngineContext } from '../context';
import { unlockPdf, type RequestPassword } from '../pdf/unlockPdf';
import { createSourcePage } from '../project/pages';

export interface ImportedPdf {
  source: PdfSource;
  /** Omits unreadable pages, so it may be shorter than `source.pageCount`. */
  pages: SourcePage[];
}

export async function importPdf(
  context: EngineContext,
  file: PickedFile,
  requestPassword: RequestPassword,
): Promise<ImportedPdf> {
  const { fileSystem, passwords } = context;
  const sourcePath = createSourcePath('pdf');
  const path = resolveDataPath(fileSystem, sourcePath);
  await fileSystem.moveFile(await file.getLocalCopy(), path);
  const { pageSizes } = await unlockPdf(context, sourcePath, requestPassword);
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
  const source: PdfSource = {
    path: sourcePath,
    name: file.name,
    bytes: await fileSystem.getFileSize(path),
    pageCount: pageSizes.length,
    requiresPassword: passwords.has(sourcePath),
    isParseable: false,
    isSigned: false,
    formPageIndexes: [],
  };
  return { source, pages };
}
