import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineContext } from '@/engine/context';
import { unlockPdf } from '@/engine/pdf/unlockPdf';
import type { PdfSource } from '@/types/project';

export interface PasswordPrompt {
  fileName: string;
  isRetry: boolean;
  /** Null cancels the prompt. */
  submitPassword(password: string | null): void;
}

export interface PasswordState {
  prompt: PasswordPrompt | null;
  /** Increases when a stored PDF is unlocked, so that its thumbnails reload. */
  unlockCount: number;
  /** Opens the password prompt and resolves to the answer. */
  requestPassword(fileName: string, isRetry: boolean): Promise<string | null>;
  /** Prompts for each of `sources` that is locked. Rejects when a prompt is cancelled. */
  unlockSources(sources: PdfSource[]): Promise<void>;
}

export function createPasswordStore(
  engine: EngineContext,
): StoreApi<PasswordState> {
  return createStore<PasswordState>((set, get) => ({
    prompt: null,
    unlockCount: 0,

    requestPassword: (fileName, isRetry) =>
      new Promise(resolve => {
        function submitPassword(password: string | null): void {
          set({ prompt: null });
          resolve(password);
        }
        set({ prompt: { fileName, isRetry, submitPassword } });
      }),

    async unlockSources(sources) {
      for (const { path, name, requiresPassword } of sources) {
        if (requiresPassword && !engine.passwords.has(path)) {
          await unlockPdf(engine, path, isRetry =>
            get().requestPassword(name, isRetry),
          );
          set({ unlockCount: get().unlockCount + 1 });
        }
      }
    },
  }));
}
