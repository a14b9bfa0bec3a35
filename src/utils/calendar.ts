import type { Day, HourSlot, Instant, Weekday } from '../types';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function instantNow(): Instant {
  return new Date().toISOString();
}

// A Day has no time zone, so its arithmetic runs in UTC, where no day has 23 or 25 hours.
const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10);

export function localDay(date: Date): Day {
  return dayAt(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export function slotOf(date: Date): HourSlot {
  return { day: localDay(date), hour: date.getHours() };
}

export function shiftDay(day: Day, days: number): Day {
  return dayAt(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

export function weekdayOf(day: Day): Weekday {
  return new Date(day).getUTCDay() as Weekday;
}
