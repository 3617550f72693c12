import type { SqlConnection } from '@/services/SqlConnection';

import type { LibraryRepository } from './LibraryRepository';
import { migrateDatabase } from './sql/migrateDatabase';
import { SqlLibraryRepository } from './SqlLibraryRepository';

/**
 * Configures `connection` and brings its schema up to date. Rejects with the code `databaseTooNew`
 * for a file from a later release. A failure changes nothing, so the call can be repeated.
 */
export async function openLibrary(connection: SqlConnection): Promise<LibraryRepository> {
  await connection.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted text, which would otherwise stay readable in the file.
  await connection.execute('PRAGMA secure_delete = ON');
  // Android has no directory where SQLite can create the temporary files of a large statement.
  await connection.execute('PRAGMA temp_store = MEMORY');
  await migrateDatabase(connection);
  return new SqlLibraryRepository(connection);
}
