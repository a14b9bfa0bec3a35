import type { DictationTarget, HourSlot, Instant, Sql, TailEdit } from '../types';
import { insertRows, orUpdate, selectColumn } from './statements';

export interface JournalHeader {
  id: string;
  target: DictationTarget;
  startedAt: Instant;
  locale: string;
  /** True only if every run so far was certain to be on the device. */
  onDevice: boolean;
}

/** One change to the dictated text, with the dictation's totals after it. */
export interface JournalEntry extends TailEdit, HourSlot {
  at: Instant;
  words: number;
  activeMs: number;
}

/** A dictation that has not been merged into its note. */
export interface Journal {
  header: JournalHeader;
  entries: readonly JournalEntry[];
}

/** Writes the header, and the entries from `firstStep` on. */
export async function putJournal(
  sql: Sql,
  { header, entries }: Journal,
  firstStep: number,
): Promise<void> {
  const steps = entries.slice(firstStep).map((entry, index) => ({
    journalId: header.id,
    step: firstStep + index,
    entry: JSON.stringify(entry),
  }));
  const row = { id: header.id, header: JSON.stringify(header) };
  await insertRows(sql, 'journals', ['id', 'header'], [row], orUpdate('id', ['header']));
  await insertRows(
    sql,
    'journalEntries',
    ['journalId', 'step', 'entry'],
    steps,
    orUpdate('journalId, step', ['entry']),
  );
}

export async function listJournals(sql: Sql): Promise<Journal[]> {
  const journals: Journal[] = [];
  for (const json of await selectColumn<string>(
    sql,
    'SELECT header FROM journals ORDER BY rowid',
  )) {
    const header = JSON.parse(json) as JournalHeader;
    const entries = await selectColumn<string>(
      sql,
      'SELECT entry FROM journalEntries WHERE journalId = ? ORDER BY step',
      [header.id],
    );
    journals.push({ header, entries: entries.map((entry) => JSON.parse(entry) as JournalEntry) });
  }
  return journals;
}

export function deleteJournal(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM journals WHERE id = ?', [id]);
}
