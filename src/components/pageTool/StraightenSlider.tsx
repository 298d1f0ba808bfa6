import Slider from '@react-native-community/slider';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createActionProps } from '@/components/common/accessibilityActions';
import { AppText } from '@/components/common/AppText';
import { DirectionView } from '@/components/common/DirectionView';
import { IconButton } from '@/components/common/IconButton';
import { MAX_STRAIGHTEN_DEGREES } from '@/engine/project/geometryEdits';
import { controlHeight, spacing, useColors } from '@/theme';
import { clampValue } from '@/utils/clampValue';

/** The step of one screen reader action. */
const STEP_DEGREES = 0.5;

/** The slider counts from -15 degrees, because it treats a `value` of 0 as unset. */
function convertToDegrees(sliderValue: number): number {
  return (Math.round(10 * sliderValue) - 10 * MAX_STRAIGHTEN_DEGREES) / 10;
}

interface Props {
  savedDegrees: number;
  onSlide: (degrees: number) => void;
  onSave: (degrees: number) => void;
}

export function StraightenSlider({
  savedDegrees,
  onSlide,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [draggedDegrees, setDraggedDegrees] = useState<number | null>(null);
  const degrees = draggedDegrees ?? savedDegrees;
  const label = t('pageTool.rotate.straighten');
  const valueText = t('pageTool.rotate.degrees', { value: degrees });

  function addDegrees(step: number): void {
    onSave(
      clampValue(
        savedDegrees + step,
        -MAX_STRAIGHTEN_DEGREES,
        MAX_STRAIGHTEN_DEGREES,
      ),
    );
  }

  return (
    <View style={styles.row}>
      {/* TalkBack moves the native slider without completing a slide, which would save nothing. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        {...createActionProps([
          { name: 'increment', performAction: () => addDegrees(STEP_DEGREES) },
          { name: 'decrement', performAction: () => addDegrees(-STEP_DEGREES) },
        ])}
        style={styles.control}
      >
        <View style={styles.caption}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="captionStrong">{valueText}</AppText>
        </View>
        <DirectionView aria-hidden direction="ltr">
          <Slider
            minimumValue={0}
            maximumValue={2 * MAX_STRAIGHTEN_DEGREES}
            step={0.1}
            value={savedDegrees + MAX_STRAIGHTEN_DEGREES}
            onValueChange={value => {
              setDraggedDegrees(convertToDegrees(value));
              onSlide(convertToDegrees(value));
            }}
            onSlidingComplete={value => {
              setDraggedDegrees(null);
              onSave(convertToDegrees(value));
            }}
            minimumTrackTintColor={colors.inputBorder}
            maximumTrackTintColor={colors.inputBorder}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </DirectionView>
      </View>
      <IconButton
        icon={CircleX}
        label={t('pageTool.rotate.reset')}
        disabled={degrees === 0}
        onPress={() => onSave(0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  control: { flex: 1 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
  },
  slider: { height: controlHeight.minimum },
});
