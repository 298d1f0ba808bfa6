import { Canvas, FitBox } from '@shopify/react-native-skia';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import type { Size } from '@/types/geometry';

/** Room for the swashes of a script font. */
const INSET = { x: spacing.xl, y: spacing.md };

interface Props {
  contentSize: Size;
  height: number;
}

/** Scales Skia `children` of `contentSize` to fit the available width and `height`. */
export function InkCanvas({
  contentSize,
  height,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height }]}
    >
      <Canvas style={styles.canvas}>
        <FitBox
          src={{ x: 0, y: 0, ...contentSize }}
          dst={{
            ...INSET,
            width: width - 2 * INSET.x,
            height: height - 2 * INSET.y,
          }}
        >
          {children}
        </FitBox>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  canvas: { flex: 1 },
});
