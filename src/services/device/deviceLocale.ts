import { getCountry, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../deviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegionCode: getCountry,
};
