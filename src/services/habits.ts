import { createStore } from 'zustand/vanilla';
import { listDailyEffort, readHoldings } from '../database';
import {
  awardAchievements,
  heatmapStart,
  readStandings,
  readTally,
  weeksOf,
  type Standing,
  type Tally,
  type Week,
} from '../insights';
import type { Day, Instant, Observable } from '../types';
import { createAlarm, instantNow } from '../utils';
import type { Core } from './core';

/** Long enough for the screens to have read what the write changed. */
const AWARD_DELAY_MS = 300;

export interface InsightReport {
  today: Day;
  streak: number;
  tally: Tally;
  weeks: Week[];
  longestSessionMs: number;
  standings: Standing[];
}

export interface Habits {
  report(today: Day): Promise<InsightReport>;
  /** Stores and announces what has been earned. It also runs by itself after every change. */
  award(now: Instant): Promise<void>;
  /** The achievements that were earned last. */
  news: Observable<{ earned: Standing[] }>;
}

export function createHabits({ db, device }: Core): Habits {
  const news = createStore(() => ({ earned: [] as Standing[] }));
  const alarm = createAlarm();

  async function award(now: Instant): Promise<void> {
    // One that fails to be stored is earned again after the next write.
    const earned = await db.writeQuietly((sql) => awardAchievements(sql, now)).catch(() => []);
    if (earned.length) news.setState({ earned });
  }

  db.revision.subscribe(() => alarm.set(AWARD_DELAY_MS, () => void award(instantNow())));

  return {
    award,
    news,
    report: (today) =>
      db.read(async (sql) => {
        const start = heatmapStart(today, device.system.firstWeekday());
        return {
          today,
          ...(await readTally(sql, today)),
          weeks: weeksOf(await listDailyEffort(sql, start), start, today),
          longestSessionMs: (await readHoldings(sql)).longestSessionMs,
          standings: await readStandings(sql, instantNow()),
        };
      }),
  };
}
