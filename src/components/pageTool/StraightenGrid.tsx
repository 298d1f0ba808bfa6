import { Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { pageColors } from '@/theme';
import type { Point, Rect } from '@/types/geometry';

const CELL_SIZE = 32;

/** Horizontal and vertical lines to align the page's content with. */
export function StraightenGrid({
  pageRect: { x, y, w, h },
}: {
  pageRect: Rect;
}): ReactNode {
  const endpoints: Point[] = [];
  for (let offset = (w / 2) % CELL_SIZE; offset < w; offset += CELL_SIZE) {
    endpoints.push({ x: x + offset, y }, { x: x + offset, y: y + h });
  }
  for (let offset = (h / 2) % CELL_SIZE; offset < h; offset += CELL_SIZE) {
    endpoints.push({ x, y: y + offset }, { x: x + w, y: y + offset });
  }
  return (
    <Points
      mode="lines"
      points={endpoints}
      color={pageColors.handle}
      opacity={0.4}
      strokeWidth={0.5}
    />
  );
}
