import { Paragraph } from '@shopify/react-native-skia';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { useServices } from '@/contexts/AppContext';
import type { FontSet } from '@/engine/render/fontSet';
import {
  layoutTypedSignature,
  type TypedSignature,
} from '@/engine/signature/typedSignature';
import { pageColors, radius, spacing, useColors } from '@/theme';
import { InkCanvas } from './InkCanvas';

const SAMPLE_HEIGHT = 76;

interface Props extends TypedSignature {
  fontSet: FontSet;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** The typed name in one script font. */
export function FontOption({
  fontSet,
  text,
  fontFamily,
  color,
  label,
  isSelected,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const { skia } = useServices();
  // The canvas draws on another thread, so garbage collection releases the paragraph.
  const paragraph = useMemo(
    () => layoutTypedSignature(skia, fontSet, { text, fontFamily, color }),
    [skia, fontSet, text, fontFamily, color],
  );
  const size = {
    width: paragraph.getMaxWidth(),
    height: paragraph.getHeight(),
  };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        { borderColor: isSelected ? colors.accent : colors.border },
      ]}
    >
      <InkCanvas contentSize={size} height={SAMPLE_HEIGHT}>
        <Paragraph paragraph={paragraph} x={0} y={0} width={size.width} />
      </InkCanvas>
      {isSelected && (
        <View style={styles.check}>
          <CircleCheck size={20} color={pageColors.handle} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: pageColors.paper,
  },
  check: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
