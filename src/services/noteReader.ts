import {
  findMemo,
  findNote,
  findWholeNotes,
  listNotes,
  listTagNames,
  readHoldings,
  type Database,
  type Holdings,
  type PageRequest,
} from '../database';
import type { NoteLock } from '../lock';
import type { Draft } from '../notes';
import { createNoteSearch } from '../search';
import type { NoteDetail, NoteSummary } from '../types';
import { Refusal } from '../utils';
import type { Drafts } from './drafts';

export interface NoteQuery extends PageRequest {
  /** Folded. With none, the whole shelf is listed. */
  terms: readonly string[];
}

/** The only way by which a note's text, tags or memo reach a screen. The lock is enforced here. */
export interface NoteReader {
  page(query: NoteQuery): Promise<NoteSummary[]>;
  /** A row as the lock now allows it to be shown. */
  guard(note: NoteSummary): NoteSummary;
  detail(id: string): Promise<NoteDetail | null>;
  /** The note's text, to read or edit. Refused while it is locked. */
  draft(id: string): Promise<Draft>;
  tagNames(): Promise<string[]>;
  holdings(): Promise<Holdings>;
  prepareSearch(): Promise<void>;
}

export function createNoteReader(db: Database, lock: NoteLock, drafts: Drafts): NoteReader {
  const search = createNoteSearch(db);

  /** For a query that itself depends on the lock: it runs again if the lock changed meanwhile. */
  async function underLock<Result>(
    query: (seesLocked: boolean) => Promise<Result>,
  ): Promise<Result> {
    const state = lock.getState();
    const result = await query(state.isUnlocked);
    return lock.getState() === state ? result : underLock(query);
  }

  const guard = (note: NoteSummary): NoteSummary =>
    lock.canRead(note)
      ? note
      : { ...note, isConcealed: true, opening: '', excerpt: undefined, tags: [], memoMs: null };

  return {
    guard,
    prepareSearch: search.prepare,
    holdings: () => db.read(readHoldings),
    tagNames: () => underLock((seesLocked) => db.read((sql) => listTagNames(sql, seesLocked))),
    async page(query) {
      const rows = await underLock((seesLocked) =>
        query.terms.length
          ? search.find({ ...query, seesLocked })
          : db.read((sql) => listNotes(sql, query)),
      );
      return rows.map(guard);
    },
    async detail(id) {
      const [note, memo] = await db.read(
        async (sql) => [await findNote(sql, id), await findMemo(sql, id)] as const,
      );
      if (!note) return null;
      return lock.canRead(note)
        ? { ...note, memo }
        : { ...note, isConcealed: true, tags: [], memo: null };
    },
    draft: (id) =>
      db.read(async (sql) => {
        const [note] = await findWholeNotes(sql, [id]);
        if (!note) throw new Refusal('This note no longer exists.');
        if (!lock.canRead(note)) throw new Refusal('Unlock this note first.');
        return drafts.open(id, { title: note.title, body: note.body });
      }),
  };
}
