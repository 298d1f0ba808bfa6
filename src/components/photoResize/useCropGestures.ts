import { useEffect } from 'react';
import {
  Gesture,
  type PanGesture,
  type SimultaneousGesture,
} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  dragFrameCorner,
  moveFrame,
  scaleFrame,
  snapFrame,
  type CropFrame,
  type CropSizes,
} from '@/engine/photo/cropFrame';
import { computeCropLayout, type CropLayout } from '@/engine/photo/cropLayout';
import type { Point, Size } from '@/types/geometry';

export interface CropProps {
  frame: CropFrame;
  sizes: CropSizes;
  onChange: (frame: CropFrame) => void;
}

interface CropGestures {
  layout: DerivedValue<CropLayout>;
  frameGesture: SimultaneousGesture;
  createCornerGesture(corner: Point): PanGesture;
}

/** The frame follows the fingers on the UI thread, and `onChange` gets it when they lift. */
export function useCropGestures(
  { frame, sizes, onChange }: CropProps,
  viewportSize: Size,
): CropGestures {
  const liveFrame = useSharedValue(frame);
  const dragStart = useSharedValue({ frame, pointsPerPixel: 1 });
  const pinchStartScale = useSharedValue(frame.scale);
  const layout = useDerivedValue(() =>
    computeCropLayout(liveFrame.get(), sizes, viewportSize),
  );

  useEffect(() => liveFrame.set(frame), [liveFrame, frame]);

  function commitFrame(): void {
    'worklet';
    scheduleOnRN(onChange, liveFrame.get());
  }

  /** `dragFrame` is a worklet, and its `offset` is in photo pixels. */
  function createDragGesture(
    dragFrame: (startFrame: CropFrame, offset: Point) => CropFrame,
  ): PanGesture {
    // With no minimum distance, the drag activates before the scroll view can.
    return Gesture.Pan()
      .minDistance(0)
      .averageTouches(true)
      .onStart(() => {
        const { pointsPerPixel } = layout.get();
        dragStart.set({ frame: liveFrame.get(), pointsPerPixel });
      })
      .onUpdate(({ translationX, translationY }) => {
        const start = dragStart.get();
        const draggedFrame = dragFrame(start.frame, {
          x: translationX / start.pointsPerPixel,
          y: translationY / start.pointsPerPixel,
        });
        liveFrame.set(snapFrame(draggedFrame, sizes));
      })
      .onEnd(commitFrame);
  }

  const moveGesture = createDragGesture(({ center }, offset) => {
    'worklet';
    return moveFrame({ center, scale: liveFrame.get().scale }, sizes, offset);
  }).withTestId('move-crop-frame');

  const pinchGesture = Gesture.Pinch()
    .onStart(() => pinchStartScale.set(liveFrame.get().scale))
    .onUpdate(({ scale }) => {
      const startFrame = { ...liveFrame.get(), scale: pinchStartScale.get() };
      liveFrame.set(snapFrame(scaleFrame(startFrame, sizes, scale), sizes));
    })
    .onEnd(commitFrame);

  return {
    layout,
    frameGesture: Gesture.Simultaneous(moveGesture, pinchGesture),
    createCornerGesture: corner =>
      createDragGesture((startFrame, offset) => {
        'worklet';
        return dragFrameCorner(startFrame, sizes, corner, offset);
      }),
  };
}
