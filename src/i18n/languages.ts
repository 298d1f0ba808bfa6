/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ar: 'العربية',
  bn: 'বাংলা',
  de: 'Deutsch',
  es: 'Español',
  fa: 'فارسی',
  fil: 'Filipino',
  fr: 'Français',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  ko: '한국어',
  pa: 'ਪੰਜਾਬੀ',
  pt: 'Português',
  ru: 'Русский',
  sw: 'Kiswahili',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  zh: '简体中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Withdrawn ISO 639 codes that Android still reports. */
const LANGUAGE_ALIASES: Record<string, Language> = { in: 'id', tl: 'fil' };

function isLanguage(code: string): code is Language {
  return code in LANGUAGE_NAMES;
}

/** Returns `setting` if it is a language, else the first supported of `deviceTags`, else English. */
export function resolveLanguage(
  setting: string,
  deviceTags: string[],
): Language {
  const codes = [setting, ...deviceTags]
    .map(tag => tag.split('-')[0])
    .map(code => LANGUAGE_ALIASES[code] ?? code);
  return codes.find(isLanguage) ?? 'en';
}
