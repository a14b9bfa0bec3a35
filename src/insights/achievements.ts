import { addEarned, listEarned, readHoldings, readSettings, type Holdings } from '../database';
import type { Achievement, Instant, Sql } from '../types';
import { HOUR_MS, localDay, MINUTE_MS } from '../utils';
import { ACHIEVEMENTS, type AchievementSpec } from './achievementTable';
import { readTally } from './ledger';
import type { Tally } from './tally';

export type Standing = AchievementSpec &
  Achievement & {
    /** Its target is reached, but that has not been stored yet. */
    isNew: boolean;
  };

function measuresOf(
  tally: Tally,
  holdings: Holdings,
  hasBackup: boolean,
): Record<AchievementSpec['measure'], number> {
  return {
    ...holdings,
    notes: tally.notes,
    words: tally.words,
    streak: tally.longestStreak,
    days: tally.countedDays,
    dayWords: tally.mostWordsInDay,
    morningWords: tally.wordsByBand.Morning,
    nightWords: tally.wordsByBand.Night,
    minutes: Math.floor(tally.dictationMs / MINUTE_MS),
    hours: Math.floor(tally.dictationMs / HOUR_MS),
    sessionMinutes: Math.floor(holdings.longestSessionMs / MINUTE_MS),
    backups: Number(hasBackup),
  };
}

/** Every achievement as of `now`. A backup that is being written counts itself. */
export async function readStandings(
  sql: Sql,
  now: Instant,
  isBackingUp = false,
): Promise<Standing[]> {
  const { tally } = await readTally(sql, localDay(new Date(now)));
  const hasBackup = isBackingUp || !!(await readSettings(sql)).lastBackupAt;
  const measures = measuresOf(tally, await readHoldings(sql), hasBackup);
  const stored = new Map((await listEarned(sql)).map(({ code, earnedAt }) => [code, earnedAt]));
  return ACHIEVEMENTS.map((spec) => {
    const isNew = !stored.has(spec.code) && measures[spec.measure] >= spec.target;
    const earnedAt = isNew ? now : (stored.get(spec.code) ?? null);
    return { ...spec, isNew, earnedAt, progress: earnedAt ? spec.target : measures[spec.measure] };
  });
}

/** Stores the achievements whose targets have just been reached, and gives them. */
export async function awardAchievements(sql: Sql, now: Instant): Promise<Standing[]> {
  const fresh = (await readStandings(sql, now)).filter(({ isNew }) => isNew);
  await addEarned(
    sql,
    fresh.map(({ code }) => ({ code, earnedAt: now })),
  );
  return fresh;
}
