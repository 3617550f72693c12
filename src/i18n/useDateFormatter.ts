import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/nl';
import 'dayjs/locale/pl';
import 'dayjs/locale/pt';
import 'dayjs/locale/ru';
import 'dayjs/locale/tr';
import 'dayjs/locale/zh-cn';

import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

/** dayjs has no `zh-Hans`, and its own fallback to `zh` would also change the global locale. */
function getDayjsLocale(language: string): string {
  return language === 'zh-Hans' ? 'zh-cn' : language;
}

/** Formats timestamps in the interface language, with the patterns under `dates`. */
export function useDateFormatter() {
  const { t, i18n } = useTranslation();
  const locale = getDayjsLocale(i18n.language);

  function formatDay(timestamp: number): string {
    const date = dayjs(timestamp).locale(locale);
    const now = dayjs();
    if (date.isSame(now, 'day')) return t('dates.today');
    if (date.isSame(now.subtract(1, 'day'), 'day')) return t('dates.yesterday');
    return date.format(t(date.isSame(now, 'year') ? 'dates.dayPattern' : 'dates.yearPattern'));
  }

  function formatDateTime(timestamp: number): string {
    return dayjs(timestamp).locale(locale).format(t('dates.dateTimePattern'));
  }

  return { formatDay, formatDateTime };
}
