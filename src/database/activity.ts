import type { Activity, Day, Effort, HourSlot, Instant, Sql } from '../types';
import { insertRows, orUpdate } from './statements';

export const NO_EFFORT: Effort = { words: 0, letters: 0, notes: 0, dictationMs: 0 };

const FIGURES = ['words', 'letters', 'notes', 'dictationMs'] as const;

function putActivity(
  sql: Sql,
  rows: readonly Activity[],
  combine: (figure: string) => string,
): Promise<void> {
  const changes = FIGURES.map((figure) => `${figure} = ${combine(figure)}`).join(', ');
  return insertRows(
    sql,
    'activity',
    ['day', 'hour', ...FIGURES],
    rows,
    `ON CONFLICT DO UPDATE SET ${changes}`,
  );
}

/** Adds to an hour of the ledger. A figure below 0 takes nothing away. */
export async function recordActivity(
  sql: Sql,
  { day, hour }: HourSlot,
  effort: Partial<Effort>,
): Promise<void> {
  const row = { ...NO_EFFORT, day, hour };
  for (const figure of FIGURES) row[figure] = Math.max(0, effort[figure] ?? 0);
  if (FIGURES.some((figure) => row[figure] > 0)) {
    await putActivity(sql, [row], (figure) => `${figure} + excluded.${figure}`);
  }
}

/** Keeps the larger figure for each hour, so that merging twice adds nothing. */
export function mergeActivity(sql: Sql, rows: readonly Activity[]): Promise<void> {
  return putActivity(sql, rows, (figure) => `max(${figure}, excluded.${figure})`);
}

/** In time order. */
export function listActivity(sql: Sql, afterDay: Day = ''): Promise<Activity[]> {
  return sql.all('SELECT * FROM activity WHERE day > ? ORDER BY day, hour', [afterDay]);
}

export function listDailyEffort(sql: Sql, fromDay: Day): Promise<(Effort & { day: Day })[]> {
  const sums = FIGURES.map((figure) => `sum(${figure}) AS ${figure}`).join(', ');
  return sql.all(`SELECT day, ${sums} FROM activity WHERE day >= ? GROUP BY day`, [fromDay]);
}

/** The stored running total, if it ends before `day`. */
export async function readSubtotal<Total>(
  sql: Sql,
  day: Day,
): Promise<{ throughDay: Day; total: Total } | undefined> {
  const [row] = await sql.all<{ throughDay: Day; json: string }>(
    'SELECT * FROM activitySubtotal WHERE throughDay < ?',
    [day],
  );
  return row && { throughDay: row.throughDay, total: JSON.parse(row.json) as Total };
}

export function putSubtotal(sql: Sql, throughDay: Day, total: object): Promise<void> {
  const columns = ['id', 'throughDay', 'json'] as const;
  return insertRows(
    sql,
    'activitySubtotal',
    columns,
    [{ id: 1, throughDay, json: JSON.stringify(total) }],
    orUpdate('id', columns),
  );
}

export interface EarnedAchievement {
  code: string;
  earnedAt: Instant;
}

export function listEarned(sql: Sql): Promise<EarnedAchievement[]> {
  return sql.all('SELECT code, earnedAt FROM achievements');
}

/** One that is earned twice keeps the earlier date. */
export function addEarned(sql: Sql, earned: readonly EarnedAchievement[]): Promise<void> {
  return insertRows(
    sql,
    'achievements',
    ['code', 'earnedAt'],
    earned,
    'ON CONFLICT DO UPDATE SET earnedAt = min(earnedAt, excluded.earnedAt)',
  );
}
