import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { MeasuredView } from '@/components/common/MeasuredView';
import { useServices } from '@/contexts/AppContext';
import {
  computeZoomOffset,
  INITIAL_ZOOM,
  panZoom,
  scaleZoom,
  toggleZoom,
  type Zoom,
  type ZoomArea,
} from '@/engine/edit/zoom';
import { convertSizeToRect, fitSizeInRect } from '@/engine/geometry/shapes';
import type { PdfViewerProps } from '@/services/pdfViewer';
import type { Size } from '@/types/geometry';
import { getBaseName } from '@/utils/filePath';

function createZoomGesture(
  area: ZoomArea,
  zoom: SharedValue<Zoom>,
): ComposedGesture {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(
      scaleZoom(area, zoom.get(), scaleChange, { x: focalX, y: focalY }),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(area, zoom.get(), { x: changeX, y: changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(event => zoom.set(toggleZoom(area, zoom.get(), event)));
  return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
}

function ZoomableImage({
  path,
  onLoad,
  onError,
  viewportSize,
}: PdfViewerProps & { viewportSize: Size }): ReactNode {
  const { fileSystem } = useServices();
  const [imageSize, setImageSize] = useState(viewportSize);
  const zoom = useSharedValue(INITIAL_ZOOM);
  const bounds = convertSizeToRect(viewportSize);
  const area = {
    viewportSize,
    bounds,
    pageRect: fitSizeInRect(imageSize, bounds),
  };

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = computeZoomOffset(area, zoom.get());
    const { scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={createZoomGesture(area, zoom)}>
      <View collapsable={false} style={[styles.fill, styles.viewport]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={getBaseName(path)}
            source={{ uri: fileSystem.getFileUri(path) }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => {
              setImageSize(source);
              onLoad();
            }}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** The counterpart of `PdfViewer` for a JPG: pinch, pan and double-tap zoom. */
export function ImageViewer(props: PdfViewerProps): ReactNode {
  return (
    <MeasuredView>
      {size => <ZoomableImage {...props} viewportSize={size} />}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { overflow: 'hidden', pointerEvents: 'box-only' },
});
