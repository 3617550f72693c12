import { openLibrary } from '@/data/openLibrary';

import { getDeviceState, setDeviceState } from '../deviceState';
import { buildSampleLibrary } from '../samples/buildSampleLibrary';
import { createWasmConnection } from '../services/createWasmConnection';
import { hasStoredDatabase, sqlite, storeDatabase } from '../services/databaseStorage';
import { deleteSettings } from '../services/settingsStorage';

/** Installs the library that the URL requests, or the sample library on the first visit. */
export async function prepareStorage(): Promise<void> {
  const { library } = getDeviceState();
  if (library === undefined && (await hasStoredDatabase())) return;

  const database = new sqlite.oo1.DB(':memory:');
  const repository = await openLibrary(createWasmConnection(database));
  if (library !== 'empty') await repository.restoreSnapshot(buildSampleLibrary(), () => {});
  await storeDatabase(database);
  database.close();
  deleteSettings();
  setDeviceState({ library: undefined });
}
