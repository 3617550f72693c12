import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

import { processInBatches } from '../processInBatches';

/** Inserts `rows` with one statement per batch. `conflictClause` follows the VALUES list. */
export function insertRows<Column extends string>(
  connection: SqlConnection,
  table: string,
  columns: readonly Column[],
  rows: Record<Column, SqlValue>[],
  conflictClause = '',
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  return processInBatches(rows, async (batch) => {
    await connection.execute(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  });
}
