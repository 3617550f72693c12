import type { SqlConnection } from '@/services/SqlConnection';

import { selectRows } from './selectRows';

/**
 * Returns the ids of the newest `maxCount` matches. `terms` must not be empty.
 *
 * The table is stored in this order, so the scan ends as soon as it has enough rows. `instr` has
 * no wildcards to escape, and is fastest on bytes. Long terms go first, as they reject most rows.
 */
export async function findSearchMatches(
  connection: SqlConnection,
  terms: string[],
  maxCount: number,
): Promise<string[]> {
  const sortedTerms = [...terms].sort((left, right) => right.length - left.length);
  const conditions = terms.map(() => 'instr(CAST(searchText AS BLOB), CAST(? AS BLOB))');
  const rows = await selectRows<{ id: string }>(
    connection,
    ['id'],
    `(SELECT id FROM searchEntries WHERE ${conditions.join(' AND ')}
      ORDER BY createdAt DESC, id DESC LIMIT ?)`,
    [...sortedTerms, maxCount],
  );
  return rows.map(({ id }) => id);
}
