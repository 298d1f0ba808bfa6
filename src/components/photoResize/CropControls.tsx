import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionView } from '@/components/common/DirectionView';
import { IconButton } from '@/components/common/IconButton';
import {
  computeFrameRect,
  moveFrame,
  scaleFrame,
} from '@/engine/photo/cropFrame';
import type { CropProps } from './useCropGestures';

/** A fraction of the frame's size. */
const MOVE_STEP = 0.04;
const SCALE_STEP = 1.08;

const STEPS = [
  { name: 'moveLeft', icon: ArrowLeft, x: -MOVE_STEP, y: 0, factor: 1 },
  { name: 'moveUp', icon: ArrowUp, x: 0, y: -MOVE_STEP, factor: 1 },
  { name: 'moveDown', icon: ArrowDown, x: 0, y: MOVE_STEP, factor: 1 },
  { name: 'moveRight', icon: ArrowRight, x: MOVE_STEP, y: 0, factor: 1 },
  { name: 'decreaseSize', icon: Minus, x: 0, y: 0, factor: 1 / SCALE_STEP },
  { name: 'increaseSize', icon: Plus, x: 0, y: 0, factor: SCALE_STEP },
] as const;

/** Moves and resizes the frame without dragging, for screen readers and fine steps. */
export function CropControls({ frame, sizes, onChange }: CropProps): ReactNode {
  const { t } = useTranslation();

  function applyStep({ x, y, factor }: (typeof STEPS)[number]): void {
    const { w, h } = computeFrameRect(frame, sizes);
    const movedFrame = moveFrame(frame, sizes, { x: x * w, y: y * h });
    onChange(scaleFrame(movedFrame, sizes, factor));
  }

  return (
    <DirectionView direction="ltr" style={styles.row}>
      {STEPS.map(step => (
        <IconButton
          key={step.name}
          icon={step.icon}
          size={20}
          label={t(`pageTool.steps.${step.name}`)}
          onPress={() => applyStep(step)}
        />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
