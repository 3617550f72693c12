import { DiskFullError } from '@/lib/errors';
import type { SqlConnection } from '@/services/SqlConnection';

/** The phone's driver reports no result code, only SQLite's message behind a prefix. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Commits the statements of `task`, or rolls them back and rejects with the first error. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLITE_FULL can roll the transaction back by itself, and ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    const message = String(error);
    throw message.includes(SQLITE_FULL_MESSAGE) ? new DiskFullError(message) : error;
  }
}
