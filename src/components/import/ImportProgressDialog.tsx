import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ProgressBar } from '@/components/common/ProgressBar';

interface Props {
  completedCount: number;
  totalCount: number;
  onCancel: () => void;
}

export function ImportProgressDialog({
  completedCount,
  totalCount,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('import.progressTitle');
  return (
    <Dialog
      title={title}
      message={t('import.progress', {
        current: completedCount + 1,
        total: totalCount,
      })}
      onClose={onCancel}
    >
      <ProgressBar label={title} fraction={completedCount / totalCount} />
      {totalCount > 1 && (
        <Button
          variant="secondary"
          label={t('import.stop')}
          onPress={onCancel}
        />
      )}
    </Dialog>
  );
}
