import { createStore } from 'zustand';

interface ExportState {
  /** Every export watches the signal of the controller that is current when it starts. */
  controller: AbortController;
  /** The progress of Export all, or null while it is not running. */
  archivePercent: number | null;
  abortExports(): void;
}

export function createExportStore() {
  return createStore<ExportState>((set, get) => ({
    controller: new AbortController(),
    archivePercent: null,
    abortExports() {
      get().controller.abort();
      set({ controller: new AbortController() });
    },
  }));
}
