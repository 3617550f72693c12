import type { TFunction } from 'i18next';
import type { ZodError } from 'zod';

import { LIMITS } from './schemas';

/** Returns the inline message for a text field, or undefined if `error` does not concern it. */
export function describeFieldError(
  t: TFunction,
  error: ZodError | undefined,
  fieldName: string,
): string | undefined {
  const issue = error?.issues.find(({ path }) => path[0] === fieldName);
  if (!issue) return undefined;
  return issue.code === 'too_big'
    ? t('validation.tooLong', { limit: issue.maximum })
    : t('validation.required');
}

export function describePageRange(t: TFunction): string {
  return t('validation.pageRange', { min: LIMITS.minPage, max: LIMITS.maxPage });
}
