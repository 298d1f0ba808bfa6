import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useColors, type ColorRole } from '@/theme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isDirectional,
}: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useLayoutDirection() === 'rtl' && isDirectional;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
