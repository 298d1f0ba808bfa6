import { Group, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { CROP_SHAPE_ID } from '@/engine/edit/dragTarget';
import type { Scene } from '@/engine/edit/scene';
import type { Zoom } from '@/engine/edit/zoom';
import { computeBounds, convertRectToQuad } from '@/engine/geometry/shapes';
import { pageColors } from '@/theme';
import { HandleFrame } from './HandleFrame';
import { useLiveQuad, type DraftState } from './usePageGestures';

interface Props {
  scene: Scene;
  draftState: DraftState;
  zoom: SharedValue<Zoom>;
}

/** The crop's handles, and a mask over the part of the page that it removes. */
export function CropFrame({
  scene: { pageRect, cropRect },
  draftState,
  zoom,
}: Props): ReactNode {
  const quad = useLiveQuad(
    draftState,
    CROP_SHAPE_ID,
    convertRectToQuad(cropRect),
  );
  const clip = useDerivedValue(() => {
    const { x, y, w, h } = computeBounds(quad.get());
    return { x, y, width: w, height: h };
  });
  return (
    <>
      <Group clip={clip} invertClip>
        <Rect
          x={pageRect.x}
          y={pageRect.y}
          width={pageRect.w}
          height={pageRect.h}
          color={pageColors.mask}
        />
      </Group>
      <HandleFrame quad={quad} zoom={zoom} hasSideHandles />
    </>
  );
}
