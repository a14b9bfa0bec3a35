import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Day, Instant } from '../types';
import { daysBetween, localDay } from './calendar';

const numbers = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numbers.format(value);
}

export function nounFor(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 word", "1,286 words". */
export function counted(count: number, noun: string): string {
  return `${formatNumber(count)} ${nounFor(count, noun)}`;
}

function clockParts(ms: number): [hours: number, minutes: number, seconds: number] {
  const seconds = Math.floor(ms / 1000);
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
}

/** "0:42", "1:02:07". */
export function formatTimer(ms: number): string {
  const [hours, minutes, seconds] = clockParts(ms);
  const two = (value: number): string => String(value).padStart(2, '0');
  return hours ? `${hours}:${two(minutes)}:${two(seconds)}` : `${minutes}:${two(seconds)}`;
}

/** "20 s", "6 min 20 s", "3 h 5 min". */
export function formatTimeSpent(ms: number): string {
  const [hours, minutes, seconds] = clockParts(ms);
  if (hours) return `${formatNumber(hours)} h ${minutes} min`;
  return minutes ? `${minutes} min ${seconds} s` : `${seconds} s`;
}

/** "12 Mar". */
export function formatDayMonth(date: Date | Instant): string {
  return format(date, 'd MMM');
}

/** "12 Mar 2027". */
export function formatDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

/** A day has no time zone, so it is read as a local date. */
export function formatDay(day: Day, pattern: string): string {
  return format(parseISO(day), pattern);
}

const daysSince = (instant: Instant): number =>
  daysBetween(localDay(new Date(instant)), localDay(new Date()));

/** The time today, the weekday within a week, and the date before that. */
export function formatWhen(instant: Instant): string {
  const age = daysSince(instant);
  if (age === 0) return format(instant, 'HH:mm');
  if (age > 0 && age < 7) return format(instant, 'EEE');
  const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
  return isThisYear ? formatDayMonth(instant) : formatDate(instant);
}

/** "today", "yesterday", "3 days ago". */
export function formatAge(instant: Instant): string {
  const age = daysSince(instant);
  if (age <= 0) return 'today';
  return age === 1 ? 'yesterday' : `${counted(age, 'day')} ago`;
}
