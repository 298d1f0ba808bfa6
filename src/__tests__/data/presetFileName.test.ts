import fc from 'fast-check';
import { createPresetFileName, suggestFileName } from '@/data/presetFileName';
import { DOCUMENT_PRESETS, findPreset } from '@/data/presets';
import { createPartFileName } from '@/utils/fileName';

test.each([
  ['ca-ircc-secure-account', 'Bank v1.2.pdf', 'IRCC_Bank_v1_2'],
  ['au-immiaccount', 'Nguyễn Đức (extract)', 'ImmiAccount_Nguyen_Duc_extract'],
  ['gb-eu-settlement', 'council_tax', 'EUSS-council-tax'],
  ['job-epso', 'My Diploma', 'EPSOMyDiploma'],
  ['us-uscis-online', 'جواز السفر', 'USCIS'],
  ['fr-france-visas', 'Visa papers', 'Visa-papers'],
])('%s names the project %j as %s', (id, projectName, expectedName) => {
  expect(createPresetFileName(findPreset(id), projectName)).toBe(expectedName);
});

test('every portal accepts the name that its preset fills in, also after a split', () => {
  const presets = DOCUMENT_PRESETS.filter(preset => preset.fileNameRule);
  const anyName = fc.oneof(
    fc.string({ maxLength: 200, size: 'max' }),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(anyName, projectName => {
      for (const preset of presets) {
        const name = createPresetFileName(preset, projectName);
        expect(suggestFileName(preset, name)).toBeNull();
        expect(
          suggestFileName(preset, createPartFileName(name, projectName, 12)),
        ).toBeNull();
      }
    }),
  );
});

test('suggests the closest accepted name for a refused one', () => {
  expect(suggestFileName(findPreset('au-immiaccount'), 'Relevé de mai')).toBe(
    'Releve_de_mai',
  );
});

test('suggests the preset name when no character of the typed name is accepted', () => {
  expect(suggestFileName(findPreset('au-immiaccount'), '护照')).toBe(
    'ImmiAccount',
  );
});

test('a typed extension does not count as a refused full stop', () => {
  expect(
    suggestFileName(findPreset('ca-ircc-secure-account'), 'Bank.pdf'),
  ).toBeNull();
});
