import type { ReactElement } from 'react';

import { useStores } from './stores';

export function useSheets() {
  const { sheetStore, messageStore } = useStores();

  function openSheet(name: string, element: ReactElement) {
    messageStore.getState().hideOutdatedToast();
    sheetStore.getState().openSheet(name, element);
  }

  return { openSheet, closeSheet: sheetStore.getState().closeSheet };
}
