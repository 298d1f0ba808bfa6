import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { LoadingView } from '@/components/common/LoadingView';
import { MeasuredView } from '@/components/common/MeasuredView';
import { StatusView } from '@/components/common/StatusView';
import { useUnlockPages } from '@/hooks/useUnlockPages';
import { radius, spacing, useColors } from '@/theme';
import { getErrorCode } from '@/utils/errors';
import { PageCanvas } from './PageCanvas';
import type { PageEditor } from './usePageEditor';
import { usePagePreview } from './usePagePreview';

/** The area that shows one page, with its loading and error states. */
export function PageViewport({ editor }: { editor: PageEditor }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const unlockPages = useUnlockPages(editor.project.pdfSources);
  const { preview, annotationPictures, isRendering, error, reloadPreview } =
    usePagePreview(editor);

  if (error) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <StatusView
          icon={ImageOff}
          tone="warning"
          title={t('pageTool.renderFailed')}
          message={t(`errors.${getErrorCode(error)}`)}
        >
          <Button
            label={t('common.retry')}
            onPress={() => unlockPages([editor.page], reloadPreview)}
          />
        </StatusView>
      </ScrollView>
    );
  }
  return (
    <View
      testID="page-viewport"
      aria-busy={isRendering}
      style={[styles.viewport, { backgroundColor: colors.surfaceMuted }]}
    >
      <MeasuredView testID="page-canvas">
        {viewportSize =>
          preview && annotationPictures ? (
            <PageCanvas
              editor={editor}
              preview={preview}
              annotationPictures={annotationPictures}
              viewportSize={viewportSize}
            />
          ) : (
            <LoadingView />
          )
        }
      </MeasuredView>
      {preview && isRendering && (
        <View style={[styles.progress, { backgroundColor: colors.surface }]}>
          <ActivityIndicator
            color={colors.accent}
            aria-label={t('common.loading')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  error: { flexGrow: 1, padding: spacing.lg },
  progress: {
    position: 'absolute',
    top: spacing.sm,
    end: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
