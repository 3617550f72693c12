import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import type { SettingsStorage } from '@/services/SettingsStorage';

import type { FileSystem } from './files/FileSystem';
import { runDiskWrite } from './files/runDiskWrite';

const RECORD_KEY = 'settings';

export function createSettingsStorage(
  storage: Pick<AsyncStorage, 'getItem' | 'setItem'>,
  fileSystem: FileSystem,
): SettingsStorage {
  return {
    readRecord: () => storage.getItem(RECORD_KEY),
    writeRecord: (json) => runDiskWrite(fileSystem, () => storage.setItem(RECORD_KEY, json)),
  };
}
