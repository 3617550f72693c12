import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/OptionRow';
import { useRepository } from '@/data/queries/repositoryContext';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useSinglePress } from '@/lib/useSinglePress';
import { discardFile } from '@/services/discardFiles';
import { useServices } from '@/services/Services';
import { useMessages } from '@/state/useMessages';
import { useSetting, useUpdateSettings } from '@/state/useSettings';

import { useProgressSheet } from './useProgressSheet';
import { writeBackupFile } from './writeBackupFile';

export function BackupRow() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const repository = useRepository();
  const { exporter, files } = useServices();
  const { showToast, showError } = useMessages();
  const runWithProgress = useProgressSheet();
  const updateSettings = useUpdateSettings();
  const lastBackupAt = useSetting('lastBackupAt');

  const saveBackup = useSinglePress(async () => {
    const createdAt = new Date();
    try {
      const file = await runWithProgress(t('backup.writing'), (onProgress) =>
        writeBackupFile({ repository, exporter, files }, createdAt, onProgress),
      );
      const outcome = await exporter.saveFile(file).finally(() => discardFile(files, file.uri));
      if (outcome === 'canceled') return;
      showToast({ title: t('backup.saved'), detail: file.name });
      updateSettings({ lastBackupAt: createdAt.getTime() });
    } catch (error) {
      showError(error, 'backupFailed');
    }
  });

  return (
    <OptionRow
      icon={Archive}
      label={t('backup.backUp')}
      value={
        lastBackupAt === null
          ? t('backup.never')
          : t('backup.lastSaved', { date: formatDateTime(lastBackupAt) })
      }
      onPress={saveBackup}
      testID="backup-row"
    />
  );
}
