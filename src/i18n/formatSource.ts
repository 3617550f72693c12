import type { TFunction } from 'i18next';

import { formatPage } from './formatPage';

/** The second line of a toast that confirms where a highlight was saved. */
export function formatSource(t: TFunction, bookTitle: string | undefined, page: number | null) {
  return [bookTitle, formatPage(t, page)].filter(Boolean).join(' · ');
}
