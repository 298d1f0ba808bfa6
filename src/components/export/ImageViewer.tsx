import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useServices } from '@/contexts/AppContext';
import type { PdfViewerProps } from '@/services/pdfViewer';
import { getBaseName } from '@/utils/filePath';
import { useImageZoom } from './useImageZoom';

/** The counterpart of `PdfViewer` for a JPG. */
export function ImageViewer({
  path,
  onLoad,
  onError,
}: PdfViewerProps): ReactNode {
  const { fileSystem } = useServices();
  const { gesture, zoomStyle, onLayout } = useImageZoom();
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={styles.viewport} onLayout={onLayout}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={getBaseName(path)}
            source={{ uri: fileSystem.getFileUri(path) }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => onLoad()}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
});
