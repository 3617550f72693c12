import { useTranslation } from 'react-i18next';

import { ScreenHeading } from '@/components/ScreenHeading';
import { countHighlights } from '@/data/countHighlights';
import type { BookSummary } from '@/data/LibraryRepository';
import { formatLibraryCounts } from '@/i18n/formatLibraryCounts';
import { APP_NAME } from '@/lib/appInfo';

export function LibraryHeading({ books }: { books: BookSummary[] }) {
  const { t } = useTranslation();
  const highlightCount = countHighlights(books);

  return (
    <ScreenHeading
      caption={books.length > 0 ? formatLibraryCounts(t, books.length, highlightCount) : APP_NAME}
      title={t('tabs.library')}
    />
  );
}
