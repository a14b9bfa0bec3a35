import { countUnspacedLetters, countWords, plainText, sliceWhole } from '../text';
import type { Instant, Note, NoteFacts, NoteFlags, Sql } from '../types';
import { decodeNote, FACT_COLUMNS, FACTS, type Encoded } from './noteRows';
import { indexNotes } from './search';
import { insertRows, LIST, orUpdate, selectColumn } from './statements';

export interface NoteSize {
  wordCount: number;
  letterCount: number;
}

export interface StoredNote extends NoteFacts, NoteSize {
  seq: number;
  tags: string[];
  /** 1 for a blank note in which nothing has been done yet. No list shows it. */
  isUntouched: number;
}

export type WholeNote = StoredNote & Pick<Note, 'body'>;

/** `tags` is for the search index. Linking them is the caller's job. */
export type NoteToStore = Omit<Note, 'wordCount'> & { tags: string[]; isUntouched?: number };

export type NotePatch = Partial<
  NoteFlags & Pick<NoteFacts, 'folderId' | 'deletedAt' | 'dictationMs'>
>;

const OPENING_LENGTH = 160;
const STORED = `${FACTS}, n.letterCount, n.isUntouched`;
const WHOLE = `SELECT ${STORED}, body FROM notes n JOIN noteBodies USING (seq)`;
const COLUMNS = [...FACT_COLUMNS, 'letterCount', 'isUntouched', 'opening'] as const;

function openingOf(body: string): string {
  // Whole lines, because emphasis pairs within a line.
  const [lines = ''] = /^[^]{0,400}[^\n]*/.exec(body.trimStart()) ?? [];
  return sliceWhole(plainText(lines), 0, OPENING_LENGTH);
}

/** Inserts or overwrites notes, with everything that is derived from their text. */
export async function putNotes(sql: Sql, notes: readonly NoteToStore[]): Promise<NoteSize[]> {
  const rows = notes.map((note) => ({
    ...note,
    isUntouched: note.isUntouched ?? 0,
    wordCount: countWords(note.body),
    letterCount: countUnspacedLetters(note.body),
    opening: openingOf(note.body),
  }));
  await insertRows(sql, 'notes', COLUMNS, rows, orUpdate('id', COLUMNS));
  const seqs = await selectColumn<number>(
    sql,
    'SELECT seq FROM json_each(?) given JOIN notes n ON n.id = given.value ORDER BY given.key',
    [JSON.stringify(notes.map((note) => note.id))],
  );
  const numbered = notes.map((note, index) => ({ ...note, seq: seqs[index]! }));
  await insertRows(sql, 'noteBodies', ['seq', 'body'], numbered, orUpdate('seq', ['body']));
  await indexNotes(sql, numbered);
  return rows;
}

export async function findNote(sql: Sql, id: string): Promise<StoredNote | undefined> {
  const rows = await sql.all<Encoded<StoredNote>>(`SELECT ${STORED} FROM notes n WHERE id = ?`, [
    id,
  ]);
  return rows.map(decodeNote)[0];
}

export async function findWholeNotes(sql: Sql, ids: readonly string[]): Promise<WholeNote[]> {
  const rows = await sql.all<Encoded<WholeNote>>(`${WHOLE} WHERE id IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
  return rows.map(decodeNote);
}

export async function wholeNotesAfter(sql: Sql, seq: number, limit: number): Promise<WholeNote[]> {
  const rows = await sql.all<Encoded<WholeNote>>(
    `${WHOLE} WHERE seq > ? AND isUntouched = 0 ORDER BY seq LIMIT ?`,
    [seq, limit],
  );
  return rows.map(decodeNote);
}

/** Changes what is not text, so `updatedAt` stays. */
export function patchNote(sql: Sql, id: string, patch: NotePatch): Promise<void> {
  const changes = Object.keys(patch).map((column) => `${column} = ?1 ->> '${column}'`);
  return sql.run(`UPDATE notes SET ${changes.join(', ')}, isUntouched = 0 WHERE id = ?2`, [
    JSON.stringify(patch),
    id,
  ]);
}

export function deleteNotes(sql: Sql, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM notes WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
}

export function untouchedNoteIds(sql: Sql): Promise<string[]> {
  return selectColumn(sql, 'SELECT id FROM notes WHERE isUntouched = 1');
}

export function noteIdsDeletedBy(sql: Sql, time: Instant): Promise<string[]> {
  return selectColumn(sql, 'SELECT id FROM notes WHERE deletedAt <= ?', [time]);
}
