import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { get, keys, set } from 'idb-keyval';

const DATABASE_KEY = 'database';

export const sqlite = await initializeSqlite();

/** A phone has no such step, so `npm run benchmark:app` reads the entry and subtracts it. */
async function measureStep<Result>(step: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  const result = await step();
  performance.measure('databaseStorage', { start });
  return result;
}

export async function hasStoredDatabase(): Promise<boolean> {
  return (await keys()).includes(DATABASE_KEY);
}

/** Writes the whole database file to IndexedDB. */
export function storeDatabase(database: Database): Promise<void> {
  return measureStep(() => set(DATABASE_KEY, sqlite.capi.sqlite3_js_db_export(database)));
}

/** Opens an in-memory copy of the stored database file. */
export function loadDatabase(): Promise<Database> {
  return measureStep(async () => {
    const bytes = await get<Uint8Array>(DATABASE_KEY);
    if (!bytes) throw new Error(`IndexedDB has no value for the key "${DATABASE_KEY}".`);
    sqlite.capi.sqlite3_js_posix_create_file('library.db', bytes);
    return new sqlite.oo1.DB('library.db');
  });
}
