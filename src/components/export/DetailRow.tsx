import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { spacing, useColors, type ColorRole } from '@/theme';

interface Props {
  icon: LucideIcon;
  iconColor?: ColorRole;
  label: string;
  description: string;
}

/** A read-only row under a divider, inside a card. */
export function DetailRow({
  icon,
  iconColor = 'textSecondary',
  label,
  description,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <Icon icon={icon} size={22} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  text: { flex: 1, gap: 2 },
});
