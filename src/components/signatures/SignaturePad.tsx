import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import {
  createSvgPath,
  STROKE_WIDTH,
  type Stroke,
} from '@/engine/signature/drawnSignature';
import { lightColors, pageColors, radius, useColors } from '@/theme';
import type { Point } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';

interface Props {
  strokes: Stroke[];
  color: string;
  onAddStroke: (stroke: Stroke) => void;
}

function InkPath({ strokes, color }: Omit<Props, 'onAddStroke'>): ReactNode {
  const pathData = useMemo(() => createSvgPath(strokes), [strokes]);
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Holds the stroke in progress itself, so that a moving finger renders only the pad. */
export function SignaturePad({
  strokes,
  color,
  onAddStroke,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [visibleStroke, setVisibleStroke] = useState<Stroke | null>(null);
  // Several touch events can arrive between two renders.
  const activeStroke = useRef<Stroke>([]);

  function addPoint({ x, y }: Point): void {
    activeStroke.current.push({
      x: clampValue(x, 0, size.width),
      y: clampValue(y, 0, size.height),
    });
    setVisibleStroke([...activeStroke.current]);
  }

  function endStroke(): void {
    if (activeStroke.current.length > 0) {
      onAddStroke(activeStroke.current);
    }
    activeStroke.current = [];
    setVisibleStroke(null);
  }

  const gesture = Gesture.Pan()
    .withTestId('signature-stroke')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(endStroke);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('signatures.pad')}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={[styles.pad, { borderColor: colors.inputBorder }]}
      >
        <Svg width="100%" height="100%" style={styles.drawing}>
          <Line
            x1="6%"
            x2="94%"
            y1="72%"
            y2="72%"
            stroke={lightColors.border}
          />
          <InkPath strokes={strokes} color={color} />
          {visibleStroke && <InkPath strokes={[visibleStroke]} color={color} />}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: pageColors.paper,
  },
  drawing: { pointerEvents: 'none' },
});
