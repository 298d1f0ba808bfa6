import { assertFreeSpace, classifyWriteError } from '@/storage/freeSpace';
import { createExportDirectoryPath, resolveDataPath } from '@/storage/paths';
import type { ExportFile, ExportOptions, ExportResult } from '@/types/export';
import type { Project } from '@/types/project';
import type { EngineContext } from '../context';
import { yieldToEventLoop } from '../scheduling';
import { createExportEngine, type ExportControls } from './exportEngine';
import { planFiles, type ExportedPage } from './outputPlan';

function findMinimum(values: (number | null)[]): number | null {
  const numbers = values.filter(value => value !== null);
  return numbers.length === 0 ? null : Math.min(...numbers);
}

function createExportResult(
  project: Project,
  options: ExportOptions,
  files: ExportFile[],
  pages: ExportedPage[],
): ExportResult {
  const minQuality = findMinimum(pages.map(({ quality }) => quality));
  return {
    files,
    fitted: files.every(({ bytes }) => bytes <= (options.maxBytes ?? Infinity)),
    jpegQuality: minQuality === null ? null : minQuality / 100,
    dpi: findMinimum(pages.map(({ dpi }) => dpi)),
    pageCount: pages.length,
    pageBytes: pages.map(({ byteCount }) => byteCount),
    copiedPageIds: pages
      .filter(({ dpi }) => dpi === null)
      .map(({ page }) => page.id),
    rasterizedPdfPageCount: pages.filter(
      ({ page, dpi }) => page.sourceType === 'pdf' && dpi !== null,
    ).length,
    options,
    projectRevision: project.revision,
    createdAt: new Date().toISOString(),
  };
}

/**
 * Writes `project` into a new export directory. After a failure, including
 * `cancelled` and `storage-full`, no file of this export remains.
 */
export async function exportProject(
  context: EngineContext,
  project: Project,
  options: ExportOptions,
  controls: ExportControls = {},
): Promise<ExportResult> {
  if (project.pages.length === 0) {
    throw new RangeError(`Project ${project.id} has no pages to export`);
  }
  const { fileSystem } = context;
  await assertFreeSpace(fileSystem, 0);
  const outputDirectory = createExportDirectoryPath();
  const engine = createExportEngine(context, project, options, controls);

  async function writeFiles(): Promise<ExportResult> {
    const files: ExportFile[] = [];
    const exportedPages: ExportedPage[] = [];
    for (const file of await planFiles(engine, fileSystem, project, options)) {
      const { bytes, pages } = await file.buildFile();
      const path = `${outputDirectory}/${file.name}`;
      await assertFreeSpace(fileSystem, bytes.length);
      await fileSystem.writeFile(resolveDataPath(fileSystem, path), bytes);
      files.push({ path, bytes: bytes.length, pageCount: pages.length });
      exportedPages.push(...pages);
    }
    return createExportResult(project, options, files, exportedPages);
  }

  try {
    const result = await writeFiles();
    await engine.dispose();
    controls.onProgress?.(1);
    await yieldToEventLoop(controls.signal);
    return result;
  } catch (error) {
    const classifiedError = await classifyWriteError(fileSystem, error);
    await fileSystem.removePath(resolveDataPath(fileSystem, outputDirectory));
    await engine.dispose();
    throw classifiedError;
  }
}
