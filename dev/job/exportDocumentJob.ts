import { resolve } from 'node:path';
import sharp from 'sharp';
import { z } from 'zod';
import type { EngineContext } from '@/engine/context';
import { exportProject } from '@/engine/export/exportProject';
import { importFile, type ImportedFile } from '@/engine/import/importFile';
import { createProject } from '@/engine/project/createProject';
import { MAX_PAGE_COUNT } from '@/engine/project/pages';
import { resolveDataPath } from '@/storage/paths';
import type { ExportResult } from '@/types/export';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import { getBaseName } from '@/utils/filePath';
import { openInputFile } from './inputFile';
import { JobError } from './jobError';
import { applyPageEdit, pageEditSchema } from './pageEdits';
import { resolveFormValues } from './resolveFormValues';
import { hasBmpSignature } from './sharpImageConverter';

export const exportDocumentJobSchema = z.object({
  task: z.literal('exportDocument'),
  inputs: z
    .array(z.object({ path: z.string(), password: z.string().nullish() }))
    .min(1),
  outputDirectory: z.string().min(1),
  maxBytes: z.number().positive().nullable().default(null),
  pageSize: z.enum(['A4', 'Letter', 'original']).default('A4'),
  format: z.enum(['pdf', 'jpg']).default('pdf'),
  fileName: z.string().default(''),
  splitOutput: z.boolean().default(false),
  pageEdits: z.array(pageEditSchema).default([]),
  pageOrder: z
    .array(z.int().nonnegative())
    .min(1)
    .refine(
      indexes => new Set(indexes).size === indexes.length,
      'pageOrder must not repeat an index',
    )
    .optional(),
  formValues: z.record(z.string(), z.string().or(z.boolean())).default({}),
  flattenForm: z.boolean().default(true),
});

type ExportDocumentJob = z.infer<typeof exportDocumentJobSchema>;

type ExportDocumentResult = Pick<
  ExportResult,
  'fitted' | 'jpegQuality' | 'dpi' | 'pageCount'
> & { files: { path: string; bytes: number }[] };

/** An image has a signature, while a PDF's header may follow other bytes. */
async function detectSourceType(
  { fileSystem }: EngineContext,
  path: string,
): Promise<'photo' | 'pdf'> {
  if (hasBmpSignature(await fileSystem.readFileHeader(path, 2))) {
    return 'photo';
  }
  return sharp(path)
    .metadata()
    .then(
      () => 'photo',
      () => 'pdf',
    );
}

async function importInput(
  context: EngineContext,
  { path, password }: ExportDocumentJob['inputs'][number],
): Promise<ImportedFile> {
  return importFile(
    context,
    await openInputFile(context.fileSystem, path),
    await detectSourceType(context, path),
    async isRetry => (password && !isRetry ? password : null),
  );
}

function arrangePages(
  importedPages: SourcePage[],
  { pageEdits, pageOrder }: ExportDocumentJob,
): SourcePage[] {
  const pages = [...importedPages];

  function getPage(pageIndex: number): SourcePage {
    if (pageIndex >= pages.length) {
      throw new JobError(
        'invalid-job',
        `pageIndex ${pageIndex} is outside the ${pages.length} imported pages`,
      );
    }
    return pages[pageIndex];
  }

  for (const edit of pageEdits) {
    pages[edit.pageIndex] = applyPageEdit(getPage(edit.pageIndex), edit);
  }
  return pageOrder?.map(getPage) ?? pages;
}

async function importProject(
  context: EngineContext,
  job: ExportDocumentJob,
): Promise<Project> {
  const files: ImportedFile[] = [];
  for (const input of job.inputs) {
    files.push(await importInput(context, input));
  }
  const importedPages = files.flatMap(file => file.pages);
  const pages = arrangePages(importedPages, job);
  if (pages.length > MAX_PAGE_COUNT) {
    throw new AppError(
      'too-many-pages',
      `pageCount ${pages.length} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`,
    );
  }
  const project = createProject({
    name: 'document',
    pages: importedPages,
    pdfSources: files.flatMap(file => file.pdfSources),
  });
  const formValues = await resolveFormValues(context, project, job.formValues);
  return { ...project, pages, formValues };
}

export async function runExportDocumentJob(
  context: EngineContext,
  job: ExportDocumentJob,
): Promise<ExportDocumentResult> {
  const { fileSystem } = context;
  const project = await importProject(context, job);
  const result = await exportProject(context, project, job);

  const files = [];
  for (const file of result.files) {
    const path = resolve(job.outputDirectory, getBaseName(file.path));
    if (job.inputs.some(input => resolve(input.path) === path)) {
      throw new JobError('invalid-job', `Output ${path} is also an input`);
    }
    await fileSystem.copyFile(resolveDataPath(fileSystem, file.path), path);
    files.push({ path, bytes: file.bytes });
  }
  const { fitted, jpegQuality, dpi, pageCount } = result;
  return { files, fitted, jpegQuality, dpi, pageCount };
}
