// Hermes lacks Intl.PluralRules, which i18next uses to choose plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { FALLBACK_LANGUAGE } from './languages';
import { resources } from './resources';

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
