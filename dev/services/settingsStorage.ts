import type { SettingsStorage } from '@/services/SettingsStorage';

import { assertDiskSpace } from './assertDiskSpace';

const SETTINGS_KEY = 'settings';

export const settingsStorage: SettingsStorage = {
  async readRecord() {
    return localStorage.getItem(SETTINGS_KEY);
  },
  async writeRecord(json) {
    assertDiskSpace();
    localStorage.setItem(SETTINGS_KEY, json);
  },
};

export function deleteSettings(): void {
  localStorage.removeItem(SETTINGS_KEY);
}
