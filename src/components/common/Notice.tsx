import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** An inline message. `children` are its actions. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  children,
}: PropsWithChildren<Props>): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.row}>
        <Icon icon={icon} color={tone} />
        <View
          accessible
          role={tone === 'danger' ? 'alert' : 'note'}
          style={styles.text}
        >
          {title !== undefined && <AppText variant="label">{title}</AppText>}
          <AppText>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
