import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createActionProps } from '@/components/common/accessibilityActions';
import { HANDLE_TARGET_SIZE, moveCorner } from '@/engine/edit/cornerGeometry';
import { MOVE_STEPS } from '@/engine/edit/overlaySteps';
import type { Quad, Rect } from '@/types/geometry';

interface Props {
  label: string;
  index: number;
  /** The committed corners, in canvas points. */
  quad: Quad;
  photoRect: Rect;
  /** Follows the finger during a drag. */
  draftQuad: SharedValue<Quad>;
  /** The handle being dragged. The other handles ignore a second finger. */
  activeIndex: SharedValue<number | null>;
  onCommit: (quad: Quad) => void;
}

/** The touch and screen reader target of one corner. `CornerOutline` draws it. */
export function CornerHandle({
  label,
  index,
  quad,
  photoRect,
  draftQuad,
  activeIndex,
  onCommit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { x, y } = quad[index];

  const pan = Gesture.Pan()
    .withTestId(`corner-${index}`)
    .minDistance(0)
    .onBegin(() => {
      activeIndex.set(activeIndex.get() ?? index);
    })
    .onUpdate(event => {
      if (activeIndex.get() === index) {
        const offset = { x: event.translationX, y: event.translationY };
        draftQuad.set(moveCorner(quad, index, offset, photoRect));
      }
    })
    .onEnd(() => {
      if (activeIndex.get() === index) {
        scheduleOnRN(onCommit, draftQuad.get());
      }
    })
    .onFinalize(() => {
      if (activeIndex.get() === index) {
        activeIndex.set(null);
      }
    });

  const moves = MOVE_STEPS.map(step => ({
    name: step.name,
    label: t(`pageTool.steps.${step.name}`),
    performAction() {
      const offset = { x: step.x * photoRect.w, y: step.y * photoRect.h };
      onCommit(moveCorner(quad, index, offset, photoRect));
    },
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-valuetext={t('scan.corners.position', {
          x: Math.round((100 * Math.abs(x - photoRect.x)) / photoRect.w),
          y: Math.round((100 * Math.abs(y - photoRect.y)) / photoRect.h),
        })}
        {...createActionProps(moves)}
        style={[
          styles.target,
          { left: x - HANDLE_TARGET_SIZE / 2, top: y - HANDLE_TARGET_SIZE / 2 },
        ]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: HANDLE_TARGET_SIZE,
    height: HANDLE_TARGET_SIZE,
  },
});
