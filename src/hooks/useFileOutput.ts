import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { OutputMimeType } from '@/services/fileOutput';
import { getErrorCode } from '@/utils/errors';
import { useExclusiveAction } from './useExclusiveAction';

interface FileOutputActions {
  shareFiles(): void;
  saveToFiles(): void;
  saveToPhotos(): void;
}

/** Share and Save for the files at the absolute `paths`. Each outcome is shown as a toast. */
export function useFileOutput(
  paths: string[],
  mimeType: OutputMimeType,
): FileOutputActions {
  const { t } = useTranslation();
  const { fileOutput, permissions } = useServices();
  const { showToast, showError } = useToastControls();

  function showOutputError(error: unknown): void {
    if (getErrorCode(error) === 'permission-denied') {
      showToast(t('errors.permission-denied'), {
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings().catch(showError),
      });
    } else {
      showError(error);
    }
  }

  async function saveToFiles(): Promise<void> {
    if ((await fileOutput.saveToFiles(paths, mimeType)) === 'saved') {
      showToast(t('export.savedToFiles'));
    }
  }

  async function saveToPhotos(): Promise<void> {
    await fileOutput.saveToPhotos(paths);
    showToast(t('export.savedToPhotos'));
  }

  return {
    shareFiles: useExclusiveAction(
      () => fileOutput.shareFiles(paths, mimeType),
      showOutputError,
    ),
    saveToFiles: useExclusiveAction(saveToFiles, showOutputError),
    saveToPhotos: useExclusiveAction(saveToPhotos, showOutputError),
  };
}
