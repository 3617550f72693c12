import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';
import type { SettingsStorage } from '@/services/SettingsStorage';

import { createExportStore } from './exportStore';
import { createMessageStore } from './messageStore';
import { createSettingsStore } from './settingsStore';
import { createSheetStore } from './sheetStore';
import { createTouchStore } from './touchStore';

export function createStores(settingsStorage: SettingsStorage) {
  const touchStore = createTouchStore();
  return {
    touchStore,
    settingsStore: createSettingsStore(settingsStorage),
    messageStore: createMessageStore(),
    sheetStore: createSheetStore(touchStore.getState().blockSecondTap),
    exportStore: createExportStore(),
  };
}

type Stores = ReturnType<typeof createStores>;

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
