import { addTags, deleteUnusedTags, findWholeNotes, linkTags, unlinkTag } from '../database';
import { acceptName, tagNameOf } from '../text';
import type { Sql } from '../types';
import { LIMITS } from '../utils';
import { rewriteNote } from './saving';

/** `newTagId` is used if no note has carried this tag before. */
export async function tagNote(
  sql: Sql,
  noteId: string,
  typed: string,
  newTagId: string,
): Promise<void> {
  const [note] = await findWholeNotes(sql, [noteId]);
  if (!note) return;
  const name = acceptName(tagNameOf(typed), {
    what: 'tag',
    limit: LIMITS.tagName,
    taken: note.tags,
    whenTaken: 'This note already has that tag.',
  });
  await addTags(sql, [{ id: newTagId, name }]);
  await linkTags(sql, [{ noteId, name }]);
  await rewriteNote(sql, note, { body: note.body, tags: [...note.tags, name] });
}

export async function untagNote(sql: Sql, noteId: string, name: string): Promise<void> {
  await unlinkTag(sql, noteId, name);
  await deleteUnusedTags(sql);
  const [note] = await findWholeNotes(sql, [noteId]);
  if (note) await rewriteNote(sql, note, { body: note.body });
}
