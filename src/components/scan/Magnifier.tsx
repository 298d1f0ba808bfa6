import { Circle, Fill, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import {
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { darkColors, pageColors, spacing } from '@/theme';
import type { Quad } from '@/types/geometry';
import { SourceDrawing, type SourceDrawingProps } from './SourceDrawing';

const ZOOM = 3;
const RADIUS = 56;
const CENTER_INSET = RADIUS + spacing.md;
const LENS_CLIP = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};

interface Props extends SourceDrawingProps {
  quad: SharedValue<Quad>;
  /** `quad` as an SVG path. */
  path: DerivedValue<string>;
  activeIndex: SharedValue<number | null>;
  canvasWidth: number;
}

/** Enlarges the dragged corner at the top of the canvas, on the side away from the finger. */
export function Magnifier({
  quad,
  path,
  activeIndex,
  canvasWidth,
  ...source
}: Props): ReactNode {
  const corner = useDerivedValue(() => quad.get()[activeIndex.get() ?? 0]);
  const lensTransform = useDerivedValue(() => [
    {
      translateX:
        corner.get().x < canvasWidth / 2
          ? canvasWidth - CENTER_INSET
          : CENTER_INSET,
    },
    // A Picture ignores opacity, so the idle lens is moved off the canvas.
    { translateY: activeIndex.get() === null ? -CENTER_INSET : CENTER_INSET },
  ]);
  const contentTransform = useDerivedValue(() => [
    { scale: ZOOM },
    { translateX: -corner.get().x },
    { translateY: -corner.get().y },
  ]);

  return (
    <Group transform={lensTransform}>
      <Circle cx={0} cy={0} r={RADIUS + 4} color={pageColors.mask} />
      <Circle cx={0} cy={0} r={RADIUS + 3} color={pageColors.paper} />
      <Group clip={LENS_CLIP}>
        <Fill color={darkColors.background} />
        <Group transform={contentTransform}>
          <SourceDrawing {...source} />
          <Group style="stroke" strokeJoin="round">
            <Path path={path} color={pageColors.paper} strokeWidth={3 / ZOOM} />
            <Path
              path={path}
              color={pageColors.handle}
              strokeWidth={1.5 / ZOOM}
            />
          </Group>
        </Group>
      </Group>
    </Group>
  );
}
