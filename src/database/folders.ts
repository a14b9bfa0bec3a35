import type { Folder, Sql } from '../types';
import { IS_LISTED } from './noteRows';
import { insertRows, orUpdate } from './statements';

const COLUMNS = ['id', 'name', 'color', 'sortOrder', 'createdAt'] as const;
const IN_ORDER = 'FROM folders ORDER BY sortOrder, rowid';

export function listFolders(sql: Sql): Promise<Folder[]> {
  return sql.all(`SELECT * ${IN_ORDER}`);
}

export function listFoldersWithCounts(sql: Sql): Promise<(Folder & { noteCount: number })[]> {
  return sql.all(
    `SELECT *, (SELECT count(*) FROM notes WHERE ${IS_LISTED} AND folderId = folders.id) AS noteCount ${IN_ORDER}`,
  );
}

export function putFolders(sql: Sql, folders: readonly Folder[]): Promise<void> {
  return insertRows(sql, 'folders', COLUMNS, folders, orUpdate('id', COLUMNS));
}

export function deleteFolder(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM folders WHERE id = ?', [id]);
}
