import { resolveLanguage } from '@/i18n/languages';

test.each([
  ['de', ['fr-CA'], 'de'],
  ['system', ['fr-CA'], 'fr'],
  ['system', ['ja-JP', 'zh-Hans-CN'], 'zh'],
  ['system', ['in-ID'], 'id'],
  ['system', ['ja-JP'], 'en'],
])(
  'setting %s with device languages %j gives %s',
  (setting, deviceTags, expected) => {
    expect(resolveLanguage(setting, deviceTags)).toBe(expected);
  },
);
