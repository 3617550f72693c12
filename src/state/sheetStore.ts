import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

export const SHEET_ANIMATION_MS = 220;

export interface SheetEntry {
  key: number;
  name: string;
  element: ReactElement;
  isClosing: boolean;
}

interface SheetState {
  /** Topmost last. */
  sheets: SheetEntry[];
  /** Does nothing while a sheet with this `name` is open, so a double tap opens one sheet. */
  openSheet(name: string, element: ReactElement): void;
  closeSheet(name: string): void;
}

export function createSheetStore(blockSecondTap: () => void) {
  let nextKey = 0;

  return createStore<SheetState>((set, get) => {
    const findOpenSheet = (name: string) =>
      get().sheets.find((sheet) => sheet.name === name && !sheet.isClosing);

    return {
      sheets: [],

      openSheet(name, element) {
        if (findOpenSheet(name)) return;
        Keyboard.dismiss();
        blockSecondTap();
        set({ sheets: [...get().sheets, { key: nextKey++, name, element, isClosing: false }] });
      },

      closeSheet(name) {
        const entry = findOpenSheet(name);
        if (!entry) return;
        Keyboard.dismiss();
        blockSecondTap();
        const closingSheet = { ...entry, isClosing: true };
        set({ sheets: get().sheets.map((sheet) => (sheet === entry ? closingSheet : sheet)) });
        setTimeout(
          () => set({ sheets: get().sheets.filter((sheet) => sheet !== closingSheet) }),
          SHEET_ANIMATION_MS,
        );
      },
    };
  });
}
