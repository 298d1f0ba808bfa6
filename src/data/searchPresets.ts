import type { TFunction } from 'i18next';
import type { Preset, PresetCountry } from '@/types/preset';
import { removeAccents } from '@/utils/removeAccents';
import { getCountryName, getPresetName } from './presetNames';

const SCHENGEN_MEMBERS =
  'Austria Belgium Bulgaria Croatia Czechia Denmark Estonia Finland France Germany Greece ' +
  'Hungary Iceland Italy Latvia Liechtenstein Lithuania Luxembourg Malta Netherlands Norway ' +
  'Poland Portugal Romania Slovakia Slovenia Spain Sweden Switzerland';

const COUNTRY_ALIASES: Partial<Record<PresetCountry, string>> = {
  AU: 'Australian',
  CA: 'Canadian',
  FI: 'Schengen Europe EU',
  FR: 'French Schengen Europe EU',
  GB: 'UK GB Great Britain British England',
  IN: 'Indian',
  NG: 'Nigerian',
  NZ: 'NZ',
  US: 'US USA American',
  schengen: `Europe EU VFS ${SCHENGEN_MEMBERS}`,
};

/** Chinese has no spaces, and Arabic and Korean attach articles and compounds to a word. */
const INFIX_SCRIPTS = /[\u0600-\u06FF\u1100-\u11FF\u4E00-\u9FFF]/;

function splitWords(text: string): string[] {
  return (
    removeAccents(text)
      .toLowerCase()
      .replace(/\./g, '')
      .match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? []
  );
}

function listKeywords(preset: Preset, translators: TFunction[]): string[] {
  const { title, country, category, item } = preset;
  const texts = translators.flatMap(t => [
    getPresetName(preset, t),
    getCountryName(country, t),
    t(`presets.categories.${category}`),
    t(`presets.items.${item}`),
  ]);
  const aliases = [
    country && COUNTRY_ALIASES[country],
    title?.replace(/-/g, ''),
  ];
  return splitWords([...texts, ...aliases].join(' '));
}

/**
 * Returns the presets that match every word of `query` in the language of any
 * of `translators`, ignoring case and accents.
 */
export function searchPresets(
  presets: Preset[],
  query: string,
  translators: TFunction[],
): Preset[] {
  const queryWords = splitWords(query);
  return presets.filter(preset => {
    const keywords = listKeywords(preset, translators);
    return queryWords.every(word =>
      keywords.some(keyword =>
        INFIX_SCRIPTS.test(word)
          ? keyword.includes(word)
          : keyword.startsWith(word),
      ),
    );
  });
}
