import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { BookSummary } from '@/data/LibraryRepository';

import { useExport } from './useExport';
import { writeBookFile } from './writeBookFile';

export function ExportBookButton({ book }: { book: BookSummary }) {
  const { t } = useTranslation();
  const runExport = useExport();
  const isEmpty = book.highlightCount === 0;

  return (
    <Button
      label={t('export.book')}
      isDisabled={isEmpty}
      accessibilityHint={isEmpty ? t('export.nothing') : undefined}
      onPress={() =>
        runExport((dependencies, options) => writeBookFile(dependencies, book.id, options))
      }
      testID="export-book-button"
    />
  );
}
