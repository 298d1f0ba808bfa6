import { z } from 'zod';
import type { EngineContext } from '@/engine/context';
import { importImage } from '@/engine/import/importImage';
import { detectPageCorners } from '@/engine/scan/detectPageCorners';
import { openInputFile } from './inputFile';

export const detectCornersJobSchema = z.object({
  task: z.literal('detectCorners'),
  path: z.string(),
});

export async function runDetectCornersJob(
  context: EngineContext,
  job: z.infer<typeof detectCornersJobSchema>,
): Promise<{ corners: number[][] | null }> {
  const file = await openInputFile(context.fileSystem, job.path);
  const page = await importImage(context, file, 'photo');
  const corners = await detectPageCorners(context, page);
  return { corners: corners && corners.map(({ x, y }) => [x, y]) };
}
