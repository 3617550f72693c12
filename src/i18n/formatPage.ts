import type { TFunction } from 'i18next';

export function formatPage(t: TFunction, page: number | null): string | null {
  return page === null ? null : t('common.page', { page });
}
