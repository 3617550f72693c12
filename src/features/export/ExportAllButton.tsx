import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import type { BookSummary } from '@/data/LibraryRepository';
import { useStores } from '@/state/stores';

import { useExport } from './useExport';
import { writeLibraryArchive } from './writeLibraryArchive';

export function ExportAllButton({ books }: { books: BookSummary[] }) {
  const { t } = useTranslation();
  const runExport = useExport();
  const { exportStore } = useStores();
  const isRunning = useStore(exportStore, (state) => state.archivePercent !== null);
  const isEmpty = books.every((book) => book.highlightCount === 0);

  function setProgress(fraction: number) {
    exportStore.setState({ archivePercent: Math.floor(fraction * 100) });
  }

  function exportLibrary() {
    return runExport(async (dependencies, options, signal) => {
      setProgress(0);
      try {
        return await writeLibraryArchive(dependencies, options, setProgress, signal);
      } finally {
        exportStore.setState({ archivePercent: null });
      }
    });
  }

  return (
    <Button
      icon={Share}
      label={t('export.all')}
      isDisabled={isEmpty || isRunning}
      accessibilityHint={isEmpty ? t('export.nothing') : undefined}
      onPress={exportLibrary}
      testID="export-all-button"
    />
  );
}
