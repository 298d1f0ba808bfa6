import { useState } from 'react';
import { useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { PickedFile } from '@/services/pickers';

export interface PhotoPicking {
  isImporting: boolean;
  pickPhoto(): void;
}

/** Opens the picker for one photo, passes it to `importPhoto` and shows any failure. */
export function usePickPhoto(
  importPhoto: (file: PickedFile) => Promise<void>,
): PhotoPicking {
  const { photoPicker } = useServices();
  const { showError, hideToast } = useToastControls();
  const [isImporting, setIsImporting] = useState(false);

  async function pickPhoto(): Promise<void> {
    hideToast();
    try {
      const [file] = await photoPicker.pickPhotos({ allowMultiple: false });
      if (file) {
        setIsImporting(true);
        await importPhoto(file);
      }
    } catch (error) {
      showError(error);
    } finally {
      setIsImporting(false);
    }
  }

  return { isImporting, pickPhoto };
}
