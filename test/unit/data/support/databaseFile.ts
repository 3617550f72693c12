import type { Database } from '@sqlite.org/sqlite-wasm';

import { openDatabase } from '../../../support/openDatabase';

const PAGE_SIZE_OFFSET = 16;

/** Returns the bytes of every page, free pages included. */
export function readDatabaseFile(database: Database): Buffer {
  const pages = database.selectValues('SELECT data FROM sqlite_dbpage ORDER BY pgno');
  return Buffer.concat(pages as Uint8Array[]);
}

/** Opens an in-memory copy of the database file `bytes`. */
export async function openDatabaseFile(bytes: Buffer): Promise<Database> {
  const database = await openDatabase();
  const pageSize = bytes.readUInt16BE(PAGE_SIZE_OFFSET);
  database.exec(`PRAGMA page_size = ${pageSize}; BEGIN`);
  for (let offset = 0; offset < bytes.length; offset += pageSize) {
    database.exec({
      sql: 'INSERT INTO sqlite_dbpage (pgno, data) VALUES (?, unhex(?))',
      bind: [offset / pageSize + 1, bytes.toString('hex', offset, offset + pageSize)],
    });
  }
  database.exec('COMMIT');
  // SQLite still holds its parse of the empty first page. Rolling back a write to it discards that.
  database.exec('BEGIN; PRAGMA user_version = 0; ROLLBACK; PRAGMA writable_schema = RESET');
  return database;
}
