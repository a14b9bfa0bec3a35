import type { NoteTag, Sql, Tag } from '../types';
import { insertRows, selectColumn } from './statements';

export function listTags(sql: Sql): Promise<Tag[]> {
  return sql.all('SELECT id, name FROM tags ORDER BY name');
}

/** The names in use. Unless `seesLocked`, those that only locked notes carry are left out. */
export function listTagNames(sql: Sql, seesLocked: boolean): Promise<string[]> {
  return selectColumn(
    sql,
    `SELECT name FROM tags WHERE EXISTS (
       SELECT 1 FROM noteTags CROSS JOIN notes n ON n.id = noteId
       WHERE tagId = tags.id AND deletedAt IS NULL AND (? OR NOT isLocked)
     ) ORDER BY name`,
    [Number(seesLocked)],
  );
}

/** A name that exists already keeps its id. */
export function addTags(sql: Sql, tags: readonly Tag[]): Promise<void> {
  return insertRows(sql, 'tags', ['id', 'name'], tags, 'ON CONFLICT DO NOTHING');
}

export function linkTags(
  sql: Sql,
  links: readonly (Pick<NoteTag, 'noteId'> & Pick<Tag, 'name'>)[],
): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO noteTags
     SELECT link.value ->> 'noteId', tags.id FROM json_each(?) link CROSS JOIN tags ON name = link.value ->> 'name'`,
    [JSON.stringify(links)],
  );
}

export function unlinkTag(sql: Sql, noteId: string, name: string): Promise<void> {
  return sql.run(
    'DELETE FROM noteTags WHERE noteId = ? AND tagId = (SELECT id FROM tags WHERE name = ?)',
    [noteId, name],
  );
}

/** A tag's name is the user's text too, so it goes with its last note. */
export function deleteUnusedTags(sql: Sql): Promise<void> {
  return sql.run(
    'DELETE FROM tags WHERE NOT EXISTS (SELECT 1 FROM noteTags WHERE tagId = tags.id)',
  );
}
