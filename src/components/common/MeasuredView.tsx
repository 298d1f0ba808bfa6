import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DirectionView } from './DirectionView';
import type { Size } from '@/types/geometry';

interface Props {
  testID?: string;
  children: (size: Size) => ReactNode;
}

/** A left-to-right area that fills its parent and renders `children` once its size is known. */
export function MeasuredView({ testID, children }: Props): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <DirectionView
      testID={testID}
      direction="ltr"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.fill}
    >
      {size.width > 0 && size.height > 0 && children(size)}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
