import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import type { Point, Size } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** A scale about the viewport's centre, then a translation in points. */
type Zoom = { scale: number; x: number; y: number };

interface ImageZoom {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  onLayout(event: LayoutChangeEvent): void;
}

function clampTranslation({ scale, x, y }: Zoom, viewport: Size): Zoom {
  'worklet';
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return {
    scale,
    x: clampValue(x, -maxX, maxX),
    y: clampValue(y, -maxY, maxY),
  };
}

/** Changes the scale and keeps the content under `focus` in position. */
function scaleZoom(
  zoom: Zoom,
  targetScale: number,
  focus: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clampValue(targetScale, 1, MAX_SCALE);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  const x = focusX - ((focusX - zoom.x) * scale) / zoom.scale;
  const y = focusY - ((focusY - zoom.y) * scale) / zoom.scale;
  return clampTranslation({ scale, x, y }, viewport);
}

/** Pinch, pan and double-tap zoom for content that fills a viewport. */
export function useImageZoom(): ImageZoom {
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(event => {
    const scale = zoom.get().scale * event.scaleChange;
    const focus = { x: event.focalX, y: event.focalY };
    zoom.set(scaleZoom(zoom.get(), scale, focus, viewport.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      zoom.set(clampTranslation(moved, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(event => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleZoom(zoom.get(), scale, event, viewport.get())));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomStyle,
    onLayout: event => viewport.set(event.nativeEvent.layout),
  };
}
