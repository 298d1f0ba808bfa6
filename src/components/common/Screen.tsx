import {
  useIsFocused,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useColors } from '@/theme';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { Toast } from './Toast';

interface Props {
  title: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  /** Stays above the keyboard and the home bar. It holds the primary action. */
  footer?: ReactNode;
  /** False for content that is a list or a canvas; it then gets no padding either. */
  isScrollable?: boolean;
}

/** The frame of every screen: header, safe areas, keyboard avoidance, toast and footer. */
export function Screen({
  title,
  headerActions,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTab = useNavigationState(state => state.type === 'tab');
  // The tab bar holds the bottom inset of a tab screen.
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader
        title={title}
        startAction={
          !isTab && (
            <IconButton
              icon={ChevronLeft}
              size={26}
              isDirectional
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )
        }
        endActions={headerActions}
      />
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {isFocused && <Toast />}
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {footer}
        </View>
      )}
      <View
        style={{
          height: bottomInset,
          backgroundColor: footer ? colors.surface : colors.background,
        }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
  },
});
