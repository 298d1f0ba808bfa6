import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { BACKGROUND_COLORS } from '@/engine/photo/resizeForm';
import { controlHeight, radius, spacing, useColors } from '@/theme';

interface Props {
  color: string;
  onChange: (color: string) => void;
}

export function BackgroundField({ color, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('photoResize.background');
  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.options}>
        {BACKGROUND_COLORS.map(({ name, value }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`photoResize.colors.${name}`)}
            aria-checked={value === color}
            onPress={() => onChange(value)}
            style={[
              styles.option,
              value === color && { borderColor: colors.accent },
            ]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: value, borderColor: colors.inputBorder },
              ]}
            />
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('photoResize.backgroundHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    width: controlHeight.minimum,
    height: controlHeight.minimum,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: radius.pill, borderWidth: 1 },
});
