import type { NoteSummary, Shelf, Sql, SqlValue } from '../types';
import { decodeNote, IS_LISTED, SUMMARY, type Encoded } from './noteRows';
import { selectValue } from './statements';

export interface PageRequest {
  shelf: Shelf;
  /** The last row of the page before. */
  after?: NoteSummary;
  limit: number;
}

interface ShelfQuery {
  where: string;
  params: SqlValue[];
  /** The sort key, largest first. An index covers each one. */
  key: readonly ('isPinned' | 'updatedAt' | 'deletedAt' | 'seq')[];
}

function queryFor(shelf: Shelf): ShelfQuery {
  const key = ['isPinned', 'updatedAt', 'seq'] as const;
  switch (shelf.kind) {
    case 'all':
      return { where: IS_LISTED, params: [], key };
    case 'favorites':
      return { where: `${IS_LISTED} AND isFavorite = 1`, params: [], key };
    case 'folder':
      return { where: `${IS_LISTED} AND folderId = ?`, params: [shelf.folderId], key };
    case 'deleted':
      return { where: 'deletedAt IS NOT NULL', params: [], key: ['deletedAt', 'seq'] };
  }
}

const orderBy = (key: ShelfQuery['key']): string => `ORDER BY ${key.join(' DESC, ')} DESC`;

export async function listNotes(
  sql: Sql,
  { shelf, after, limit }: PageRequest,
): Promise<NoteSummary[]> {
  const { where, params, key } = queryFor(shelf);
  const cursor = after
    ? key.map((column) => (column === 'isPinned' ? Number(after.isPinned) : after[column]))
    : [];
  const pastCursor = after ? `AND (${key.join(', ')}) < (${key.map(() => '?').join(', ')})` : '';
  const rows = await sql.all<Encoded<NoteSummary>>(
    `SELECT ${SUMMARY} FROM notes n WHERE ${where} ${pastCursor} ${orderBy(key)} LIMIT ?`,
    [...params, ...cursor, limit],
  );
  return rows.map(decodeNote);
}

/** Every note on a shelf, in the list's order. One value crosses the bridge, not a row a note. */
export async function listSeqs(sql: Sql, shelf: Shelf): Promise<number[]> {
  const { where, params, key } = queryFor(shelf);
  const query = `SELECT json_group_array(seq) FROM (SELECT seq FROM notes WHERE ${where} ${orderBy(key)})`;
  return JSON.parse(await selectValue<string>(sql, query, params)) as number[];
}
