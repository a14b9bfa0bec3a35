import {
  addTags,
  listFolders,
  listTags,
  listTemplates,
  putFolders,
  putTemplates,
  type NoteToStore,
} from '../database';
import { nameKey } from '../text';
import type { Sql } from '../types';
import type { Backup } from './format';

/** Pairs each of the file's items with one on the phone, by id and then by name, or calls it new. */
function pairUp<Item extends { id: string; name: string }>(
  onPhone: readonly Item[],
  inFile: readonly Item[],
): { partnerOf: Map<string | null, Item>; fresh: Item[] } {
  const partnerOf = new Map<string | null, Item>(onPhone.map((item) => [item.id, item]));
  const byName = new Map(onPhone.map((item) => [nameKey(item.name), item]));
  const fresh: Item[] = [];
  for (const item of inFile) {
    const partner = partnerOf.get(item.id) ?? byName.get(nameKey(item.name));
    partnerOf.set(item.id, partner ?? item);
    if (partner) continue;
    byName.set(nameKey(item.name), item);
    fresh.push(item);
  }
  return { partnerOf, fresh };
}

/**
 * Adds the file's folders, tags and templates to the phone's. Gives a function that points one of
 * the file's notes at them, and drops its links to anything that is missing.
 */
export async function joinLinks(
  sql: Sql,
  backup: Backup,
): Promise<(note: Backup['notes'][number]) => NoteToStore> {
  const ownFolders = await listFolders(sql);
  const folders = pairUp(ownFolders, backup.folders);
  const firstPlace = (ownFolders.at(-1)?.sortOrder ?? -1) + 1;
  await putFolders(
    sql,
    folders.fresh.map((folder) => ({ ...folder, sortOrder: firstPlace + folder.sortOrder })),
  );

  const templateIds = new Set<string | null>((await listTemplates(sql)).map(({ id }) => id));
  const templates = backup.templates.filter(({ id }) => !templateIds.has(id));
  await putTemplates(
    sql,
    templates.map((template) => ({ ...template, builtIn: false })),
  );
  templates.forEach(({ id }) => templateIds.add(id));

  const tags = pairUp(await listTags(sql), backup.tags);
  await addTags(sql, tags.fresh);
  const tagNames = new Map<string, Set<string>>();
  for (const { noteId, tagId } of backup.noteTags) {
    const tag = tags.partnerOf.get(tagId);
    if (tag) tagNames.set(noteId, (tagNames.get(noteId) ?? new Set<string>()).add(tag.name));
  }

  return (note) => ({
    ...note,
    folderId: folders.partnerOf.get(note.folderId)?.id ?? null,
    templateId: templateIds.has(note.templateId) ? note.templateId : null,
    tags: [...(tagNames.get(note.id) ?? [])],
  });
}
