import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

interface Props {
  title: string;
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling to `children`. */
  isFullHeight?: boolean;
}

export function Sheet({
  title,
  onClose,
  isFullHeight,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useAnnouncement(title);

  // A sheet renders above the navigator, so it would cover a screen pushed over its own.
  if (!isFocused) {
    return null;
  }
  return (
    <ModalLayer position="flex-end" onClose={onClose} onScrimPress={onClose}>
      <View
        role="dialog"
        style={[
          styles.sheet,
          isFullHeight && styles.fill,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </AppText>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
});
