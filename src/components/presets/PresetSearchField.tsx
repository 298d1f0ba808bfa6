import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { controlHeight, radius, spacing, typography, useColors } from '@/theme';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function PresetSearchField({ query, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  return (
    <View style={styles.field}>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon icon={Search} color="textSecondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={t('presets.search')}
        placeholder={t('presets.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={[
          styles.input,
          { textAlign, color: colors.text, borderColor: colors.inputBorder },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg },
  icon: {
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
    paddingHorizontal: spacing.lg,
  },
  input: {
    minHeight: controlHeight.minimum,
    paddingHorizontal: controlHeight.minimum,
    borderRadius: radius.pill,
    borderWidth: 1,
    fontSize: typography.body.fontSize,
  },
});
