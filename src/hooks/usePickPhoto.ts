import { useState } from 'react';
import { useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { PickedFile } from '@/services/pickers';
import { useExclusiveAction } from './useExclusiveAction';

export interface PhotoImport {
  isImporting: boolean;
  pickPhoto(): void;
}

/** Opens the picker for one photo, passes it to `importPhoto` and shows any failure. */
export function usePickPhoto(
  importPhoto: (file: PickedFile) => Promise<void>,
): PhotoImport {
  const { photoPicker } = useServices();
  const { showError, hideToast } = useToastControls();
  const [isImporting, setIsImporting] = useState(false);

  const pickPhoto = useExclusiveAction(async () => {
    hideToast();
    const [file] = await photoPicker.pickPhotos({ allowMultiple: false });
    if (file) {
      setIsImporting(true);
      await importPhoto(file).finally(() => setIsImporting(false));
    }
  }, showError);

  return { isImporting, pickPhoto };
}
