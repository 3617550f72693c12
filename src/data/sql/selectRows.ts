import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

/**
 * Returns `columns` of the rows of `source`, the text after FROM, in no particular order. The rows
 * leave SQLite as one JSON string, which is much faster than a driver call for each value.
 */
export async function selectRows<Row>(
  connection: SqlConnection,
  columns: readonly (keyof Row & string)[],
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const members = columns.map((column) => `'${column}', ${column}`).join(', ');
  const results = await connection.execute<{ json: string }>(
    `SELECT json_group_array(json_object(${members})) AS json FROM ${source}`,
    parameters,
  );
  return results.flatMap(({ json }) => JSON.parse(json) as Row[]);
}
