import type { Instant } from './notes';

/** A local calendar date, `2027-03-12`. */
export type Day = string;

/** The local date and hour at which something was written. Travel never changes it. */
export interface HourSlot {
  day: Day;
  hour: number;
}

export interface Effort {
  words: number;
  /** Letters added in scripts without spaces, where a whole paragraph can count as one word. */
  letters: number;
  notes: number;
  dictationMs: number;
}

/** One row of the activity ledger. */
export interface Activity extends HourSlot, Effort {}

export interface DictationSession {
  id: string;
  noteId: string;
  startedAt: Instant;
  endedAt: Instant | null;
  activeMs: number;
  wordsAdded: number;
  mode: 'new' | 'append';
  onDevice: boolean;
  locale: string;
  state: 'listening' | 'paused' | 'stopped' | 'cancelled' | 'error';
}

export interface Achievement {
  code: string;
  earnedAt: Instant | null;
  progress: number;
  target: number;
}
