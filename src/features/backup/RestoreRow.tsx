import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/OptionRow';
import { useRepository } from '@/data/queries/repositoryContext';
import { useSinglePress } from '@/lib/useSinglePress';
import { discardFile } from '@/services/discardFiles';
import type { PickedDocument } from '@/services/PickerService';
import { useServices } from '@/services/Services';
import { useMessages } from '@/state/useMessages';
import { useSheets } from '@/state/useSheets';

import { MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import { readBackupFile } from './readBackupFile';
import { RestoreSheet } from './RestoreSheet';
import { useProgressSheet } from './useProgressSheet';

export function RestoreRow() {
  const { t } = useTranslation();
  const repository = useRepository();
  const { pickers, files } = useServices();
  const { openSheet } = useSheets();
  const { showError } = useMessages();
  const runWithProgress = useProgressSheet();

  function inspectBackup(pickedDocument: PickedDocument) {
    return runWithProgress(t('backup.reading'), async (onProgress) => {
      try {
        const snapshot = await readBackupFile(files, pickedDocument, onProgress);
        return { snapshot, summary: await repository.previewRestore(snapshot) };
      } finally {
        discardFile(files, pickedDocument.uri);
      }
    });
  }

  const chooseBackup = useSinglePress(async () => {
    try {
      const pickedDocument = await pickers.pickDocument(MAX_BACKUP_BYTE_COUNT);
      if (!pickedDocument) return;
      openSheet('restore', <RestoreSheet {...await inspectBackup(pickedDocument)} />);
    } catch (error) {
      showError(error, 'restoreFailed');
    }
  });

  return (
    <OptionRow
      icon={FileUp}
      label={t('backup.restore')}
      onPress={chooseBackup}
      testID="restore-row"
    />
  );
}
