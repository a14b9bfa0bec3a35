import { searchEntryOf, type PassageEnd } from '../text';
import type { NoteSummary, NoteText, Sql } from '../types';
import { decodeNote, SUMMARY, type Encoded } from './noteRows';
import { insertRows, LIST, orUpdate } from './statements';

export interface StampedSignature {
  stamp: number;
  seq: number;
  signature: string;
}

/** A matching note, and the passage of its body with the first match (`length` 0 if none). */
export interface SearchHit {
  seq: number;
  start: number;
  length: number;
}

const ENTRY_COLUMNS = ['seq', 'title', 'tags', 'passages', 'words'] as const;

export async function indexNotes(
  sql: Sql,
  notes: readonly (NoteText & { seq: number; tags: string[] })[],
): Promise<void> {
  const entries = notes.map((note) => {
    const entry = searchEntryOf(note, note.tags);
    return { ...entry, seq: note.seq, passages: JSON.stringify(entry.passages) };
  });
  await insertRows(sql, 'searchEntries', ENTRY_COLUMNS, entries, orUpdate('seq', ENTRY_COLUMNS));
  await sql.run(`DELETE FROM searchSignatures WHERE seq IN ${LIST}`, [
    JSON.stringify(notes.map((note) => note.seq)),
  ]);
  await insertRows(sql, 'searchSignatures', ['seq', 'signature'], entries);
}

export function signaturesAfter(
  sql: Sql,
  stamp: number,
  limit: number,
): Promise<StampedSignature[]> {
  return sql.all(
    'SELECT stamp, seq, signature FROM searchSignatures WHERE stamp > ? ORDER BY stamp LIMIT ?',
    [stamp, limit],
  );
}

/** Those of the candidates that hold every term. Unless `seesLocked`, a locked note has only its title. */
export async function confirmHits(
  sql: Sql,
  candidates: readonly number[],
  terms: readonly string[],
  seesLocked: boolean,
): Promise<SearchHit[]> {
  const rows = await sql.all<{ seq: number; at: number | null; passages: string }>(
    `WITH term AS MATERIALIZED (SELECT value AS text FROM json_each(?2))
     SELECT e.seq, e.passages, (SELECT min(nullif(instr(e.words, text), 0)) FROM term) AS at
     FROM json_each(?1) candidate CROSS JOIN searchEntries e ON e.seq = candidate.value
     WHERE NOT EXISTS (
       SELECT 1 FROM term WHERE NOT (
         instr(e.title, text) OR (
           (instr(e.tags, text) OR instr(e.words, text))
           AND (?3 OR NOT (SELECT isLocked FROM notes WHERE seq = e.seq))
         )
       )
     )
     ORDER BY candidate.rowid`,
    [JSON.stringify(candidates), JSON.stringify(terms), Number(seesLocked)],
  );
  return rows.map(({ seq, at, passages }) => {
    if (at === null) return { seq, start: 0, length: 0 };
    const ends = JSON.parse(passages) as PassageEnd[];
    const index = ends.findIndex(([inWords]) => inWords >= at);
    const start = ends[index - 1]?.[1] ?? 0;
    return { seq, start, length: ends[index]![1] - start };
  });
}

export async function summarizeHits(
  sql: Sql,
  hits: readonly SearchHit[],
): Promise<(NoteSummary & { passage: string })[]> {
  const rows = await sql.all<Encoded<NoteSummary> & { passage: string }>(
    `SELECT ${SUMMARY}, substr(body, (hit.value ->> 'start') + 1, hit.value ->> 'length') AS passage
     FROM json_each(?) hit CROSS JOIN notes n ON n.seq = hit.value ->> 'seq' JOIN noteBodies USING (seq)
     ORDER BY hit.rowid`,
    [JSON.stringify(hits)],
  );
  return rows.map(decodeNote);
}
