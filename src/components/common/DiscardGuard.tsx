import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before Back or the iOS swipe-back gesture discards unsaved work. After
 * saving, leave with `navigation.pop()`, which passes without the question.
 */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // native-stack reports a swipe as a POP with a target; `navigation.pop()` sets none.
    const isSwipeBack = action.type === 'POP' && action.target !== undefined;
    if (action.type === 'GO_BACK' || isSwipeBack) {
      setPendingAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    pendingAction && (
      <DiscardDialog
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}
