import type { DeviceLocale } from '@/services/LocaleService';

import { FALLBACK_LANGUAGE, LANGUAGES, type Language } from './languages';

const TRADITIONAL_CHINESE_COUNTRIES = ['TW', 'HK', 'MO'];

function getLanguageTag({ languageCode, scriptCode, countryCode = '' }: DeviceLocale): string {
  if (languageCode !== 'zh') return languageCode;
  const defaultScript = TRADITIONAL_CHINESE_COUNTRIES.includes(countryCode) ? 'Hant' : 'Hans';
  return `zh-${scriptCode ?? defaultScript}`;
}

function isLanguage(tag: string): tag is Language {
  return LANGUAGES.some((language) => language === tag);
}

/** Returns the first supported language in `deviceLocales`, or English. */
export function resolveLanguage(deviceLocales: DeviceLocale[]): Language {
  return deviceLocales.map(getLanguageTag).find(isLanguage) ?? FALLBACK_LANGUAGE;
}
