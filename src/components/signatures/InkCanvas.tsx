import { Canvas, FitBox } from '@shopify/react-native-skia';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasuredView } from '@/components/common/MeasuredView';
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
  return (
    <View aria-hidden style={[styles.container, { height }]}>
      <MeasuredView>
        {({ width }) => (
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
        )}
      </MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  canvas: { flex: 1 },
});
