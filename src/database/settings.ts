import type { Settings, Sql } from '../types';
import { insertRows, orUpdate, selectColumn } from './statements';

/** Only what has been set. The rest follows the defaults. */
export async function readSettings(sql: Sql): Promise<Partial<Settings>> {
  const [json = '{}'] = await selectColumn<string>(sql, 'SELECT json FROM settings');
  return JSON.parse(json) as Partial<Settings>;
}

export async function patchSettings(sql: Sql, patch: Partial<Settings>): Promise<void> {
  const json = JSON.stringify({ ...(await readSettings(sql)), ...patch });
  await insertRows(sql, 'settings', ['id', 'json'], [{ id: 1, json }], orUpdate('id', ['json']));
}
