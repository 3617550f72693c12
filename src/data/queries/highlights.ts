import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Highlight, HighlightEdit, HighlightInput } from '../schemas';
import { LIBRARY_KEY, useLibraryWrite } from './queryClient';
import { useRepository } from './repositoryContext';

export function useBookHighlightsQuery(bookId: string) {
  const repository = useRepository();
  return useQuery({
    queryKey: [LIBRARY_KEY, 'bookHighlights', bookId],
    queryFn: () => repository.listHighlights(bookId),
  });
}

export function useCaptureHighlightsQuery(captureIds: string[]) {
  const repository = useRepository();
  return useQuery({
    queryKey: [LIBRARY_KEY, 'captureHighlights', captureIds],
    queryFn: () => repository.listCaptureHighlights(captureIds),
    placeholderData: keepPreviousData,
  });
}

/** Its data is null if no highlight has `highlightId`. */
export function useHighlightQuery(highlightId: string) {
  const repository = useRepository();
  return useQuery({
    queryKey: [LIBRARY_KEY, 'highlight', highlightId],
    queryFn: () => repository.getHighlight(highlightId),
  });
}

export function useHighlightMutations() {
  const repository = useRepository();
  const finishWrite = useLibraryWrite();

  return {
    createHighlight: (input: HighlightInput) => finishWrite(repository.createHighlight(input)),
    updateHighlight: (highlightId: string, edit: HighlightEdit) =>
      finishWrite(repository.updateHighlight(highlightId, edit)),
    fillCapturePage: (captureId: string, page: number) =>
      finishWrite(repository.fillCapturePage(captureId, page)),
    setHighlightsPage: (highlightIds: string[], page: number | null) =>
      finishWrite(repository.setHighlightsPage(highlightIds, page)),
    moveHighlights: (highlightIds: string[], bookId: string) =>
      finishWrite(repository.moveHighlights(highlightIds, bookId)),
    deleteHighlight: (highlightId: string) => finishWrite(repository.deleteHighlight(highlightId)),
    reinsertHighlights: (highlights: Highlight[]) =>
      finishWrite(repository.reinsertHighlights(highlights)),
  };
}
