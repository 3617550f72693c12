import { createStore } from 'zustand';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/useSinglePress';

interface TouchPoint {
  pageX: number;
  pageY: number;
}

interface TouchState {
  blockedPoint: TouchPoint | null;
  recordTouch(point: TouchPoint): void;
  /** Keeps the second tap of a double tap off whatever the first one has revealed. */
  blockSecondTap(): void;
}

export function createTouchStore() {
  let recentPoint: TouchPoint | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<TouchState>((set) => ({
    blockedPoint: null,

    recordTouch({ pageX, pageY }) {
      recentPoint = { pageX, pageY };
      clearTimeout(timer);
      timer = setTimeout(() => {
        recentPoint = null;
        set({ blockedPoint: null });
      }, DOUBLE_TAP_INTERVAL_MS);
    },

    blockSecondTap: () => set({ blockedPoint: recentPoint }),
  }));
}
