import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashView } from '@/components/common/CrashView';
import { LocalizedLayout } from '@/components/common/LocalizedLayout';
import { ImportDialogs } from '@/components/import/ImportDialogs';
import { AppProvider } from '@/contexts/AppContext';
import { PortalHost } from '@/contexts/PortalContext';
import { ToastHost } from '@/contexts/ToastContext';
import { i18n } from '@/i18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services';
import { useColors } from '@/theme';

export function App({ services }: { services: Services }): ReactNode {
  const colors = useColors();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary FallbackComponent={CrashView}>
            <AppProvider services={services}>
              <LocalizedLayout>
                <ToastHost>
                  <PortalHost>
                    <AppNavigator />
                    <ImportDialogs />
                  </PortalHost>
                </ToastHost>
              </LocalizedLayout>
            </AppProvider>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
