import { computeDistance } from '@/engine/geometry/shapes';
import type { Point } from '@/types/geometry';

const MAX_TAP_DISTANCE = 10;

/** On a phone a drag cancels the press under it; a browser would still send a click. */
export function suppressClickAfterDrag(): void {
  let startPoint: Point = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    event => {
      startPoint = event;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        computeDistance(startPoint, event) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
