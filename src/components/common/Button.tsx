import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  controlHeight,
  radius,
  spacing,
  useColors,
  type ColorRole,
} from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  Variant,
  { content: ColorRole; background?: ColorRole; border?: ColorRole }
> = {
  primary: { content: 'onAccent', background: 'accent' },
  secondary: { content: 'text', background: 'surface', border: 'border' },
  danger: { content: 'danger', background: 'dangerTint', border: 'danger' },
  text: { content: 'accent' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  disabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
}: Props): ReactNode {
  const colors = useColors();
  const { content, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} />}
      <AppText
        variant="label"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlHeight.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
});
