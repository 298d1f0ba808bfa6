import { LANGUAGES } from '@/i18n/languages';
import { resources } from '@/i18n/resources';
import { parseLimit } from '@/utils/parseLimit';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return Object.fromEntries(flattenTexts(resources[language].translation));
}

/** Returns the English texts under the keys that the plural rules of `language` need. */
function getExpectedTexts(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(getTexts('en'))
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      pluralCategories.map(category => [
        key.replace(/_other$/, `_${category}`),
        text,
      ]),
    );
  return Object.fromEntries(entries);
}

function listPlaceholders(texts) {
  return Object.entries<string>(texts)
    .flatMap(([key, text]) =>
      (text.match(/{{.*?}}/g) ?? []).map(
        placeholder => `${key} ${placeholder}`,
      ),
    )
    .sort();
}

describe.each(LANGUAGES)('%s', language => {
  const texts = getTexts(language);
  const expectedTexts = getExpectedTexts(language);

  test('has the English keys, each plural in all forms of the language', () => {
    expect(Object.keys(texts).sort()).toEqual(
      Object.keys(expectedTexts).sort(),
    );
  });

  test('has the English placeholders', () => {
    // Arabic expresses these three counts by the form of the noun.
    const isRequired = entry =>
      language !== 'ar' || !/_(zero|one|two) {{count/.test(entry);

    expect(listPlaceholders(texts).filter(isRequired)).toEqual(
      listPlaceholders(expectedTexts).filter(isRequired),
    );
  });

  test.each([
    ['KB', 2000],
    ['MB', 2_000_000],
  ])('spells %s as the limit field reads it', (unit, maxBytes) => {
    const text = `2 ${texts[`export.limit.units.${unit}`]}`;

    expect(parseLimit({ text, unit: 'MB' })).toMatchObject({ maxBytes });
  });
});
