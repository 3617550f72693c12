import { useCaptureHighlightsQuery } from '@/data/queries/highlights';
import type { Highlight } from '@/data/schemas';

import { useCaptureState } from '../captureStore';

/** The stored highlights of the captures that OCR Result shows, oldest first. */
export function useSessionHighlights(): Highlight[] {
  return useCaptureHighlightsQuery(useCaptureState((state) => state.captureIds)).data ?? [];
}
