import BookOpen from 'lucide-react-native/icons/book-open';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';

import { useHighlightMutations } from '@/data/queries/highlights';
import { pageFieldSchema, type Highlight } from '@/data/schemas';
import { useMessages } from '@/state/useMessages';

import { useCaptureStore } from '../captureStore';
import { useSessionHighlights } from './useSessionHighlights';

function getIds(highlights: Highlight[]): string[] {
  return highlights.map((highlight) => highlight.id);
}

/**
 * Carries a changed page or book over to the highlights that are already saved. Replacing a value
 * is only offered, because one photo can show two pages.
 */
export function useSavedHighlightUpdates() {
  const { t } = useTranslation();
  const captureStore = useCaptureStore();
  const highlights = useSessionHighlights();
  const { showToast, showError } = useMessages();
  const { fillCapturePage, setHighlightsPage, moveHighlights } = useHighlightMutations();

  function reportOutcome(write: Promise<void>) {
    return write.then(() => showToast({ title: t('result.updated') }), showError);
  }

  function offerPageChange(captureId: string, page: number | null) {
    const outdated = highlights.filter(
      (highlight) =>
        highlight.captureId === captureId && highlight.page !== null && highlight.page !== page,
    );
    if (outdated.length === 0) return;
    showToast({
      title: t('result.pageChanged'),
      action: {
        label: t('result.applyPage', { count: outdated.length }),
        icon: Hash,
        onPress: () => reportOutcome(setHighlightsPage(getIds(outdated), page)),
      },
    });
  }

  function offerBookChange(bookId: string) {
    const outdated = highlights.filter((highlight) => highlight.bookId !== bookId);
    if (outdated.length === 0) return;
    showToast({
      title: t('result.bookChanged'),
      action: {
        label: t('result.moveSaved', { count: outdated.length }),
        icon: BookOpen,
        onPress: () => reportOutcome(moveHighlights(getIds(outdated), bookId)),
      },
    });
  }

  /** Applies every valid page that the user has typed since the last call. */
  async function commitPageFields() {
    const { pageFields, setPageField } = captureStore.getState();
    for (const [captureId, pageField] of Object.entries(pageFields)) {
      const { success, data: page } = pageFieldSchema.safeParse(pageField.text);
      if (pageField.status !== 'edited' || !success) continue;
      setPageField(captureId, { ...pageField, status: 'committed' });
      offerPageChange(captureId, page);
      try {
        if (page !== null) await fillCapturePage(captureId, page);
      } catch (error) {
        // The next commit tries again, unless the field has changed or closed meanwhile.
        const currentText = captureStore.getState().pageFields[captureId]?.text;
        if (currentText === pageField.text) setPageField(captureId, pageField);
        showError(error);
      }
    }
  }

  return { commitPageFields, offerBookChange };
}
