import type { TFunction } from 'i18next';

export function formatLibraryCounts(t: TFunction, bookCount: number, highlightCount: number) {
  return [
    t('common.bookCount', { count: bookCount }),
    t('common.highlightCount', { count: highlightCount }),
  ].join(' · ');
}
