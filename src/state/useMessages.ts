import { useTranslation } from 'react-i18next';

import { describeError, type ErrorMessageKey } from '@/i18n/describeError';

import { useStores } from './stores';

export function useMessages() {
  const { t } = useTranslation();
  const { showToast, hideToast, hideOutdatedToast } = useStores().messageStore.getState();

  function showError(error: unknown, fallbackKey: ErrorMessageKey = 'writeFailed') {
    showToast({ ...describeError(t, error, fallbackKey), isError: true });
  }

  return { showToast, hideToast, hideOutdatedToast, showError };
}
