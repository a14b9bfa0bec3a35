import { deleteNotes, findNote, type Database } from '../database';
import { createDraft, saveNoteText, type Draft } from '../notes';
import type { NoteText } from '../types';
import { ignore, Refusal } from '../utils';

/** The notes that are being edited. A draft that could not be saved outlives its editor. */
export interface Drafts {
  /** Call it in the job that read `stored`, so that no save can come in between. */
  open(id: string, stored: NoteText): Draft;
  find(id: string): Draft | undefined;
  /** Saves, and discards the note if it is still blank. Refused if the save fails. */
  close(id: string): Promise<void>;
  /** Refused if any save fails. */
  saveAll(): Promise<void>;
}

async function requireSaved(draft: Draft): Promise<void> {
  if (await draft.flush()) return;
  throw new Refusal(
    `${draft.getState().failure} Your text is kept while Sayleaf stays open, and it keeps trying.`,
    'Your changes are not saved yet',
  );
}

export function createDrafts(db: Database): Drafts {
  // Each opening is a new entry, so that a slow close can tell that the note was opened again.
  const entries = new Map<string, { draft: Draft }>();

  return {
    find: (id) => entries.get(id)?.draft,
    open(id, stored) {
      const draft =
        entries.get(id)?.draft ??
        createDraft(stored, (text) => db.write((sql) => saveNoteText(sql, id, text)));
      const { text, saved } = draft.getState();
      if (text === saved) draft.adopt(stored);
      entries.set(id, { draft });
      return draft;
    },
    async close(id) {
      const entry = entries.get(id);
      if (!entry) return;
      await requireSaved(entry.draft);
      if (entries.get(id) !== entry) return;
      entries.delete(id);
      // The next launch discards it too.
      await db
        .writeQuietly(async (sql) => {
          if ((await findNote(sql, id))?.isUntouched) await deleteNotes(sql, [id]);
        })
        .catch(ignore);
    },
    async saveAll() {
      await Promise.all(Array.from(entries.values(), ({ draft }) => requireSaved(draft)));
    },
  };
}
