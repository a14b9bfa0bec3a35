import { NO_EFFORT } from '../database';
import type { Day, Effort, Weekday } from '../types';
import { shiftDay, weekdayOf } from '../utils';
import { countsTowardStreak, HOUR_BANDS, type HourBand, type Tally } from './tally';

const HEATMAP_WEEKS = 26;
/** The words at which levels 2, 3 and 4 begin. Any day that counts has level 1. */
const LEVEL_STEPS = [100, 500, 1000];

export interface HeatDay extends Effort {
  day: Day;
  level: number;
}

export interface Week extends Omit<Effort, 'letters'> {
  start: Day;
  /** Up to today. */
  days: HeatDay[];
}

function getHeatLevel(effort: Effort): number {
  return countsTowardStreak(effort)
    ? 1 + LEVEL_STEPS.filter((step) => effort.words >= step).length
    : 0;
}

export function heatmapStart(today: Day, firstWeekday: Weekday): Day {
  return shiftDay(today, -((weekdayOf(today) - firstWeekday + 7) % 7) - 7 * (HEATMAP_WEEKS - 1));
}

/** The weeks from `start` on, the one with today in it last. */
export function weeksOf(
  efforts: readonly (Effort & { day: Day })[],
  start: Day,
  today: Day,
): Week[] {
  const byDay = new Map(efforts.map((effort) => [effort.day, effort]));
  return Array.from({ length: HEATMAP_WEEKS }, (_, week) => {
    const days = Array.from({ length: 7 }, (_, offset) => shiftDay(start, week * 7 + offset))
      .filter((day) => day <= today)
      .map((day) => {
        const effort = byDay.get(day) ?? NO_EFFORT;
        return { ...effort, day, level: getHeatLevel(effort) };
      });
    const sum = (figure: keyof Effort): number =>
      days.reduce((total, day) => total + day[figure], 0);
    return {
      start: days[0]!.day,
      days,
      words: sum('words'),
      notes: sum('notes'),
      dictationMs: sum('dictationMs'),
    };
  });
}

function placeOfMost(figures: readonly number[]): number | null {
  const most = Math.max(...figures);
  return most > 0 ? figures.indexOf(most) : null;
}

export function bestWeekdayOf(tally: Tally): Weekday | null {
  return placeOfMost(tally.wordsByWeekday) as Weekday | null;
}

export function bestBandOf(tally: Tally): HourBand | null {
  return (
    HOUR_BANDS[placeOfMost(HOUR_BANDS.map(({ name }) => tally.wordsByBand[name])) ?? -1] ?? null
  );
}
