import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

import { getDeviceState } from '../deviceState';
import { createWasmConnection } from './createWasmConnection';
import { loadDatabase, sqlite, storeDatabase } from './databaseStorage';

const FUTURE_SCHEMA_VERSION = 1000;
const SLOW_MS = 2000;

function createSqliteError(resultCode: number): Error {
  return new Error(sqlite.capi.sqlite3_errstr(resultCode));
}

/** A commit resolves only after IndexedDB holds it, so it survives an immediate reload. */
export async function createPersistentConnection(): Promise<SqlConnection> {
  const database = await loadDatabase();
  const connection = createWasmConnection(database);
  const isNewer = getDeviceState().database === 'newer';
  if (isNewer) database.exec(`PRAGMA user_version = ${FUTURE_SCHEMA_VERSION}`);

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const state = getDeviceState();
      if (state.database === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      if (state.database === 'unopenable') throw createSqliteError(sqlite.capi.SQLITE_CANTOPEN);
      // `PRAGMA max_page_count` would let a write succeed while it fits in an existing page.
      if (state.disk === 'full' && /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)) {
        throw createSqliteError(sqlite.capi.SQLITE_FULL);
      }

      const rows = await connection.execute<Row>(sql, parameters);
      const isCommitted =
        sqlite.capi.sqlite3_txn_state(database, 'main') === sqlite.capi.SQLITE_TXN_NONE;
      const isQuery = /^\s*(SELECT|WITH)\b/i.test(sql);
      if (isCommitted && !isQuery && !isNewer) await storeDatabase(database);
      return rows;
    },
  };
}
