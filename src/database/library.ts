import type { Instant, NoteFacts, OnProgress, Sql } from '../types';
import { IS_LISTED } from './noteRows';
import { selectValue } from './statements';

/** Counting stops here, so that its cost does not grow with the library. */
const MAX_ROW_COUNT = 100;

const DELETE_BATCH_SIZE = 250;

const COUNTED = {
  listedNotes: `notes WHERE ${IS_LISTED}`,
  deletedNotes: 'notes WHERE deletedAt IS NOT NULL',
  pinnedNotes: `notes WHERE ${IS_LISTED} AND isPinned = 1`,
  favoriteNotes: `notes WHERE ${IS_LISTED} AND isFavorite = 1`,
  lockedNotes: 'notes WHERE isLocked = 1',
  folders: 'folders',
  tags: 'tags',
  ownTemplates: 'templates WHERE NOT builtIn',
  memos: 'memos',
  sessions: "sessions WHERE state <> 'cancelled'",
};

export type Holdings = Record<keyof typeof COUNTED | 'longestSessionMs', number>;

export async function readHoldings(sql: Sql): Promise<Holdings> {
  const counts = Object.entries(COUNTED).map(
    ([name, rows]) =>
      `(SELECT count(*) FROM (SELECT 1 FROM ${rows} LIMIT ${MAX_ROW_COUNT})) AS ${name}`,
  );
  const [holdings] = await sql.all<Holdings>(
    `SELECT ${counts.join(', ')}, coalesce((SELECT max(activeMs) FROM ${COUNTED.sessions}), 0) AS longestSessionMs`,
  );
  return holdings!;
}

/** Exact numbers of the notes, deleted ones too, that are not among `exceptIds`, and of their memos. */
export async function countNotesAndMemos(
  sql: Sql,
  exceptIds: readonly string[] = [],
): Promise<{ notes: number; memos: number }> {
  const [counts] = await sql.all<{ notes: number; memos: number }>(
    `SELECT count(*) AS notes, count(memos.id) AS memos FROM notes n LEFT JOIN memos ON noteId = n.id
     WHERE isUntouched = 0 AND n.id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(exceptIds)],
  );
  return counts!;
}

/** Counts the stored notes whose `updatedAt` is later than in their entry of `versions`. */
export function countNewerNotes(
  sql: Sql,
  versions: readonly Pick<NoteFacts, 'id' | 'updatedAt'>[],
): Promise<number> {
  return selectValue(
    sql,
    `SELECT count(*) FROM json_each(?) version CROSS JOIN notes n ON n.id = version.value ->> 'id'
     WHERE n.updatedAt > version.value ->> 'updatedAt'`,
    [JSON.stringify(versions, ['id', 'updatedAt'])],
  );
}

/** When the first note was made, provided that some note has changed after `time`. */
export function firstNoteTimeIfChanged(sql: Sql, time: Instant | null): Promise<Instant | null> {
  return selectValue(
    sql,
    `SELECT CASE WHEN EXISTS (SELECT 1 FROM notes WHERE ${IS_LISTED} AND isPinned IN (0, 1) AND updatedAt > ?)
     THEN (SELECT min(createdAt) FROM notes) END`,
    [time ?? ''],
  );
}

const emptyTables = (sql: Sql, tables: readonly string[]): Promise<void> =>
  sql.exec(tables.map((table) => `DELETE FROM ${table};`).join(' '));

/** Everything but the settings and the earned achievements. */
export function clearLibrary(sql: Sql): Promise<void> {
  return emptyTables(sql, [
    'notes',
    'folders',
    'tags',
    'templates WHERE NOT builtIn',
    'sessions',
    'activity',
    'activitySubtotal',
  ]);
}

/** Notes are deleted in batches, so that `onProgress` is called regularly. */
export async function clearEverything(sql: Sql, onProgress: OnProgress): Promise<void> {
  const noteCount = await selectValue<number>(sql, 'SELECT count(*) FROM notes');
  for (let deletedCount = 0; deletedCount < noteCount; deletedCount += DELETE_BATCH_SIZE) {
    onProgress(deletedCount / noteCount);
    await sql.run(
      `DELETE FROM notes WHERE seq IN (SELECT seq FROM notes ORDER BY seq LIMIT ${DELETE_BATCH_SIZE})`,
    );
  }
  await clearLibrary(sql);
  await emptyTables(sql, ['journals', 'achievements', 'settings']);
}
