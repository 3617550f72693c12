import type { TFunction } from 'i18next';

/** The second line of a toast that confirms where a highlight was saved. */
export function formatSource(t: TFunction, bookTitle: string | undefined, page: number | null) {
  return [bookTitle, page !== null && t('common.page', { page })].filter(Boolean).join(' · ');
}
