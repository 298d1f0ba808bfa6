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
  const opacity = useDerivedValue(() => Number(activeIndex.get() !== null));
  const corner = useDerivedValue(() => quad.get()[activeIndex.get() ?? 0]);
  const lensTransform = useDerivedValue(() => [
    {
      translateX:
        corner.get().x < canvasWidth / 2
          ? canvasWidth - CENTER_INSET
          : CENTER_INSET,
    },
    { translateY: CENTER_INSET },
  ]);
  const contentTransform = useDerivedValue(() => [
    { scale: ZOOM },
    { translateX: -corner.get().x },
    { translateY: -corner.get().y },
  ]);

  return (
    <Group transform={lensTransform} opacity={opacity}>
      <Circle cx={0} cy={0} r={RADIUS + 4} color={pageColors.mask} />
      <Circle cx={0} cy={0} r={RADIUS + 3} color={pageColors.paper} />
      <Group clip={LENS_CLIP}>
        <Fill color={darkColors.background} />
        <Group transform={contentTransform}>
          <SourceDrawing {...source} />
          <Path
            path={path}
            color={pageColors.handle}
            style="stroke"
            strokeWidth={2 / ZOOM}
          />
        </Group>
      </Group>
    </Group>
  );
}
