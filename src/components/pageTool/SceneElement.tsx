import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  createActionProps,
  type AccessibilityAction,
} from '@/components/common/accessibilityActions';
import type { Scene } from '@/engine/edit/scene';
import type { Rect } from '@/types/geometry';

interface Props extends ViewProps {
  scene: Scene;
  /** In scene coordinates. */
  rect: Rect;
  actions?: AccessibilityAction[];
}

/** An invisible view that exposes one part of the canvas to screen readers. */
export function SceneElement({
  scene: { viewportSize },
  rect,
  actions = [],
  ...props
}: Props): ReactNode {
  return (
    <View
      accessible
      {...props}
      {...createActionProps(actions)}
      style={[
        styles.element,
        {
          left: viewportSize.width / 2 + rect.x,
          top: viewportSize.height / 2 + rect.y,
          width: rect.w,
          height: rect.h,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  element: { position: 'absolute' },
});
