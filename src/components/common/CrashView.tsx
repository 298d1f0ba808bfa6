import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { Button } from './Button';
import { StatusView } from './StatusView';

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.container}>
      <StatusView
        icon={TriangleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </StatusView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: spacing.lg },
});
