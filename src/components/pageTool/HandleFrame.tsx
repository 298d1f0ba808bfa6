import { Group, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import {
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { Zoom } from '@/engine/edit/zoom';
import { pageColors } from '@/theme';
import type { Point, Quad } from '@/types/geometry';

const LINE_WIDTH = 1.5;
const HANDLE_DIAMETER = 12;
const BORDER_DIAMETER = 16;

interface Props {
  quad: DerivedValue<Quad>;
  zoom: SharedValue<Zoom>;
  /** Adds a handle in the middle of each side. */
  hasSideHandles?: boolean;
}

function listMidpoints(quad: Quad): Point[] {
  'worklet';
  return quad.map(({ x, y }, index) => {
    const next = quad[(index + 1) % 4];
    return { x: (x + next.x) / 2, y: (y + next.y) / 2 };
  });
}

/** An outline with round handles that keep their size on screen at any zoom. */
export function HandleFrame({ quad, zoom, hasSideHandles }: Props): ReactNode {
  const outline = useDerivedValue(() => [...quad.get(), quad.get()[0]]);
  const handles = useDerivedValue(() => [
    ...quad.get(),
    ...(hasSideHandles ? listMidpoints(quad.get()) : []),
  ]);
  const lineWidth = useDerivedValue(() => LINE_WIDTH / zoom.get().scale);
  const borderWidth = useDerivedValue(() => BORDER_DIAMETER / zoom.get().scale);
  const handleWidth = useDerivedValue(() => HANDLE_DIAMETER / zoom.get().scale);
  return (
    <Group style="stroke" strokeCap="round" color={pageColors.handle}>
      <Points mode="polygon" points={outline} strokeWidth={lineWidth} />
      <Points
        mode="points"
        points={handles}
        strokeWidth={borderWidth}
        color={pageColors.paper}
      />
      <Points mode="points" points={handles} strokeWidth={handleWidth} />
    </Group>
  );
}
