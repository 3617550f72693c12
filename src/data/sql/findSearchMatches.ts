import type { SqlConnection } from '@/services/SqlConnection';

interface SearchMatches {
  /** The ids on the requested page, which is taken from the matches sorted newest first. */
  highlightIds: string[];
  totalCount: number;
}

/** Scans the search entries once for both the count and the page. `terms` must not be empty. */
export async function findSearchMatches(
  connection: SqlConnection,
  terms: string[],
  offset: number,
  limit: number,
): Promise<SearchMatches> {
  const [row] = await connection.execute<{ idsJson: string; totalCount: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT id, createdAt FROM searchEntries
       WHERE ${terms.map(() => "searchText LIKE ? ESCAPE '\\'").join(' AND ')}
     )
     SELECT (SELECT count(*) FROM matches) AS totalCount, json_group_array(id) AS idsJson
     FROM (SELECT id FROM matches ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?)`,
    [...terms.map(createLikePattern), limit, offset],
  );
  return { highlightIds: JSON.parse(row?.idsJson ?? '[]'), totalCount: row?.totalCount ?? 0 };
}

function createLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}
