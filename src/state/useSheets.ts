import type { ReactElement } from 'react';

import { useStores } from './stores';

export function useSheets() {
  const { sheetStore, messageStore } = useStores();

  function openSheet(name: string, element: ReactElement) {
    const { toast, hideToast } = messageStore.getState();
    // An earlier toast would cover the sheet. Only an Undo offer must run its full time.
    if (!toast?.deletedHighlights) hideToast();
    sheetStore.getState().openSheet(name, element);
  }

  return { openSheet, closeSheet: sheetStore.getState().closeSheet };
}
