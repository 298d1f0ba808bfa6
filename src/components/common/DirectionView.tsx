import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/** Sets the layout direction of its children. A page and its overlays are always `ltr`. */
export function DirectionView({
  direction,
  style,
  ...props
}: Props): ReactNode {
  return <View {...props} style={[style, { direction }]} />;
}
