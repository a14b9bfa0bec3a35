import type { Activity, Day, Effort } from '../types';
import { daysBetween, weekdayOf } from '../utils';

export const HOUR_BANDS = [
  { name: 'Morning', from: 5, to: 12 },
  { name: 'Afternoon', from: 12, to: 17 },
  { name: 'Evening', from: 17, to: 22 },
  { name: 'Night', from: 22, to: 5 },
] as const;

export type HourBand = (typeof HOUR_BANDS)[number];

/** Everything that depends on the whole ledger. It is stored, so a change of shape needs a migration that drops it. */
export interface Tally {
  words: number;
  notes: number;
  dictationMs: number;
  countedDays: number;
  wordsByWeekday: number[];
  wordsByBand: Record<HourBand['name'], number>;
  mostWordsInDay: number;
  longestStreak: number;
  /** The latest day that counted, with the streak that ends on it. */
  latest: { day: Day; words: number; streak: number } | null;
}

export const EMPTY_TALLY: Tally = {
  words: 0,
  notes: 0,
  dictationMs: 0,
  countedDays: 0,
  wordsByWeekday: [0, 0, 0, 0, 0, 0, 0],
  wordsByBand: { Morning: 0, Afternoon: 0, Evening: 0, Night: 0 },
  mostWordsInDay: 0,
  longestStreak: 0,
  latest: null,
};

export function countsTowardStreak({ notes, words, letters }: Effort): boolean {
  return notes + words + letters > 0;
}

function bandOf(hour: number): HourBand['name'] {
  return HOUR_BANDS.find(({ from, to }) => from <= hour && hour < to)?.name ?? 'Night';
}

/** `hours` is in time order, and later than everything in `before`. */
export function extendTally(before: Tally, hours: readonly Activity[]): Tally {
  const tally = {
    ...before,
    wordsByWeekday: [...before.wordsByWeekday],
    wordsByBand: { ...before.wordsByBand },
  };
  for (const activity of hours) {
    const { day, hour, words } = activity;
    tally.dictationMs += activity.dictationMs;
    if (!countsTowardStreak(activity)) continue;
    let { latest } = tally;
    if (latest?.day !== day) {
      latest = {
        day,
        words: 0,
        streak: latest && daysBetween(latest.day, day) === 1 ? latest.streak + 1 : 1,
      };
      tally.countedDays += 1;
    }
    tally.latest = { ...latest, words: latest.words + words };
    tally.words += words;
    tally.notes += activity.notes;
    tally.wordsByWeekday[weekdayOf(day)]! += words;
    tally.wordsByBand[bandOf(hour)] += words;
    tally.mostWordsInDay = Math.max(tally.mostWordsInDay, tally.latest.words);
    tally.longestStreak = Math.max(tally.longestStreak, latest.streak);
  }
  return tally;
}

/** The run of counted days that ends today or yesterday, in a tally that stops at today. */
export function currentStreak({ latest }: Tally, today: Day): number {
  return latest && daysBetween(latest.day, today) <= 1 ? latest.streak : 0;
}
