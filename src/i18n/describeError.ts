import type { TFunction } from 'i18next';

import { AppError } from '@/lib/errors';

import type en from './locales/en.json';

export type ErrorMessageKey = keyof typeof en.errors;

interface ErrorText {
  title: string;
  detail: string;
}

export function getErrorMessage(
  t: TFunction,
  key: ErrorMessageKey,
  values: AppError['values'] = {},
): ErrorText {
  return { title: t(`errors.${key}.title`), detail: t(`errors.${key}.detail`, values) };
}

/** Maps a thrown value to a message for users. `fallbackKey` covers the untyped errors. */
export function describeError(
  t: TFunction,
  error: unknown,
  fallbackKey: ErrorMessageKey,
): ErrorText {
  return error instanceof AppError
    ? getErrorMessage(t, error.code, error.values)
    : getErrorMessage(t, fallbackKey);
}
