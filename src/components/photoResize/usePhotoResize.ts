import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { ConvertedImage } from '@/engine/import/importImage';
import { COVER_FRAME } from '@/engine/photo/cropFrame';
import {
  applyFormChanges,
  createResizeOptions,
  INITIAL_FORM,
  type ResizeForm,
  type ResizeFormChanges,
} from '@/engine/photo/resizeForm';
import {
  importWorkingPhoto,
  removeResizedPhoto,
  resizePhoto,
  type ResizedPhoto,
} from '@/engine/photo/resizePhoto';
import { usePickPhoto, type PhotoImport } from '@/hooks/usePickPhoto';
import { getErrorCode } from '@/utils/errors';

export interface PhotoResize extends PhotoImport {
  photo: ConvertedImage | null;
  form: ResizeForm;
  /** Null unless it was built from the current photo and form. */
  result: ResizedPhoto | null;
  canResize: boolean;
  isResizing: boolean;
  changeForm(changes: ResizeFormChanges): void;
  startResize(): void;
  /** Also cancels a resize in progress. */
  clearResult(): void;
}

export function usePhotoResize(): PhotoResize {
  const services = useServices();
  const { fileSystem, haptics } = services;
  const { showError } = useToastControls();
  const [photo, setPhoto] = useState<ConvertedImage | null>(null);
  const [form, setForm] = useState(INITIAL_FORM);
  const [result, setResult] = useState<ResizedPhoto | null>(null);
  const [isResizing, setIsResizing] = useState(false);
  const controller = useRef<AbortController | null>(null);
  // The file of a cleared result stays until the next resize, since a share target may still be reading it.
  const lastOutputPath = useRef<string | null>(null);
  const options = createResizeOptions(form);

  // Delete all data unmounts the screen, and no file may be written after it.
  useEffect(() => () => controller.current?.abort(), []);

  function clearResult(): void {
    controller.current?.abort();
    setResult(null);
  }

  function changeForm(changes: ResizeFormChanges): void {
    clearResult();
    setForm(previous => applyFormChanges(previous, changes));
  }

  const photoImport = usePickPhoto(async file => {
    setPhoto(await importWorkingPhoto(services, file));
    changeForm({ frame: COVER_FRAME });
    if (photo) {
      await fileSystem.removePath(photo.path);
    }
  });

  async function startResize(): Promise<void> {
    if (!photo || !options) {
      return;
    }
    controller.current = new AbortController();
    const { signal } = controller.current;
    Keyboard.dismiss();
    setIsResizing(true);
    try {
      if (lastOutputPath.current) {
        await removeResizedPhoto(fileSystem, lastOutputPath.current);
      }
      const resized = await resizePhoto(services, photo, options, signal);
      lastOutputPath.current = resized.path;
      if (!signal.aborted) {
        setResult(resized);
        haptics.playEffect(resized.fitted ? 'success' : 'warning');
      }
    } catch (error) {
      if (getErrorCode(error) !== 'cancelled') {
        showError(error);
      }
    } finally {
      setIsResizing(false);
    }
  }

  return {
    ...photoImport,
    photo,
    form,
    result,
    canResize: options !== null && !photoImport.isImporting,
    isResizing,
    changeForm,
    startResize,
    clearResult,
  };
}
