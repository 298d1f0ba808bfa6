import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineContext } from '@/engine/context';
import { exportProject } from '@/engine/export/exportProject';
import type { WakeLock } from '@/services/wakeLock';
import type { ExportOptions, ExportResult } from '@/types/export';
import type { Project } from '@/types/project';
import { getErrorCode, type ErrorCode } from '@/utils/errors';

export type ExportStep = 'options' | 'building' | 'result';

export interface ExportState {
  step: ExportStep;
  /** From 0 to 1 while building. */
  progress: number;
  /** Why the last build failed. A cancelled build is no failure. */
  errorCode: ErrorCode | 'unexpected' | null;
  /** Calls `onBuilt`, which stores the result, before the step becomes `result`. */
  buildExport(
    project: Project,
    options: ExportOptions,
    onBuilt: (result: ExportResult) => void,
  ): Promise<void>;
  cancelBuild(): void;
  setStep(step: 'options' | 'result'): void;
}

/** The state of one visit to the Export screen. */
export function createExportStore(
  engine: EngineContext,
  wakeLock: WakeLock,
  initialStep: ExportStep,
): StoreApi<ExportState> {
  let controller: AbortController | undefined;

  return createStore<ExportState>((set, get) => ({
    step: initialStep,
    progress: 0,
    errorCode: null,

    async buildExport(project, options, onBuilt) {
      if (get().step === 'building') {
        return;
      }
      controller = new AbortController();
      set({ step: 'building', progress: 0, errorCode: null });
      try {
        await wakeLock.acquireLock();
        const result = await exportProject(engine, project, options, {
          signal: controller.signal,
          onProgress: progress => set({ progress }),
        });
        onBuilt(result);
        set({ step: 'result' });
      } catch (error) {
        const code = getErrorCode(error);
        set({ step: 'options', errorCode: code === 'cancelled' ? null : code });
      } finally {
        await wakeLock.releaseLock();
      }
    },

    cancelBuild: () => controller?.abort(),
    setStep: step => set({ step, errorCode: null }),
  }));
}
