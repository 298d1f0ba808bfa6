import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { controlHeight, radius, spacing, typography, useColors } from '@/theme';
import { AppText } from './AppText';

interface Props extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown under the field unless there is an error. */
  hint?: string;
  error?: string;
  /** Shown beside the input, at its end. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  ...inputProps
}: Props): ReactNode {
  const colors = useColors();
  // Unlike Text, TextInput treats left and right as physical sides.
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  const hasError = error !== undefined;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          // iOS keeps the caret above the keyboard only if the parent does the scrolling.
          scrollEnabled={false}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {
              textAlign,
              color: colors.text,
              backgroundColor: colors.surface,
              borderColor: hasError ? colors.danger : colors.inputBorder,
            },
          ]}
        />
        {accessory}
      </View>
      {hasError && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    fontSize: typography.heading.fontSize,
  },
  multiline: { minHeight: 2 * controlHeight.button, textAlignVertical: 'top' },
});
