import { deviceLocale } from '@/services/device/deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pa-IN' }, { languageTag: 'en-GB' }],
  getCountry: () => 'CA',
}));

test('lists language tags in order of preference', () => {
  expect(deviceLocale.getLanguageTags()).toEqual(['pa-IN', 'en-GB']);
});

test("the region is the phone's, not that of its language", () => {
  expect(deviceLocale.getRegionCode()).toBe('CA');
});
