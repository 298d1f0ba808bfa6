import type { TFunction } from 'i18next';
import type { Preset } from '@/types/preset';

export function getCountryName(
  country: Preset['country'],
  t: TFunction,
): string {
  return country ? t(`presets.countries.${country}`) : t('presets.anyCountry');
}

/** A general preset is named for its country, never for a portal. */
export function getPresetName(
  { title, country }: Preset,
  t: TFunction,
): string {
  return title ?? t('presets.general', { country: getCountryName(country, t) });
}
