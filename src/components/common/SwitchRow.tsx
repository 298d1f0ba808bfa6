import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { controlHeight, pageColors, spacing, useColors } from '@/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.sm}
        thumbColor={pageColors.paper}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlHeight.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
