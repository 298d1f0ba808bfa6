import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { controlHeight, spacing } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  hasChevron?: boolean;
  /** Makes the row a radio option. Without it the row is a button. */
  isSelected?: boolean;
}

export function ListRow({
  label,
  onPress,
  description,
  icon,
  isDestructive,
  hasChevron,
  isSelected,
}: Props): ReactNode {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && (
        <Icon
          icon={icon}
          size={22}
          color={isDestructive ? 'danger' : 'accent'}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="accent" />}
      {hasChevron && (
        <Icon icon={ChevronRight} color="textSecondary" isDirectional />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlHeight.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
