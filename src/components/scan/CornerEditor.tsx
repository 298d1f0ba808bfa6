import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { LoadingView } from '@/components/common/LoadingView';
import { MeasuredView } from '@/components/common/MeasuredView';
import { StatusView } from '@/components/common/StatusView';
import { ToolButton } from '@/components/common/ToolButton';
import { useEngine, useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { setPageCorners } from '@/engine/project/cornerEdits';
import { rotatePage } from '@/engine/project/geometryEdits';
import { detectPageCorners } from '@/engine/scan/detectPageCorners';
import { spacing, useColors } from '@/theme';
import type { Quad } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';
import { CornerCanvas } from './CornerCanvas';
import { ResultPanel } from './ResultPanel';
import { useSourceImage } from './useSourceImage';

interface Props {
  pdfState: PdfState;
  /** Its source must not change while the editor is mounted. */
  page: SourcePage;
  onEdit: (edit: (page: SourcePage) => SourcePage) => void;
}

/** The photo with four handles, the flattened result and the tools. `children` are extra tools. */
export function CornerEditor({
  pdfState,
  page,
  onEdit,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const engine = useEngine();
  const { haptics } = useServices();
  const { showError } = useToastControls();
  const { image, isLoading } = useSourceImage(pdfState, page);
  const [isDetecting, setIsDetecting] = useState(false);
  const [warning, setWarning] = useState<string | null>(null);
  const isDisabled = !image || isDetecting;

  function showWarning(text: string): void {
    setWarning(text);
    haptics.playEffect('warning');
    AccessibilityInfo.announceForAccessibility(text);
  }

  function changeCorners(corners: Quad | null): void {
    setWarning(null);
    onEdit(current => setPageCorners(current, corners));
  }

  async function runDetection(): Promise<void> {
    setIsDetecting(true);
    try {
      const corners = await detectPageCorners(engine, page);
      if (corners) {
        changeCorners(corners);
        haptics.playEffect('success');
      } else {
        showWarning(t('scan.corners.notFound'));
      }
    } catch (error) {
      showError(error);
    } finally {
      setIsDetecting(false);
    }
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <View style={[styles.fill, { backgroundColor: colors.surfaceMuted }]}>
        {isLoading && <LoadingView />}
        {!isLoading && !image && (
          <StatusView
            icon={ImageOff}
            tone="danger"
            title={t('pageTool.renderFailed')}
            message={t('scan.corners.loadFailed')}
          />
        )}
        {image && (
          <MeasuredView testID="corner-canvas">
            {size => (
              <CornerCanvas
                size={size}
                image={image}
                page={page}
                onChange={changeCorners}
                onReject={() => showWarning(t('scan.corners.invalidShape'))}
              />
            )}
          </MeasuredView>
        )}
      </View>
      {image && <ResultPanel image={image} page={page} warning={warning} />}
      <View style={styles.tools}>
        {children}
        <ToolButton
          icon={ScanSearch}
          label={t('scan.corners.detect')}
          disabled={isDisabled}
          onPress={runDetection}
        />
        <ToolButton
          icon={Maximize}
          label={t('scan.corners.wholePhoto')}
          disabled={isDisabled}
          onPress={() => changeCorners(null)}
        />
        <ToolButton
          icon={RotateCw}
          label={t('pageTool.tools.rotate')}
          disabled={isDisabled}
          onPress={() => onEdit(rotatePage)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { flexDirection: 'row', padding: spacing.sm },
});
