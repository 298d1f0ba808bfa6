import { Canvas, Group, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useEngine } from '@/contexts/AppContext';
import { recordRedaction, type PagePreview } from '@/engine/edit/preview';
import { computeScene, findEditableOverlay } from '@/engine/edit/scene';
import { computeZoomOffset, panZoom } from '@/engine/edit/zoom';
import type { Size } from '@/types/geometry';
import { AccessibleScene } from './AccessibleScene';
import { CropFrame } from './CropFrame';
import { PageDrawing } from './PageDrawing';
import { SelectionFrame } from './SelectionFrame';
import { StraightenGrid } from './StraightenGrid';
import type { PageEditor } from './usePageEditor';
import { usePageGestures } from './usePageGestures';

interface Props {
  editor: PageEditor;
  preview: PagePreview;
  annotationPictures: Map<string, SkPicture>;
  viewportSize: Size;
}

/** The zoomable page with the controls of the selected tool. */
export function PageCanvas({
  editor,
  preview,
  annotationPictures,
  viewportSize,
}: Props): ReactNode {
  const { skia } = useEngine();
  const { page, tool, zoom } = editor;
  const scene = useMemo(
    () => computeScene(page, tool, viewportSize),
    [page, tool, viewportSize],
  );
  const redactionPicture = useMemo(() => recordRedaction(skia), [skia]);
  const { gesture, draftState } = usePageGestures(editor, scene);
  const selectedOverlay = findEditableOverlay(scene, editor.selectedOverlayId);

  // A new viewport size or page shape changes how far the page can pan.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      zoom.set(panZoom(scene, zoom.get(), { x: 0, y: 0 }));
    });
  }, [zoom, scene]);

  const zoomTransform = useDerivedValue(() => {
    const { x, y } = computeZoomOffset(scene, zoom.get());
    return [{ translateX: x }, { translateY: y }, { scale: zoom.get().scale }];
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: zoomTransform.get(),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Canvas style={styles.fill}>
          <Group
            transform={[
              { translateX: viewportSize.width / 2 },
              { translateY: viewportSize.height / 2 },
            ]}
          >
            <Group transform={zoomTransform}>
              <PageDrawing
                scene={scene}
                preview={preview}
                annotationPictures={annotationPictures}
                redactionPicture={redactionPicture}
                draftState={draftState}
                savedDegrees={page.straighten}
                liveDegrees={editor.straightenDegrees}
              />
              {tool === 'crop' && (
                <CropFrame scene={scene} draftState={draftState} zoom={zoom} />
              )}
              {tool === 'rotate' && (
                <StraightenGrid pageRect={scene.pageRect} />
              )}
              {selectedOverlay && (
                <SelectionFrame
                  key={selectedOverlay.id}
                  overlay={selectedOverlay}
                  draftState={draftState}
                  zoom={zoom}
                />
              )}
            </Group>
          </Group>
        </Canvas>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <AccessibleScene editor={editor} scene={scene} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
