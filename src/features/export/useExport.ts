import { useTranslation } from 'react-i18next';

import { useRepository } from '@/data/queries/repositoryContext';
import type { ExportedFile } from '@/services/Exporter';
import { useServices } from '@/services/Services';
import { useStores } from '@/state/stores';
import { useMessages } from '@/state/useMessages';

import type { ExportDependencies, ExportOptions } from './types';

type WriteFile = (
  dependencies: ExportDependencies,
  options: ExportOptions,
  signal: AbortSignal,
) => Promise<ExportedFile | null>;

/** Returns a function that writes a file with the user's options and hands it to the system. */
export function useExport() {
  const { t } = useTranslation();
  const repository = useRepository();
  const { exporter, files } = useServices();
  const { settingsStore, exportStore } = useStores();
  const { showToast, showError } = useMessages();

  return async function runExport(writeFile: WriteFile): Promise<void> {
    const { settings } = settingsStore.getState();
    const { signal } = exportStore.getState().controller;
    const options = {
      includeNotes: settings.exportIncludeNotes,
      includePages: settings.exportIncludePages,
      exportedAt: new Date(),
    };

    function reportError(error: unknown) {
      if (!signal.aborted) showError(error, 'exportFailed');
    }

    try {
      const file = await writeFile({ repository, exporter, files }, options, signal);
      if (!file) return;
      if (signal.aborted) {
        await files.deleteFile(file.uri);
      } else if (settings.exportDestination === 'share') {
        exporter.shareFile(file).catch(reportError);
      } else if ((await exporter.saveFile(file)) === 'saved') {
        showToast({ title: t('export.saved'), detail: file.name });
      }
    } catch (error) {
      reportError(error);
    }
  };
}
