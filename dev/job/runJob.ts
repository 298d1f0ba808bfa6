import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { createEngineContext, type EngineContext } from '@/engine/context';
import {
  detectCornersJobSchema,
  runDetectCornersJob,
} from './detectCornersJob';
import {
  exportDocumentJobSchema,
  runExportDocumentJob,
} from './exportDocumentJob';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeServices } from './nodeServices';
import { resizePhotoJobSchema, runResizePhotoJob } from './resizePhotoJob';

const jobSchema = z.discriminatedUnion('task', [
  exportDocumentJobSchema,
  detectCornersJobSchema,
  resizePhotoJobSchema,
]);

function runTask(
  context: EngineContext,
  job: z.infer<typeof jobSchema>,
): Promise<object> {
  switch (job.task) {
    case 'exportDocument':
      return runExportDocumentJob(context, job);
    case 'detectCorners':
      return runDetectCornersJob(context, job);
    case 'resizePhoto':
      return runResizePhotoJob(context, job);
  }
}

/** Validates `input` and runs it in a temporary directory that stands in for the app's sandbox. */
export async function runJob(input: unknown): Promise<object> {
  const job = jobSchema.parse(input);
  const sandboxDirectory = await mkdtemp(join(tmpdir(), 'dokufit-job-'));
  try {
    const fileSystem = createNodeFileSystem(sandboxDirectory);
    const services = await createNodeServices(fileSystem);
    return await runTask(createEngineContext(services), job);
  } finally {
    await rm(sandboxDirectory, { recursive: true, force: true });
  }
}
