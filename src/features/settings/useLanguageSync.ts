import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/i18n/resolveLanguage';
import { useAppStateSnapshot } from '@/lib/useAppState';
import { useServices } from '@/services/Services';
import { useSetting } from '@/state/useSettings';

/** Applies the user's language, or else the device's as of the last return to the foreground. */
export function useLanguageSync() {
  const { i18n } = useTranslation();
  const { locale } = useServices();
  const deviceLanguage = useAppStateSnapshot(() => resolveLanguage(locale.getLocales()));
  const language = useSetting('languageOverride') ?? deviceLanguage;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
