import type { EngineServices } from '@/services';
import { createFontSet, type FontSet } from './render/fontSet';

export interface EngineContext extends EngineServices {
  /** Passwords of unlocked PDFs by source path. They exist in memory only. */
  passwords: Map<string, string>;
  /** Loads the fonts on first use. */
  loadFontSet(): Promise<FontSet>;
}

export function createEngineContext(services: EngineServices): EngineContext {
  let fontSet: FontSet | undefined;
  return {
    ...services,
    passwords: new Map(),
    async loadFontSet() {
      fontSet ??= createFontSet(
        services.skia,
        await services.fontLoader.loadFontFiles(),
      );
      return fontSet;
    },
  };
}
