import {
  Fill,
  Group,
  Picture,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { NEW_REDACTION_SHAPE_ID } from '@/engine/edit/dragTarget';
import type { PagePreview } from '@/engine/edit/preview';
import type { Scene } from '@/engine/edit/scene';
import {
  composeMatrices,
  createQuadTransform,
  createRotation,
  createScale,
} from '@/engine/geometry/matrix';
import { pageColors } from '@/theme';
import type { Quad } from '@/types/geometry';
import { useLiveQuad, type DraftState } from './usePageGestures';

interface OverlayProps {
  id: string;
  /** Null draws nothing until there is a draft. */
  quad: Quad | null;
  picture: SkPicture | undefined;
  draftState: DraftState;
}

function OverlayPicture({
  id,
  quad,
  picture,
  draftState,
}: OverlayProps): ReactNode {
  const liveQuad = useLiveQuad(draftState, id, quad);
  const matrix = useDerivedValue(() => {
    const corners = liveQuad.get();
    return corners ? createQuadTransform(corners) : createScale(0, 0);
  });
  return (
    <Group matrix={matrix}>{picture && <Picture picture={picture} />}</Group>
  );
}

interface Props {
  scene: Scene;
  preview: PagePreview;
  annotationPictures: Map<string, SkPicture>;
  redactionPicture: SkPicture;
  draftState: DraftState;
  /** The straighten angle in `scene`. */
  savedDegrees: number;
  /** The straighten angle to show. */
  liveDegrees: SharedValue<number>;
}

/** The page and its overlays, stacked as in the export. */
export function PageDrawing({
  scene,
  preview,
  annotationPictures,
  redactionPicture,
  draftState,
  savedDegrees,
  liveDegrees,
}: Props): ReactNode {
  const { x, y, w, h } = scene.pageRect;
  const liveRotation = useDerivedValue(() => createRotation(liveDegrees.get()));
  const overlays = [
    ...scene.annotations.map(overlay => ({
      ...overlay,
      picture: annotationPictures.get(overlay.id),
    })),
    ...scene.redactions.map(overlay => ({
      ...overlay,
      picture: redactionPicture,
    })),
    { id: NEW_REDACTION_SHAPE_ID, quad: null, picture: redactionPicture },
  ];
  return (
    <Group clip={{ x, y, width: w, height: h }}>
      <Fill color={pageColors.paper} />
      <Group matrix={liveRotation}>
        <Group matrix={createRotation(-savedDegrees)}>
          <Group
            matrix={composeMatrices(
              preview.pictureToSource,
              scene.sourceToScene,
            )}
          >
            <Picture picture={preview.picture} />
          </Group>
          {overlays.map(overlay => (
            <OverlayPicture
              key={overlay.id}
              {...overlay}
              draftState={draftState}
            />
          ))}
        </Group>
      </Group>
    </Group>
  );
}
