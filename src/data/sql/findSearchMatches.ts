import type { SqlConnection } from '@/services/SqlConnection';

interface SearchMatches {
  /** The ids on the requested page, which is taken from the matches sorted newest first. */
  highlightIds: string[];
  totalCount: number;
}

/**
 * Scans the search entries once for both the count and the page. `terms` must not be empty.
 *
 * `instr` has no wildcards to escape and, unlike LIKE, is not slowed much by a frequent first
 * letter. Long terms go first, as they reject most rows. The scan starts at the last row, so that
 * the sorter keeps its first candidates instead of replacing one for every match.
 */
export async function findSearchMatches(
  connection: SqlConnection,
  terms: string[],
  offset: number,
  limit: number,
): Promise<SearchMatches> {
  const sortedTerms = [...terms].sort((left, right) => right.length - left.length);
  const [row] = await connection.execute<{ idsJson: string; totalCount: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT id, createdAt FROM searchEntries
       WHERE ${terms.map(() => 'instr(searchText, ?)').join(' AND ')}
       ORDER BY rowid DESC
     )
     SELECT (SELECT count(*) FROM matches) AS totalCount, json_group_array(id) AS idsJson
     FROM (SELECT id FROM matches ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?)`,
    [...sortedTerms, limit, offset],
  );
  return { highlightIds: JSON.parse(row?.idsJson ?? '[]'), totalCount: row?.totalCount ?? 0 };
}
