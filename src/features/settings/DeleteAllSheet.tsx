import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { LabeledField } from '@/components/LabeledField';
import { Sheet } from '@/components/sheet/Sheet';
import { useCurrentSheet } from '@/components/sheet/SheetContext';
import { useLibraryMutations } from '@/data/queries/library';
import { discardTemporaryFiles } from '@/services/discardFiles';
import { useServices } from '@/services/Services';
import { DEFAULT_SETTINGS } from '@/state/settingsStore';
import { useStores } from '@/state/stores';
import { useMessages } from '@/state/useMessages';
import { useUpdateSettings } from '@/state/useSettings';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllSheet() {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { files } = useServices();
  const { exportStore } = useStores();
  const { showToast, hideToast, showError } = useMessages();
  const { deleteAllData } = useLibraryMutations();
  const updateSettings = useUpdateSettings();
  const [typedText, setTypedText] = useState('');

  async function handleDelete() {
    // Neither a pending Undo nor a running export may bring deleted text back.
    hideToast();
    exportStore.getState().abortExports();
    try {
      await deleteAllData();
    } catch (error) {
      showError(error);
      return;
    }
    discardTemporaryFiles(files);
    updateSettings(DEFAULT_SETTINGS);
    closeSheet();
    showToast({ title: t('settings.deletedAll') });
  }

  const footer = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={closeSheet} />
      <Button
        variant="danger"
        label={t('common.delete')}
        isDisabled={typedText.trim() !== CONFIRMATION_WORD}
        onPress={handleDelete}
        testID="delete-all-button"
      />
    </ButtonRow>
  );

  return (
    <Sheet title={t('settings.deleteAll')} footer={footer}>
      <AppText>{t('settings.deleteAllDetail')}</AppText>
      <LabeledField
        label={t('settings.deleteAllPrompt', { word: CONFIRMATION_WORD })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        testID="delete-all-input"
      />
    </Sheet>
  );
}
