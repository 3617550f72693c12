import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { OpenBookPicker } from '@/components/BookChip';
import { useHighlightMutations } from '@/data/queries/highlights';
import { LIMITS, pageFieldSchema, type Book, type HighlightInput } from '@/data/schemas';
import { getErrorMessage } from '@/i18n/describeError';
import { formatSource } from '@/i18n/formatSource';
import { useMessages } from '@/state/useMessages';
import { useSheets } from '@/state/useSheets';

import { useCaptureStore } from '../captureStore';
import { useTargetBook } from '../useTargetBook';
import { NoteSheet } from './NoteSheet';
import { getActiveCapture, getSelectedPassage } from './selectors';
import { useSavedHighlightUpdates } from './useSavedHighlightUpdates';

/** What a save stores, fixed at the moment of the tap. `start` is set for a selection. */
type Draft = Omit<HighlightInput, 'bookId' | 'note'> & { start?: number };

interface SaveActionOptions {
  openBookPicker: OpenBookPicker;
  onEditHighlight(highlightId: string): void;
}

export function useSaveActions({ openBookPicker, onEditHighlight }: SaveActionOptions) {
  const { t } = useTranslation();
  const captureStore = useCaptureStore();
  const { openSheet } = useSheets();
  const { showToast, showError } = useMessages();
  const { targetBook, setTargetBook } = useTargetBook();
  const { createHighlight } = useHighlightMutations();
  const { commitPageFields } = useSavedHighlightUpdates();

  /** Returns null, after telling the user why, if the text or the page cannot be saved. */
  function createDraft(kind: Draft['kind']): Draft | null {
    const state = captureStore.getState();
    const capture = getActiveCapture(state);
    const passage = kind === 'page' ? capture?.analysis : getSelectedPassage(state);
    if (!capture || !passage) return null;

    const page = pageFieldSchema.safeParse(state.pageFields[capture.id]?.text);
    if (!page.success || passage.text.length > LIMITS.textLength) {
      const key = page.success ? 'textTooLong' : 'invalidPage';
      showToast({ ...getErrorMessage(t, key, { limit: LIMITS.textLength }), isError: true });
      return null;
    }
    const start = 'start' in passage ? passage.start : undefined;
    return { kind, text: passage.text, page: page.data, captureId: capture.id, start };
  }

  /** Resolves to whether the highlight was stored. */
  async function storeDraft({ start, ...draft }: Draft, book: Book, note = ''): Promise<boolean> {
    await commitPageFields();
    try {
      const { highlight, isDuplicate } = await createHighlight({ ...draft, bookId: book.id, note });
      if (start !== undefined) {
        const state = captureStore.getState();
        state.addSavedPassage({ highlightId: highlight.id, text: draft.text, start });
        // The user may have selected the next passage during the write.
        if (getSelectedPassage(state)?.text === draft.text) state.setSelection(null);
      }
      showToast({
        title: t(isDuplicate ? 'result.duplicateSaved' : 'highlight.saved'),
        detail: formatSource(t, book.title, draft.page),
        action: {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => onEditHighlight(highlight.id),
        },
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  /** Runs `finishSave` at once, or after the user has picked a book. */
  function startSave(kind: Draft['kind'], finishSave: (draft: Draft, book: Book) => unknown) {
    const draft = createDraft(kind);
    if (!draft) return;
    // `dismiss` blurs any input, and a blurred text view hides its selection.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    if (targetBook) return finishSave(draft, targetBook);
    openBookPicker(null, (book) => {
      setTargetBook(book);
      finishSave(draft, book);
    });
  }

  function openNoteSheet(draft: Draft, book: Book) {
    const onSave = (note: string) => storeDraft(draft, book, note);
    openSheet('note', <NoteSheet excerpt={draft.text} onSave={onSave} />);
  }

  return {
    saveSelection: () => startSave('selection', storeDraft),
    saveWithNote: () => startSave('selection', openNoteSheet),
    savePage: () => startSave('page', storeDraft),
  };
}
