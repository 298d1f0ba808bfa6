import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from '@/contexts/PortalContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { spacing, useColors } from '@/theme';

interface Props {
  position: 'center' | 'flex-end';
  /** Called for Android's Back and the VoiceOver escape gesture. */
  onClose: () => void;
  onScrimPress?: () => void;
}

/** The scrim under a sheet or dialog. It is visible while mounted. */
export function ModalLayer({
  position,
  onClose,
  onScrimPress,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  // KeyboardAvoidingView misses a keyboard that is already open. This runs before any autoFocus in `children`.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(150)}
        onAccessibilityEscape={onClose}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={[
              styles.fill,
              { justifyContent: position, paddingTop: insets.top + spacing.lg },
            ]}
          >
            <Pressable
              aria-hidden
              onPress={onScrimPress}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
