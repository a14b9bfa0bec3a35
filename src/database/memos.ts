import type { AudioMemo, Sql } from '../types';
import { insertRows, selectColumn } from './statements';

export function addMemos(sql: Sql, memos: readonly AudioMemo[]): Promise<void> {
  return insertRows(
    sql,
    'memos',
    ['id', 'noteId', 'filePath', 'durationMs', 'sizeBytes', 'createdAt'],
    memos,
  );
}

export function listMemos(sql: Sql): Promise<AudioMemo[]> {
  return sql.all('SELECT * FROM memos');
}

export async function findMemo(sql: Sql, noteId: string): Promise<AudioMemo | null> {
  const [memo] = await sql.all<AudioMemo>('SELECT * FROM memos WHERE noteId = ?', [noteId]);
  return memo ?? null;
}

/** Those of the paths that no row names. */
export function unownedRecordings(sql: Sql, paths: readonly string[]): Promise<string[]> {
  return selectColumn(
    sql,
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT filePath FROM memos) AND value NOT IN purgedRecordings`,
    [JSON.stringify(paths)],
  );
}

/** Marks files for removal. Deleting a memo's row does this by itself. */
export function purgeRecordings(sql: Sql, paths: readonly string[]): Promise<void> {
  return sql.run('INSERT OR IGNORE INTO purgedRecordings SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);
}

export function listPurgedRecordings(sql: Sql): Promise<string[]> {
  return selectColumn(sql, 'SELECT filePath FROM purgedRecordings');
}

export function forgetPurgedRecording(sql: Sql, path: string): Promise<void> {
  return sql.run('DELETE FROM purgedRecordings WHERE filePath = ?', [path]);
}
