import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices, useSettingsStore } from '@/contexts/AppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { applyLanguage } from '@/i18n';
import { DirectionView } from './DirectionView';

/** Applies the language setting and its layout direction, without a restart. */
export function LocalizedLayout({ children }: PropsWithChildren): ReactNode {
  const { deviceLocale } = useServices();
  const { language } = useSettingsStore().settings;
  const direction = useLayoutDirection();

  useLayoutEffect(
    () => applyLanguage(language, deviceLocale),
    [language, deviceLocale],
  );
  // Android keeps the app running when the system language changes.
  useAppStateListener('enterForeground', () =>
    applyLanguage(language, deviceLocale),
  );

  return (
    <DirectionView
      testID="localized-layout"
      direction={direction}
      style={styles.layout}
    >
      {children}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
