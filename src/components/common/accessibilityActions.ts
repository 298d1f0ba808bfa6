import type { ViewProps } from 'react-native';

export interface AccessibilityAction {
  name: string;
  /** Omitted for the standard actions, which the system names. */
  label?: string;
  performAction: () => void;
}

/** Returns the props of a view that offers `actions` to a screen reader. */
export function createActionProps(
  actions: AccessibilityAction[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({
      name,
      ...(label && { label }),
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions
        .find(({ name }) => name === nativeEvent.actionName)
        ?.performAction(),
  };
}
