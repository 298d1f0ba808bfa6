import type { Quad } from '@/types/geometry';
import { constrainQuad, moveQuad, scaleQuad } from './quadEdits';
import type { Scene } from './scene';

/** In fractions of the page. */
const MOVE_DISTANCE = 0.02;
const SCALE_STEP = 1.25;

/** The offsets of a screen reader's move actions. */
export const MOVE_STEPS = [
  { name: 'moveUp', x: 0, y: -MOVE_DISTANCE },
  { name: 'moveDown', x: 0, y: MOVE_DISTANCE },
  { name: 'moveLeft', x: -MOVE_DISTANCE, y: 0 },
  { name: 'moveRight', x: MOVE_DISTANCE, y: 0 },
] as const;

const REDACTION_SCALES = [
  { name: 'increaseWidth', x: SCALE_STEP, y: 1 },
  { name: 'decreaseWidth', x: 1 / SCALE_STEP, y: 1 },
  { name: 'increaseHeight', x: 1, y: SCALE_STEP },
  { name: 'decreaseHeight', x: 1, y: 1 / SCALE_STEP },
] as const;

const ANNOTATION_SCALES = [
  { name: 'increaseSize', x: SCALE_STEP, y: SCALE_STEP },
  { name: 'decreaseSize', x: 1 / SCALE_STEP, y: 1 / SCALE_STEP },
] as const;

interface OverlayStep {
  name: (
    typeof MOVE_STEPS | typeof REDACTION_SCALES | typeof ANNOTATION_SCALES
  )[number]['name'];
  /** The overlay after the step, in scene coordinates. */
  quad: Quad;
}

/** Lists the fixed steps by which an overlay at `quad` moves and resizes without a drag. */
export function listOverlaySteps(
  { tool, pageRect }: Scene,
  quad: Quad,
): OverlayStep[] {
  const scales = tool === 'redact' ? REDACTION_SCALES : ANNOTATION_SCALES;
  return [
    ...MOVE_STEPS.map(({ name, x, y }) => ({
      name,
      quad: moveQuad(quad, { x: x * pageRect.w, y: y * pageRect.h }, pageRect),
    })),
    ...scales.map(({ name, x, y }) => ({
      name,
      quad: constrainQuad(scaleQuad(quad, 0, { x, y }), pageRect),
    })),
  ];
}
