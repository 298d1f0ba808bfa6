import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';

interface Props<Value> {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={styles.options}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
