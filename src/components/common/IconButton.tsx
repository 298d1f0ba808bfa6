import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { controlHeight } from '@/theme';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

interface Props extends IconProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  disabled,
  ...iconProps
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.button}
    >
      <Icon size={22} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlHeight.minimum,
    height: controlHeight.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
