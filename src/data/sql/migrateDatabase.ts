import { AppError } from '@/lib/errors';
import type { SqlConnection } from '@/services/SqlConnection';

import { runTransaction } from './runTransaction';

/** The statements at index N take the schema from `user_version` N to N + 1. */
const MIGRATIONS = [
  [
    `CREATE TABLE books (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      author TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      bookKey TEXT NOT NULL UNIQUE
    ) STRICT`,
    `CREATE TABLE highlights (
      id TEXT PRIMARY KEY,
      bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
      kind TEXT NOT NULL,
      text TEXT NOT NULL,
      note TEXT NOT NULL,
      page INTEGER,
      captureId TEXT,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX highlightsByBook ON highlights (bookId)',
    'CREATE INDEX highlightsByCapture ON highlights (captureId)',
    `CREATE TABLE searchEntries (
      id TEXT NOT NULL UNIQUE REFERENCES highlights (id) ON DELETE CASCADE,
      createdAt INTEGER NOT NULL,
      searchText TEXT NOT NULL,
      PRIMARY KEY (createdAt, id)
    ) STRICT, WITHOUT ROWID`,
  ],
];

/** Applies the pending migrations in one transaction. Writes nothing to a newer database. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.execute<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  const latestVersion = MIGRATIONS.length;
  if (version > latestVersion) {
    throw new AppError('databaseTooNew', `user_version ${version} is above ${latestVersion}.`);
  }
  if (version === latestVersion) return;

  await runTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await connection.execute(statement);
    await connection.execute(`PRAGMA user_version = ${latestVersion}`);
  });
}
