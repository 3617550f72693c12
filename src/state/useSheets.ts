import { useStores } from './stores';

export function useSheets() {
  const { openSheet, closeSheet } = useStores().sheetStore.getState();
  return { openSheet, closeSheet };
}
