import type { ExportOptions } from '@/types/export';
import type { Project } from '@/types/project';
import type { EngineContext } from '../context';
import { createExportEngine, type ExportControls } from './exportEngine';
import { planFiles } from './outputPlan';

/** Counts the files that `exportProject` would write with `splitOutput` on. */
export async function countSplitFiles(
  context: EngineContext,
  project: Project,
  options: ExportOptions,
  controls: Pick<ExportControls, 'signal'> = {},
): Promise<number> {
  const engine = createExportEngine(context, project, options, controls);
  try {
    const files = await planFiles(engine, context.fileSystem, project, {
      ...options,
      splitOutput: true,
    });
    return files.length;
  } finally {
    await engine.dispose();
  }
}
