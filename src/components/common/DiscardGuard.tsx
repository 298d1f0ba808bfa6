import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before the header's or Android's Back discards unsaved work. After
 * saving, leave with `navigation.pop()`, which passes without the question.
 */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setPendingAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    pendingAction && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}
