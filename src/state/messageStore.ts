import type { LucideIcon } from 'lucide-react-native';
import { createStore } from 'zustand';

import type { Highlight } from '@/data/schemas';

export interface ToastMessage {
  title: string;
  detail?: string;
  isError?: boolean;
  action?: { label: string; icon: LucideIcon; onPress(): unknown };
  /** The rows that Undo would reinsert. The offer lasts exactly as long as this toast. */
  deletedHighlights?: Highlight[];
}

interface MessageState {
  toast: ToastMessage | null;
  /** The heights of the mounted bottom bars, topmost last. The toast floats above that one. */
  clearances: { id: string; height: number }[];
  /** Replaces the visible toast. */
  showToast(toast: ToastMessage): void;
  hideToast(): void;
  /** Hides a toast that no longer concerns what the user is doing. An Undo offer stays. */
  hideOutdatedToast(): void;
}

export function createMessageStore() {
  return createStore<MessageState>((set, get) => ({
    toast: null,
    clearances: [],
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    hideOutdatedToast() {
      if (!get().toast?.deletedHighlights) set({ toast: null });
    },
  }));
}
