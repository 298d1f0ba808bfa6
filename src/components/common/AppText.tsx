import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import {
  typography,
  useColors,
  type ColorRole,
  type TextVariant,
} from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** React Native treats `left` as start. */
  align?: 'left' | 'center';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const writingDirection = useLayoutDirection();
  return (
    <Text
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, writingDirection },
        style,
      ]}
    />
  );
}
