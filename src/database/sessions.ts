import type { DictationSession, Sql } from '../types';
import { insertRows } from './statements';

const COLUMNS = [
  'id',
  'noteId',
  'startedAt',
  'endedAt',
  'activeMs',
  'wordsAdded',
  'mode',
  'onDevice',
  'locale',
  'state',
] as const;

/** A session that is there already stays as it is. */
export function addSessions(sql: Sql, sessions: readonly DictationSession[]): Promise<void> {
  return insertRows(sql, 'sessions', COLUMNS, sessions, 'ON CONFLICT DO NOTHING');
}

export async function listSessions(sql: Sql): Promise<DictationSession[]> {
  const rows = await sql.all<Omit<DictationSession, 'onDevice'> & { onDevice: number }>(
    'SELECT * FROM sessions ORDER BY rowid',
  );
  return rows.map((row) => ({ ...row, onDevice: row.onDevice === 1 }));
}
