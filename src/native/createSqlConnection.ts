import type {
  NitroSQLiteConnection,
  NitroSQLiteConnectionOptions,
} from 'react-native-nitro-sqlite';

import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

const DATABASE_NAME = 'quoterom.sqlite';

type Database = Pick<NitroSQLiteConnection, 'executeAsync'>;

export function createSqlConnection(
  openDatabase: (options: NitroSQLiteConnectionOptions) => Database,
): SqlConnection {
  let database: Database | undefined;

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      database ??= openDatabase({ name: DATABASE_NAME });
      const { results } = await database.executeAsync(sql, parameters);
      return results as Row[];
    },
  };
}
