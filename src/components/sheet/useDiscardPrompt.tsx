import { useTranslation } from 'react-i18next';

import { useSheets } from '@/state/useSheets';

import { ConfirmationSheet } from './ConfirmationSheet';

/** Returns a function that asks before typed text is lost, and runs `onDiscard` on consent. */
export function useDiscardPrompt() {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return function confirmDiscard(onDiscard: () => void) {
    openSheet(
      'discard',
      <ConfirmationSheet
        title={t('discard.title')}
        detail={t('discard.detail')}
        cancelLabel={t('discard.keep')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onDiscard}
      />,
    );
  };
}
