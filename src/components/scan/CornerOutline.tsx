import { Circle, Group, Path, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import {
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { isValidOutline } from '@/engine/edit/cornerGeometry';
import { lightColors, pageColors } from '@/theme';
import type { Quad, Rect as PhotoRect } from '@/types/geometry';

const RING_RADIUS = 14;

interface RingProps {
  quad: SharedValue<Quad>;
  index: number;
  color: DerivedValue<string>;
}

/** Hollow, so that the corner of the sheet stays visible. */
function CornerRing({ quad, index, color }: RingProps): ReactNode {
  const center = useDerivedValue(() => quad.get()[index]);
  const circle = { c: center, r: RING_RADIUS };
  return (
    <>
      <Circle {...circle} color={pageColors.paper} opacity={0.3} />
      <Circle
        {...circle}
        color={pageColors.paper}
        style="stroke"
        strokeWidth={6}
      />
      <Circle {...circle} color={color} style="stroke" strokeWidth={3} />
    </>
  );
}

interface Props {
  quad: SharedValue<Quad>;
  /** `quad` as an SVG path. */
  path: DerivedValue<string>;
  photoRect: PhotoRect;
}

/** Dims the photo outside `quad` and draws its sides and corners, in red while it is invalid. */
export function CornerOutline({ quad, path, photoRect }: Props): ReactNode {
  const { x, y, w, h } = photoRect;
  const color = useDerivedValue(() =>
    isValidOutline(quad.get()) ? pageColors.handle : lightColors.danger,
  );
  return (
    <>
      <Group clip={path} invertClip>
        <Rect x={x} y={y} width={w} height={h} color={pageColors.mask} />
      </Group>
      <Group style="stroke" strokeJoin="round">
        <Path path={path} color={pageColors.paper} strokeWidth={4} />
        <Path path={path} color={color} strokeWidth={2} />
      </Group>
      {[0, 1, 2, 3].map(index => (
        <CornerRing key={index} quad={quad} index={index} color={color} />
      ))}
    </>
  );
}
