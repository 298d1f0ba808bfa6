import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. Both buttons call `onClose`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant="danger"
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </ButtonRow>
    </Dialog>
  );
}
