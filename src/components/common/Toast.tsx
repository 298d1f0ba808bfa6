import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastControls, useToastMessage } from '@/contexts/ToastContext';
import { controlHeight, radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Shows the current toast at the bottom of its parent. */
export function Toast(): ReactNode {
  const colors = useColors();
  const message = useToastMessage();
  const { hideToast } = useToastControls();
  if (!message) {
    return null;
  }
  const { text, action } = message;
  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Touchable
        role="status"
        onPress={hideToast}
        style={[styles.cell, styles.text]}
      >
        <AppText color="onInverseSurface">{text}</AppText>
      </Touchable>
      {action && (
        <Touchable
          style={styles.cell}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="label" color="inverseAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  cell: {
    minHeight: controlHeight.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: '55%' },
});
