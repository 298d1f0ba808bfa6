import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
