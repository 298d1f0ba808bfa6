import { basename, join, parse } from 'node:path';
import { z } from 'zod';
import type { EngineContext } from '@/engine/context';
import { COVER_FRAME } from '@/engine/photo/cropFrame';
import { importWorkingPhoto, resizePhoto } from '@/engine/photo/resizePhoto';
import { openInputFile } from './inputFile';

export const resizePhotoJobSchema = z.object({
  task: z.literal('resizePhoto'),
  path: z.string(),
  // The engine checks the range, so that a bad value gives `invalid-dimensions`.
  pixelW: z.number(),
  pixelH: z.number(),
  outputDirectory: z.string(),
  maxBytes: z.int().positive().nullable().default(null),
  minBytes: z.int().nonnegative().nullable().default(null),
});

interface ResizePhotoJobResult {
  files: { path: string; bytes: number }[];
  fitted: boolean;
}

export async function runResizePhotoJob(
  context: EngineContext,
  job: z.infer<typeof resizePhotoJobSchema>,
): Promise<ResizePhotoJobResult> {
  const { fileSystem } = context;
  const file = await openInputFile(fileSystem, job.path);
  const photo = await importWorkingPhoto(context, file);
  const result = await resizePhoto(context, photo, {
    outputSize: { width: job.pixelW, height: job.pixelH },
    frame: COVER_FRAME,
    backgroundColor: 'white',
    maxBytes: job.maxBytes,
    minBytes: job.minBytes,
    dpiTag: null,
    // The suffix keeps the output from replacing an input in `outputDirectory`.
    fileName: `${parse(job.path).name}_${job.pixelW}x${job.pixelH}`,
  });
  const path = join(job.outputDirectory, basename(result.path));
  await fileSystem.copyFile(result.path, path);
  return { files: [{ path, bytes: result.bytes }], fitted: result.fitted };
}
