import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useBookQuery } from '@/data/queries/books';
import { pageFieldSchema } from '@/data/schemas';
import { formatPage } from '@/i18n/formatPage';
import { useServices } from '@/services/Services';
import { useMessages } from '@/state/useMessages';

import { buildCitation } from './buildCitation';
import type { HighlightForm } from './useHighlightForm';

/** Copies what the form shows, saved or not. */
export function CopyButton({ values }: Pick<HighlightForm, 'values'>) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast, showError } = useMessages();
  const book = useBookQuery(values.bookId).data;

  async function copyCitation() {
    if (!book) return;
    const pageLabel = formatPage(t, pageFieldSchema.safeParse(values.page).data ?? null);
    try {
      await clipboard.copyText(buildCitation(values.text.trim(), book, pageLabel));
      showToast({ title: t('highlight.copied') });
    } catch (error) {
      showError(error, 'copyFailed');
    }
  }

  return <IconButton icon={Copy} label={t('highlight.copy')} onPress={copyCitation} />;
}
