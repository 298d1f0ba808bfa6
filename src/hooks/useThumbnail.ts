import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEngine, usePasswordStore } from '@/contexts/AppContext';
import {
  ensureThumbnail,
  resolveThumbnailPath,
} from '@/engine/render/thumbnails';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';
import { getErrorCode } from '@/utils/errors';

type Thumbnail =
  | { status: 'loading' | 'locked' | 'failed' }
  | { status: 'ready'; uri: string };

export function useThumbnail(pdfState: PdfState, page: Page): Thumbnail {
  const engine = useEngine();
  const isFocused = useIsFocused();
  const path = resolveThumbnailPath(engine, pdfState, page);
  const unlockCount = usePasswordStore(state => state.unlockCount);
  const [result, setResult] = useState<{
    path: string;
    thumbnail: Thumbnail;
  }>();

  const loadThumbnail = useEffectEvent(
    async (signal: AbortSignal): Promise<Thumbnail> => {
      try {
        await ensureThumbnail(engine, pdfState, page, signal);
        return { status: 'ready', uri: engine.fileSystem.getFileUri(path) };
      } catch (error) {
        return {
          status:
            getErrorCode(error) === 'password-required' ? 'locked' : 'failed',
        };
      }
    },
  );

  useEffect(() => {
    // A screen under the Page tool must not decode a source after every edit.
    if (!isFocused) {
      return;
    }
    const controller = new AbortController();
    void loadThumbnail(controller.signal).then(thumbnail => {
      if (!controller.signal.aborted) {
        setResult({ path, thumbnail });
      }
    });
    return () => controller.abort();
  }, [path, unlockCount, isFocused]);

  return result?.path === path ? result.thumbnail : { status: 'loading' };
}
