import type { Database } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

/** Real SQLite for the preview, the tests and the benchmarks. */
export function createWasmConnection(database: Database): SqlConnection {
  return {
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      // The phone's driver silently runs only the first statement of a string.
      if (/;\s*\S/.test(sql)) throw new Error(`sql must hold exactly one statement: ${sql}`);
      const bind = parameters.length > 0 ? parameters : undefined;
      return database.selectObjects(sql, bind) as Row[];
    },
  };
}
