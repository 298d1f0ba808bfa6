import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useColors } from '@/theme';

interface Props extends ViewProps {
  /** False for content with its own padding, such as list rows. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
