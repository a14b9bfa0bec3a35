import {
  addEarned,
  addMemos,
  addSessions,
  clearLibrary,
  findWholeNotes,
  linkTags,
  listMemos,
  mergeActivity,
  patchSettings,
  putNotes,
  type NoteToStore,
} from '../database';
import type { OnProgress, Sql } from '../types';
import { inBatches } from '../utils';
import type { Backup } from './format';
import { joinLinks } from './joinLinks';
import { mergeNote, type MergedNote } from './mergeNote';
import { rebuildActivity } from './rebuildActivity';

const NOTES_PER_WRITE = 100;

export type RestoreMode = 'merge' | 'replace';

/** Numbers of notes. `copies` are overwritten texts that went to Recently Deleted. */
export type RestoreReport = Record<MergedNote['change'] | 'copies', number>;

export interface RestoreOrder {
  mode: RestoreMode;
  newId(): string;
  onProgress: OnProgress;
}

async function mergeNotes(
  sql: Sql,
  backup: Backup,
  { newId, onProgress }: RestoreOrder,
): Promise<RestoreReport> {
  const report = { added: 0, updated: 0, restored: 0, unchanged: 0, copies: 0 };
  const withLinks = await joinLinks(sql, backup);
  const batches = inBatches(backup.notes, NOTES_PER_WRITE);
  for (const [index, batch] of batches.entries()) {
    const onPhone = new Map(
      (
        await findWholeNotes(
          sql,
          batch.map(({ id }) => id),
        )
      ).map((note) => [note.id, note]),
    );
    const toStore: NoteToStore[] = [];
    for (const inFile of batch) {
      const { change, note, copy } = mergeNote(onPhone.get(inFile.id), withLinks(inFile), newId);
      report[change] += 1;
      report.copies += copy ? 1 : 0;
      toStore.push(...[note, copy].filter((each) => each !== undefined));
    }
    await putNotes(sql, toStore);
    await linkTags(
      sql,
      toStore.flatMap(({ id, tags }) => tags.map((name) => ({ noteId: id, name }))),
    );
    onProgress((index + 1) / batches.length);
  }
  return report;
}

/** Run it in one transaction. Replace is a merge into an emptied library. */
export async function restoreBackup(
  sql: Sql,
  backup: Backup,
  order: RestoreOrder,
): Promise<RestoreReport> {
  const isReplace = order.mode === 'replace';
  const memos = isReplace ? await listMemos(sql) : [];
  if (isReplace) {
    await clearLibrary(sql);
    await patchSettings(sql, backup.settings);
  }
  const report = await mergeNotes(sql, backup, order);
  const survivors = new Set(backup.notes.map(({ id }) => id));
  await addMemos(
    sql,
    memos.filter(({ noteId }) => survivors.has(noteId)),
  );
  await addSessions(sql, backup.sessions);
  await mergeActivity(sql, backup.activity ?? rebuildActivity(backup));
  await addEarned(
    sql,
    backup.achievements.flatMap(({ code, earnedAt }) => (earnedAt ? [{ code, earnedAt }] : [])),
  );
  return report;
}
