import { useEffect, useEffectEvent } from 'react';

import { useCaptureStore } from '../captureStore';
import { useSavedHighlightUpdates } from './useSavedHighlightUpdates';

/** Commits the page field and deletes the images, whichever route closes OCR Result. */
export function useEndSessionOnUnmount() {
  const captureStore = useCaptureStore();
  const { commitPageFields } = useSavedHighlightUpdates();

  const endSession = useEffectEvent(() => {
    void commitPageFields();
    captureStore.getState().endSession();
  });

  useEffect(() => () => endSession(), []);
}
