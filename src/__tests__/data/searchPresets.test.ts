import { DOCUMENT_PRESETS } from '@/data/presets';
import { searchPresets } from '@/data/searchPresets';
import { i18n } from '@/i18n';

const translateEnglish = i18n.getFixedT('en');

function searchValues(query, field, translations = {}) {
  const translators = [key => translations[key] ?? '', translateEnglish];
  const matches = searchPresets(DOCUMENT_PRESETS, query, translators);
  return [...new Set(matches.map(preset => preset[field]))];
}

test.each([
  [' CANADA ', ['CA']],
  ['Nigéria', ['NG']],
  ['İndia', ['IN']],
  ['US', ['US']],
  ['U.S.A.', ['US']],
  ['uk', ['GB']],
  ['Schengen', ['schengen', 'FR', 'FI']],
  ['Germany', ['schengen']],
])('%j finds the countries %j', (query, countries) => {
  expect(searchValues(query, 'country')).toEqual(countries);
});

test('finds a category', () => {
  expect(searchValues('housing', 'category')).toEqual(['housing']);
});

test('every word of the query must match', () => {
  expect(searchValues('nigeria job', 'id')).toEqual(['ng-dragnet-documents']);
});

test.each(['india evisa', 'india e-visa'])(
  '%j finds a hyphenated portal name',
  query => {
    expect(searchValues(query, 'id')).toEqual(['in-evisa-passport']);
  },
);

test.each([
  ['etats unis', 'États-Unis'],
  ['ولايات', 'الولايات المتحدة'],
  ['미국', '미국'],
  ['अमेरिका', 'संयुक्त राज्य अमेरिका'],
])('%s finds the translated name %s', (query, name) => {
  expect(
    searchValues(query, 'country', { 'presets.countries.US': name }),
  ).toEqual(['US']);
});

test('an empty query returns every preset', () => {
  expect(searchValues('', 'id')).toHaveLength(DOCUMENT_PRESETS.length);
});
