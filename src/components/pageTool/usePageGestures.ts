import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '@/contexts/AppContext';
import { normalizeRect } from '@/engine/edit/cropEdits';
import { computeDraggedQuad } from '@/engine/edit/dragEdits';
import {
  CROP_SHAPE_ID,
  findDragTarget,
  findOverlayNear,
  getShapeId,
  NEW_REDACTION_SHAPE_ID,
  type DragTarget,
} from '@/engine/edit/dragTarget';
import { addRedaction, updateOverlay } from '@/engine/edit/overlayEdits';
import {
  convertToSource,
  findEditableOverlay,
  type Scene,
} from '@/engine/edit/scene';
import {
  convertToScene,
  panZoom,
  scaleZoom,
  toggleZoom,
} from '@/engine/edit/zoom';
import { computeBounds } from '@/engine/geometry/shapes';
import type { Point, Quad } from '@/types/geometry';
import { createId } from '@/utils/createId';
import type { PageEditor } from './usePageEditor';

/** In screen points. A shorter movement is a tap. */
const MIN_DRAG_DISTANCE = 6;
const MAX_DOUBLE_TAP_DISTANCE = 24;

/** The outline under the finger, in scene coordinates. */
interface Draft {
  shapeId: string;
  quad: Quad;
  /**
   * The `Project.revision` that it edits. A released draft is drawn until the
   * saved revision replaces it, so the outline never jumps back in between.
   */
  revision: number;
}

export interface DraftState {
  draft: SharedValue<Draft | null>;
  revision: number;
}

/** Returns the outline of a shape: its draft during a drag, else `savedQuad`. */
export function useLiveQuad<Saved extends Quad | null>(
  { draft, revision }: DraftState,
  shapeId: string,
  savedQuad: Saved,
): DerivedValue<Quad | Saved> {
  return useDerivedValue(() => {
    const current = draft.get();
    return current?.shapeId === shapeId && current.revision === revision
      ? current.quad
      : savedQuad;
  });
}

/** One finger edits or pans, two fingers zoom and pan, a tap selects and a double tap zooms. */
export function usePageGestures(
  editor: PageEditor,
  scene: Scene,
): { gesture: ComposedGesture; draftState: DraftState } {
  const { haptics } = useServices();
  const { zoom, selectOverlay, editPage } = editor;
  const { revision } = editor.project;
  const selectedOverlay = findEditableOverlay(scene, editor.selectedOverlayId);
  const drag = useSharedValue<{ target: DragTarget; from: Point } | null>(null);
  const draft = useSharedValue<Draft | null>(null);

  function saveDraft({ shapeId, quad }: Draft): void {
    haptics.playEffect('selection');
    if (shapeId === CROP_SHAPE_ID) {
      const crop = normalizeRect(computeBounds(quad), scene.pageRect);
      editPage(page => ({ ...page, crop }));
      return;
    }
    const isNew = shapeId === NEW_REDACTION_SHAPE_ID;
    const overlay = {
      id: isNew ? createId() : shapeId,
      quad: convertToSource(scene, quad),
    };
    editPage(page =>
      isNew ? addRedaction(page, overlay) : updateOverlay(page, overlay),
    );
    selectOverlay(overlay.id);
  }

  function cancelDrag(): void {
    'worklet';
    drag.set(null);
    draft.set(null);
  }

  const pan = Gesture.Pan()
    .withTestId('page-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(event => {
      const from = convertToScene(scene, zoom.get(), event);
      const target = findDragTarget(
        scene,
        selectedOverlay,
        from,
        zoom.get().scale,
      );
      drag.set(target && { target, from });
    })
    .onStart(() => draft.set(null))
    .onChange(event => {
      if (event.numberOfPointers > 1) {
        cancelDrag();
      }
      const activeDrag = drag.get();
      if (!activeDrag) {
        zoom.set(
          panZoom(scene, zoom.get(), { x: event.changeX, y: event.changeY }),
        );
        return;
      }
      const { target, from } = activeDrag;
      const to = convertToScene(scene, zoom.get(), event);
      draft.set({
        quad: computeDraggedQuad(scene, target, from, to, zoom.get().scale),
        shapeId: getShapeId(target),
        revision,
      });
    })
    .onEnd((_event, isCompleted) => {
      const finalDraft = draft.get();
      if (finalDraft && isCompleted) {
        scheduleOnRN(saveDraft, finalDraft);
      } else {
        cancelDrag();
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .onStart(cancelDrag)
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        scaleZoom(scene, zoom.get(), scaleChange, { x: focalX, y: focalY }),
      );
    });

  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .onStart(event => {
      const point = convertToScene(scene, zoom.get(), event);
      const overlay = findOverlayNear(scene, point, zoom.get().scale);
      scheduleOnRN(selectOverlay, overlay?.id ?? null);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(event => zoom.set(toggleZoom(scene, zoom.get(), event)));

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pan, pinch),
      Gesture.Simultaneous(tap, doubleTap),
    ),
    draftState: { draft, revision },
  };
}
