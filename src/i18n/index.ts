// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { DeviceLocale } from '@/services/deviceLocale';
import { resolveLanguage } from './languages';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text is never rendered as HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();

/** `setting` is a language code, or `system`. */
export function applyLanguage(
  setting: string,
  deviceLocale: DeviceLocale,
): void {
  const language = resolveLanguage(setting, deviceLocale.getLanguageTags());
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}
