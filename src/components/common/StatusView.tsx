import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
}

/** An empty or error state that fills its parent. `children` are its actions. */
export function StatusView({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: PropsWithChildren<Props>): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon icon={icon} size={32} color={tone} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  circle: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
