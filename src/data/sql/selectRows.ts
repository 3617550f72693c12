import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

/**
 * Returns `columns` of the rows of `source`, the text after FROM, in the order of a subquery if it
 * has one. Each column leaves SQLite as one JSON array, which is much faster than a driver call
 * for each value.
 */
export async function selectRows<Row>(
  connection: SqlConnection,
  columns: readonly (keyof Row & string)[],
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const arrays = columns.map((column) => `json_group_array(${column}) AS ${column}`);
  const [result = {}] = await connection.execute<Record<string, string>>(
    `SELECT ${arrays.join(', ')} FROM ${source}`,
    parameters,
  );
  const rows: Record<string, SqlValue>[] = [];
  for (const [column, json] of Object.entries(result)) {
    (JSON.parse(json) as SqlValue[]).forEach((value, index) => {
      (rows[index] ??= {})[column] = value;
    });
  }
  return rows as Row[];
}
