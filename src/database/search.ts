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

/** A list row, and the text of the passage with its first match. */
export type MatchRow = NoteSummary & { passage: string };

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

/** Returns the notes of `seqs` that contain every term. Unless `seesLocked`, only a locked note's title is searched. */
export async function confirmHits(
  sql: Sql,
  seqs: readonly number[],
  terms: readonly string[],
  seesLocked: boolean,
): Promise<SearchHit[]> {
  if (seqs.length === 0) return [];
  // `occurrence` is materialized, so that `words` is scanned once per note and term.
  const rows = await sql.all<{ seq: number; firstOffset: number | null; passages: string }>(
    `WITH occurrence AS MATERIALIZED (
       SELECT candidate.key AS position, seq,
         instr(title, term.value) AS titleOffset,
         instr(tags, term.value) AS tagsOffset,
         instr(words, term.value) AS wordsOffset
       FROM json_each(?1) candidate CROSS JOIN searchEntries ON seq = candidate.value
       CROSS JOIN json_each(?2) term
     )
     SELECT seq, min(nullif(wordsOffset, 0)) AS firstOffset,
       (SELECT passages FROM searchEntries WHERE seq = o.seq) AS passages
     FROM occurrence o GROUP BY position
     HAVING min(titleOffset) OR (
       min(titleOffset OR tagsOffset OR wordsOffset)
       AND (?3 OR NOT (SELECT isLocked FROM notes WHERE seq = o.seq))
     )
     ORDER BY position`,
    [JSON.stringify(seqs), JSON.stringify(terms), Number(seesLocked)],
  );
  return rows.map(({ seq, firstOffset, passages }) => {
    if (firstOffset === null) return { seq, start: 0, length: 0 };
    const passageEnds = JSON.parse(passages) as PassageEnd[];
    const index = passageEnds.findIndex(([wordsOffset]) => wordsOffset >= firstOffset);
    const start = passageEnds[index - 1]?.[1] ?? 0;
    return { seq, start, length: passageEnds[index]![1] - start };
  });
}

export async function summarizeHits(sql: Sql, hits: readonly SearchHit[]): Promise<MatchRow[]> {
  if (hits.length === 0) return [];
  const rows = await sql.all<Encoded<MatchRow>>(
    `SELECT ${SUMMARY}, substr(body, (hit.value ->> 'start') + 1, hit.value ->> 'length') AS passage
     FROM json_each(?) hit CROSS JOIN notes n ON n.seq = hit.value ->> 'seq' JOIN noteBodies USING (seq)
     ORDER BY hit.rowid`,
    [JSON.stringify(hits)],
  );
  return rows.map(decodeNote);
}
