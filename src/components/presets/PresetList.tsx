import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ListRow } from '@/components/common/ListRow';
import { StatusView } from '@/components/common/StatusView';
import { getCountryName } from '@/data/presetNames';
import { searchPresets } from '@/data/searchPresets';
import { spacing, useColors } from '@/theme';
import type { Preset, PresetCategory } from '@/types/preset';
import { PresetRow } from './PresetRow';
import { PresetSearchField } from './PresetSearchField';

interface Props {
  presets: Preset[];
  selectedPreset: Preset | null;
  onSelect: (preset: Preset | null) => void;
}

/** `presets` by country, under a search field and a category filter. */
export function PresetList({
  presets,
  selectedPreset,
  onSelect,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<PresetCategory | 'all'>('all');

  const categories = [...new Set(presets.map(preset => preset.category))];
  const matches = searchPresets(
    presets.filter(
      preset => category === 'all' || preset.category === category,
    ),
    query,
    [t, i18n.getFixedT('en')],
  );
  const countries = [...new Set(matches.map(preset => preset.country))];
  const sections = countries.map(country => ({
    key: getCountryName(country, t),
    data: matches.filter(preset => preset.country === country),
  }));

  return (
    <>
      <View style={styles.filters}>
        <PresetSearchField query={query} onChange={setQuery} />
        {categories.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.categories}
          >
            <ChipGroup
              label={t('presets.category')}
              isLabelHidden
              options={[
                { value: 'all', label: t('presets.allCategories') },
                ...categories.map(value => ({
                  value,
                  label: t(`presets.categories.${value}`),
                })),
              ]}
              value={category}
              onChange={value => setCategory(value)}
            />
          </ScrollView>
        )}
      </View>
      <SectionList
        sections={sections}
        initialNumToRender={20}
        stickySectionHeadersEnabled
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderSectionHeader={({ section }) => (
          <AppText
            role="heading"
            variant="captionStrong"
            color="textSecondary"
            style={[styles.country, { backgroundColor: colors.background }]}
          >
            {section.key}
          </AppText>
        )}
        renderItem={({ item }) => (
          <PresetRow
            preset={item}
            isSelected={item === selectedPreset}
            onPress={() => onSelect(item)}
          />
        )}
        ListHeaderComponent={
          matches.length === presets.length ? (
            <ListRow
              label={t('presets.none')}
              isSelected={selectedPreset === null}
              onPress={() => onSelect(null)}
            />
          ) : null
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <StatusView
              icon={SearchX}
              title={t('presets.noMatchTitle')}
              message={t('presets.noMatchMessage')}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingVertical: spacing.sm },
  categories: { paddingHorizontal: spacing.lg },
  country: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  empty: { padding: spacing.xl },
});
