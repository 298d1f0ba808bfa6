import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { DirectionView } from '@/components/common/DirectionView';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';
import { StatusView } from '@/components/common/StatusView';
import { FilePager } from '@/components/export/FilePager';
import { ImageViewer } from '@/components/export/ImageViewer';
import { useViewerTeardown } from '@/components/export/useViewerTeardown';
import { useServices } from '@/contexts/AppContext';
import { getResultLimits } from '@/engine/export/resultStatus';
import { useFormatSize } from '@/hooks/useFormatSize';
import { useJoinDetails } from '@/hooks/useJoinDetails';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { resolveDataPath } from '@/storage/paths';
import { spacing, useColors } from '@/theme';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';
import { getBaseName } from '@/utils/filePath';

type LoadStatus = 'loading' | 'ready' | 'failed';

function getLastExport({ id, lastExport }: Project): ExportResult {
  if (!lastExport) {
    throw new Error(`Project ${id} has no lastExport to preview`);
  }
  return lastExport;
}

export function ExportPreviewScreen({
  route,
}: ScreenProps<'ExportPreview'>): ReactNode {
  const { t } = useTranslation();
  const joinDetails = useJoinDetails();
  const colors = useColors();
  const { fileSystem, PdfViewer } = useServices();
  const project = useProject(route.params.projectId);
  const result = getLastExport(project);
  const formatSize = useFormatSize(getResultLimits(project, result));
  const [fileIndex, setFileIndex] = useState(0);
  const [status, setStatus] = useState<LoadStatus>('loading');
  const isPdf = result.options.format === 'pdf';
  const { isTearingDown, runWhenIdle } = useViewerTeardown(
    isPdf && Platform.OS === 'android',
    status === 'loading',
  );
  const { path, bytes, pageCount } = result.files[fileIndex];
  const Viewer = isPdf ? PdfViewer : ImageViewer;

  function showFile(index: number): void {
    runWhenIdle(() => {
      setFileIndex(index);
      setStatus('loading');
    });
  }

  return (
    <Screen
      title={getBaseName(path)}
      isScrollable={false}
      footer={
        <FilePager
          fileIndex={fileIndex}
          fileCount={result.files.length}
          description={joinDetails([
            t('common.pageCount', { count: pageCount }),
            formatSize(bytes),
          ])}
          onChange={showFile}
        />
      }
    >
      <View style={[styles.fill, { backgroundColor: colors.surfaceMuted }]}>
        <DirectionView
          direction="ltr"
          // A flattened view would detach the viewer when its opacity changes.
          collapsable={false}
          style={[styles.fill, isTearingDown && styles.hidden]}
        >
          <Viewer
            key={path}
            path={resolveDataPath(fileSystem, path)}
            onLoad={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        </DirectionView>
        {status !== 'ready' && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {status === 'loading' ? (
              <LoadingView />
            ) : (
              <StatusView
                icon={FileX}
                tone="danger"
                title={t('errors.damaged-file')}
                message={t('export.preview.failedMessage')}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  overlay: { padding: spacing.lg },
});
