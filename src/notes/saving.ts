import {
  findNote,
  patchNote,
  putNotes,
  recordActivity,
  type NotePatch,
  type NoteToStore,
  type StoredNote,
} from '../database';
import { cleanText } from '../text';
import type { NoteText, Sql } from '../types';
import { instantNow, slotOf } from '../utils';

export function newNote(fields: Pick<NoteToStore, 'id'> & Partial<NoteToStore>): NoteToStore {
  const now = instantNow();
  return {
    title: '',
    body: '',
    folderId: null,
    templateId: null,
    isPinned: false,
    isFavorite: false,
    isLocked: false,
    dictationMs: 0,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    tags: [],
    ...fields,
  };
}

/** The ledger counts the note, but not text that came with it. An untouched one counts later. */
export async function addNote(sql: Sql, note: NoteToStore): Promise<void> {
  await putNotes(sql, [note]);
  if (!note.isUntouched) await recordActivity(sql, slotOf(new Date()), { notes: 1 });
}

/** Stores a note again, and puts its growth in the ledger. */
export async function rewriteNote(
  sql: Sql,
  before: StoredNote,
  changes: Pick<NoteToStore, 'body'> & Partial<NoteToStore>,
): Promise<void> {
  const [after] = await putNotes(sql, [{ ...before, ...changes, isUntouched: 0 }]);
  await recordActivity(sql, slotOf(new Date()), {
    words: after!.wordCount - before.wordCount,
    letters: after!.letterCount - before.letterCount,
    notes: before.isUntouched,
  });
}

export async function saveNoteText(sql: Sql, id: string, { title, body }: NoteText): Promise<void> {
  const note = await findNote(sql, id);
  if (!note || (note.isUntouched && !title.trim() && !body.trim())) return;
  await rewriteNote(sql, note, {
    title: cleanText(title),
    body: cleanText(body),
    updatedAt: instantNow(),
  });
}

export async function changeNote(sql: Sql, id: string, patch: NotePatch): Promise<void> {
  const note = await findNote(sql, id);
  await patchNote(sql, id, patch);
  await recordActivity(sql, slotOf(new Date()), { notes: note?.isUntouched });
}
