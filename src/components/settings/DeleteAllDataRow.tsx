import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { useAppContext } from '@/contexts/AppContext';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData, reloadRuntime } = useAppContext();
  // After a partial deletion the stores are outdated; the boundary's retry reloads them.
  const { showBoundary } = useErrorBoundary();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        label={t('settings.deleteAll')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          confirmLabel={t('settings.deleteAllConfirm')}
          onConfirm={() => deleteAllData().then(reloadRuntime, showBoundary)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
