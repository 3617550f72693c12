/** Each interface language under its own name, in the order of the language sheet. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  ru: 'Русский',
  tr: 'Türkçe',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const FALLBACK_LANGUAGE = 'en';

/** VT323 has no Cyrillic or CJK glyphs. */
export const NON_LATIN_LANGUAGES: readonly string[] = ['ru', 'ja', 'ko', 'zh-Hans'];
