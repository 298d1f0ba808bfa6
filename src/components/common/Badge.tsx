import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  /** Without it the badge is grey. */
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: Props): ReactNode {
  const colors = useColors();
  const contentColor = tone ?? 'textSecondary';
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.surfaceMuted;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={16} color={contentColor} />}
      <AppText
        variant="captionStrong"
        color={contentColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
