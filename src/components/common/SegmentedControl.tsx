import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { controlHeight, radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that stays on one row, where chips would wrap. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {
                backgroundColor: colors.accentTint,
                borderColor: colors.accent,
              },
            ]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'accent' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    borderRadius: radius.pill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: controlHeight.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
