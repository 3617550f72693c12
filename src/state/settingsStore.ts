import { z } from 'zod';
import { createStore } from 'zustand';

import { LANGUAGES } from '@/i18n/languages';
import type { SettingsStorage } from '@/services/SettingsStorage';

/** A missing or invalid field takes its default. */
const settingsSchema = z.object({
  languageOverride: z.enum(LANGUAGES).nullable().catch(null),
  scanlines: z.boolean().catch(true),
  exportIncludeNotes: z.boolean().catch(true),
  exportIncludePages: z.boolean().catch(true),
  exportDestination: z.enum(['share', 'save']).catch('share'),
  selectionMode: z.enum(['drag', 'sentence']).catch('drag'),
  lastBookId: z.string().nullable().catch(null),
  lastTab: z.enum(['Library', 'Scan', 'Settings']).catch('Library'),
  lastBackupAt: z.int().nonnegative().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and reverts them and rejects if they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** The user did not ask for this write, so a failure gets no message. */
  rememberTab(lastTab: Settings['lastTab']): void;
}

async function readSettings(storage: SettingsStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.readRecord()) ?? '{}'));
  } catch {
    // An unreadable record must not lock the user out of the library.
    return DEFAULT_SETTINGS;
  }
}

export function createSettingsStore(storage: SettingsStorage) {
  let storedSettings = DEFAULT_SETTINGS;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,

    async loadSettings() {
      storedSettings = await readSettings(storage);
      set({ settings: storedSettings, isLoaded: true });
    },

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        await storage.writeRecord(JSON.stringify(settings));
        storedSettings = settings;
      } catch (error) {
        if (get().settings === settings) set({ settings: storedSettings });
        throw error;
      }
    },

    rememberTab(lastTab) {
      const { settings, updateSettings } = get();
      if (lastTab !== settings.lastTab) updateSettings({ lastTab }).catch(() => {});
    },
  }));
}
