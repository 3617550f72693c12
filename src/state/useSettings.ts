import { useStore } from 'zustand';

import type { Settings } from './settingsStore';
import { useStores } from './stores';
import { useMessages } from './useMessages';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settingsStore, (state) => state.settings[key]);
}

/** Returns a function that stores `changes` and reports a failed write in a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { updateSettings } = useStores().settingsStore.getState();
  const { showError } = useMessages();
  return (changes) => void updateSettings(changes).catch(showError);
}
