import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

/** A sheet of actions. Choosing one closes it. */
export function MenuSheet({
  title,
  actions,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
