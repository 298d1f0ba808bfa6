import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Card } from '@/components/common/Card';
import { MeasuredView } from '@/components/common/MeasuredView';
import { computeEdgePercentages } from '@/engine/edit/cropEdits';
import { convertSizeToRect } from '@/engine/geometry/shapes';
import { computeFrameRect, type CropFrame } from '@/engine/photo/cropFrame';
import { CropControls } from './CropControls';
import { CropViewport } from './CropViewport';
import type { CropProps } from './useCropGestures';

/** Leaves the first fields in view, and room beside the frame to scroll by. */
const WINDOW_HEIGHT_FRACTION = 0.36;
const MIN_VIEWPORT_HEIGHT = 200;

interface Props extends CropProps {
  photoUri: string;
  backgroundColor: string;
}

export function CropEditor(props: Props): ReactNode {
  const { frame, sizes, onChange } = props;
  const { t } = useTranslation();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  function describePosition(describedFrame: CropFrame): string {
    const frameRect = computeFrameRect(describedFrame, sizes);
    const photoRect = convertSizeToRect(sizes.photoSize);
    return t('pageTool.position', computeEdgePercentages(frameRect, photoRect));
  }

  function stepFrame(nextFrame: CropFrame): void {
    onChange(nextFrame);
    AccessibilityInfo.announceForAccessibility(describePosition(nextFrame));
  }

  return (
    <Card isPadded={false}>
      <View
        accessible
        role="img"
        aria-label={t('photoResize.frame')}
        aria-valuetext={describePosition(frame)}
        style={[styles.viewport, { height }]}
      >
        <MeasuredView testID="crop-viewport">
          {size => <CropViewport {...props} viewportSize={size} />}
        </MeasuredView>
      </View>
      <CropControls frame={frame} sizes={sizes} onChange={stepFrame} />
    </Card>
  );
}

const styles = StyleSheet.create({
  viewport: { minHeight: MIN_VIEWPORT_HEIGHT, overflow: 'hidden' },
});
