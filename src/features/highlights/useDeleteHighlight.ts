import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useHighlightMutations } from '@/data/queries/highlights';
import type { Highlight } from '@/data/schemas';
import { describeError } from '@/i18n/describeError';
import { AppError } from '@/lib/errors';
import type { ToastMessage } from '@/state/messageStore';
import { useStores } from '@/state/stores';
import { useMessages } from '@/state/useMessages';

/** Returns a function that deletes a highlight at once and offers Undo. */
export function useDeleteHighlight() {
  const { t } = useTranslation();
  const { messageStore } = useStores();
  const { showToast, showError } = useMessages();
  const { deleteHighlight, reinsertHighlights } = useHighlightMutations();

  function getUndoableHighlights(): Highlight[] {
    return messageStore.getState().toast?.deletedHighlights ?? [];
  }

  function offerUndo(message: ToastMessage, deletedHighlights: Highlight[]) {
    const onPress = () => undoDeletion(deletedHighlights);
    const action = { label: t('highlight.undo'), icon: Undo2, onPress };
    showToast({ ...message, action, deletedHighlights });
  }

  /** The error replaces the Undo toast, so it has to carry the offer or the rows would be lost. */
  function reportFailure(error: unknown, deletedHighlights: Highlight[]) {
    const isBookDeleted = error instanceof AppError && error.code === 'bookNotFound';
    if (deletedHighlights.length === 0 || isBookDeleted) showError(error);
    else offerUndo({ ...describeError(t, error, 'writeFailed'), isError: true }, deletedHighlights);
  }

  async function undoDeletion(deletedHighlights: Highlight[]) {
    try {
      await reinsertHighlights(deletedHighlights);
    } catch (error) {
      reportFailure(error, deletedHighlights);
    }
  }

  return async function deleteWithUndo(highlightId: string): Promise<void> {
    try {
      const highlight = await deleteHighlight(highlightId);
      const deletedHighlights = [...getUndoableHighlights(), highlight];
      const count = deletedHighlights.length;
      const title = count === 1 ? t('highlight.deleted') : t('highlight.deletedCount', { count });
      offerUndo({ title }, deletedHighlights);
    } catch (error) {
      reportFailure(error, getUndoableHighlights());
    }
  };
}
