import { DOCUMENT_PRESETS, findPreset, PHOTO_PRESETS } from '@/data/presets';
import en from '@/i18n/locales/en.json';

const presets = [...DOCUMENT_PRESETS, ...PHOTO_PRESETS];

function listIds(predicate) {
  return presets.filter(predicate).map(preset => preset.id);
}

test('bundles at least 50 presets', () => {
  expect(presets.length).toBeGreaterThanOrEqual(50);
});

test('every id is unique', () => {
  expect(listIds(preset => findPreset(preset.id) !== preset)).toEqual([]);
});

test('findPreset returns null for a withdrawn id', () => {
  expect(findPreset('withdrawn')).toBeNull();
});

test.each(['CA', 'US', 'GB', 'AU', 'IN', 'NG', 'schengen'])(
  '%s has an immigration preset',
  country => {
    expect(DOCUMENT_PRESETS).toContainEqual(
      expect.objectContaining({ country, category: 'immigration' }),
    );
  },
);

test.each([
  ['categories', 'category'],
  ['countries', 'country'],
  ['items', 'item'],
  ['notes', 'notes'],
])('every text in %s is used by a preset', (group, field) => {
  expect(new Set(presets.flatMap(preset => preset[field] ?? []))).toEqual(
    new Set(Object.keys(en.presets[group])),
  );
});

test('a preset that names a portal has a source and a limit', () => {
  expect(
    listIds(({ title, source, maxBytes }) => title && !(source && maxBytes)),
  ).toEqual([]);
});

test('a general preset cites no source', () => {
  expect(listIds(({ title, source }) => !title && source)).toEqual([]);
});

test('minBytes is below maxBytes', () => {
  expect(
    listIds(({ minBytes, maxBytes }) => minBytes && minBytes >= maxBytes),
  ).toEqual([]);
});

test('every photo preset has a width and a height from 100 to 4000', () => {
  const sides = PHOTO_PRESETS.flatMap(({ pixelW, pixelH }) => [pixelW, pixelH]);

  expect(Math.min(...sides)).toBeGreaterThanOrEqual(100);
  expect(Math.max(...sides)).toBeLessThanOrEqual(4000);
});
