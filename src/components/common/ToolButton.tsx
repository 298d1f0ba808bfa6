import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { controlHeight, radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Beyond this, a toolbar's labels would leave no room for the page. */
const MAX_FONT_SCALE = 1.4;

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Makes the button a tab. */
  isSelected?: boolean;
  disabled?: boolean;
}

/** An icon over its label, for a row of tools. */
export function ToolButton({
  icon,
  label,
  onPress,
  isSelected,
  disabled,
}: Props): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isSelected && { backgroundColor: colors.accentTint },
      ]}
    >
      <Icon icon={icon} size={22} color={contentColor} />
      <AppText
        variant="caption"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: controlHeight.minimum,
    minHeight: controlHeight.button,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
});
