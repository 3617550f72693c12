import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';

export function createI18nWrapper(language: Language) {
  const i18n = createI18n();
  void i18n.changeLanguage(language);

  return function I18nWrapper({ children }: { children: ReactNode }) {
    return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  };
}
