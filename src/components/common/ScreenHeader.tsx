import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { controlHeight, spacing, useColors } from '@/theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  startAction?: ReactNode;
  endActions?: ReactNode;
}

export function ScreenHeader({
  title,
  startAction,
  endActions,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={styles.actions}>{startAction}</View>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{endActions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
  },
  actions: {
    minWidth: controlHeight.minimum,
    minHeight: controlHeight.row,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
