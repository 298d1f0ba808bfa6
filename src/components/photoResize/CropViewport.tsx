import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scaleToDimension } from '@/engine/geometry/shapes';
import { controlHeight, pageColors, radius } from '@/theme';
import type { Size } from '@/types/geometry';
import { useCropGestures, type CropProps } from './useCropGestures';

/** The photo is laid out once at this size in points and then transformed, so it is decoded once. */
const PHOTO_VIEW_DIMENSION = 512;
/** A handle's touch area lies mostly outside the frame, which leaves the inside for moving. */
const HANDLE_OUTSET = 28;
const HANDLE_DIAMETER = 16;
/** Longer than any viewport. */
const MASK_LENGTH = 2000;

const CORNERS = [
  { x: -1, y: -1, position: { left: 0, top: 0 } },
  { x: 1, y: -1, position: { right: 0, top: 0 } },
  { x: 1, y: 1, position: { right: 0, bottom: 0 } },
  { x: -1, y: 1, position: { left: 0, bottom: 0 } },
];

const MASK_SIDES = [
  {
    top: -MASK_LENGTH,
    bottom: '100%',
    left: -MASK_LENGTH,
    right: -MASK_LENGTH,
  },
  {
    top: '100%',
    bottom: -MASK_LENGTH,
    left: -MASK_LENGTH,
    right: -MASK_LENGTH,
  },
  { top: 0, bottom: 0, left: -MASK_LENGTH, right: '100%' },
  { top: 0, bottom: 0, left: '100%', right: -MASK_LENGTH },
] as const;

interface Props extends CropProps {
  photoUri: string;
  backgroundColor: string;
  viewportSize: Size;
}

/** From back to front: the background colour, the photo, the mask and the frame. */
export function CropViewport({
  photoUri,
  backgroundColor,
  viewportSize,
  ...cropProps
}: Props): ReactNode {
  const { layout, frameGesture, createCornerGesture } = useCropGestures(
    cropProps,
    viewportSize,
  );
  const viewSize = scaleToDimension(
    cropProps.sizes.photoSize,
    PHOTO_VIEW_DIMENSION,
  );

  const photoStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = layout.get().photoRect;
    return {
      transform: [
        { translateX: x + (w - viewSize.width) / 2 },
        { translateY: y + (h - viewSize.height) / 2 },
        { scale: w / viewSize.width },
      ],
    };
  });

  const frameStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = layout.get().frameRect;
    return {
      left: x - HANDLE_OUTSET,
      top: y - HANDLE_OUTSET,
      width: w + 2 * HANDLE_OUTSET,
      height: h + 2 * HANDLE_OUTSET,
    };
  });

  return (
    <>
      <Animated.View style={[styles.frameLayer, frameStyle]}>
        <View style={[styles.fill, { backgroundColor }]} />
      </Animated.View>
      <Animated.View style={[styles.photo, viewSize, photoStyle]}>
        <Image
          source={{ uri: photoUri }}
          cachePolicy="memory"
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View style={[styles.frameLayer, frameStyle]}>
        <View style={styles.fill}>
          {MASK_SIDES.map((side, index) => (
            <View key={index} style={[styles.mask, side]} />
          ))}
          <GestureDetector gesture={frameGesture}>
            <View testID="crop-frame" style={styles.outline} />
          </GestureDetector>
        </View>
        {CORNERS.map(({ x, y, position }, index) => (
          <GestureDetector key={index} gesture={createCornerGesture({ x, y })}>
            <View style={[styles.handle, position]}>
              <View style={[styles.dot, position]} />
            </View>
          </GestureDetector>
        ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photo: { position: 'absolute', left: 0, top: 0 },
  frameLayer: { position: 'absolute', padding: HANDLE_OUTSET },
  mask: { position: 'absolute', backgroundColor: pageColors.mask },
  outline: { flex: 1, borderWidth: 1.5, borderColor: pageColors.paper },
  handle: {
    position: 'absolute',
    width: controlHeight.minimum,
    height: controlHeight.minimum,
  },
  dot: {
    position: 'absolute',
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    margin: HANDLE_OUTSET - HANDLE_DIAMETER / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: pageColors.paper,
    backgroundColor: pageColors.handle,
  },
});
