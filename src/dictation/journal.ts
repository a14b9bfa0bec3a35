import { createStore } from 'zustand/vanilla';
import {
  NO_EFFORT,
  putJournal,
  type Database,
  type Journal,
  type JournalEntry,
  type JournalHeader,
} from '../database';
import { countUnspacedLetters } from '../text';
import type { Activity, Observable, TailEdit } from '../types';
import { explainFailure, slotOf } from '../utils';
import { activeMsOf, wordsOf, type DictationState } from './dictationState';
import { applyTailEdit } from './transcript';

// Under a second, to leave time for the write itself.
const HEARTBEAT_MS = 900;

export interface JournalKeeper {
  /** Why the last write failed, until one succeeds. */
  failure: Observable<string | null>;
  /** The whole journal from memory, whether or not it could be written. */
  read(): Journal;
}

/**
 * Writes a dictation down as it goes. Each final is a new entry. The last entry is the open
 * partial and the time so far, and is overwritten by whatever comes next.
 */
export function keepJournal(
  db: Database,
  dictation: Observable<DictationState>,
  opening: Pick<JournalHeader, 'id' | 'target' | 'startedAt'>,
): JournalKeeper {
  const header: JournalHeader = { ...opening, locale: '', onDevice: true };
  const entries: JournalEntry[] = [];
  const failure = createStore<string | null>(() => null);
  const wordsBefore = dictation.getState().transcript.words;
  let settled = 0;
  let written = 0;
  let heartbeat: ReturnType<typeof setInterval> | undefined;

  function put(edit: TailEdit | undefined, words: number): void {
    const now = new Date();
    entries[settled] = {
      erase: edit?.erase ?? 0,
      text: edit?.text ?? '',
      ...slotOf(now),
      at: now.toISOString(),
      words: words - wordsBefore,
      activeMs: activeMsOf(dictation.getState(), performance.now()),
    };
  }

  function putOpenPartial(): void {
    const state = dictation.getState();
    put(state.partial?.phrase, wordsOf(state));
  }

  /** After a failure, the next write carries everything that was missed. */
  async function write(): Promise<void> {
    const reached = settled;
    try {
      await db.writeQuietly((sql) => putJournal(sql, { header, entries }, written));
      written = reached;
      failure.setState(null);
    } catch (error) {
      failure.setState(explainFailure(error));
    }
  }

  dictation.subscribe((state, previous) => {
    const { kind } = state.phase;
    const hasPhrase = state.transcript !== previous.transcript;
    if (state.plan && state.plan !== previous.plan) {
      header.locale = state.plan.request.locale;
      header.onDevice &&= state.privacy === 'on-device';
    }
    if (hasPhrase) {
      put(state.lastPhrase ?? undefined, state.transcript.words);
      settled += 1;
    }
    if (kind !== previous.phase.kind) {
      clearInterval(heartbeat);
      if (kind === 'listening') heartbeat = setInterval(beat, HEARTBEAT_MS);
    }
    // While closing the app may be in the background, where no timer runs.
    const isWorthWriting = hasPhrase || kind !== previous.phase.kind || kind === 'closing';
    if (kind === 'ended') putOpenPartial();
    else if (isWorthWriting && state.plan) beat();
  });

  function beat(): void {
    putOpenPartial();
    void write();
  }

  return { failure, read: () => ({ header, entries }) };
}

/** The text that a journal adds, and the effort of each hour in which it was spoken. */
export function replayJournal({ entries }: Journal): { added: string; hours: Activity[] } {
  const hours: Activity[] = [];
  let added = '';
  let before = { words: 0, activeMs: 0 };
  for (const entry of entries) {
    const { day, hour } = entry;
    let current = hours.at(-1);
    if (current?.day !== day || current.hour !== hour)
      hours.push((current = { ...NO_EFFORT, day, hour }));
    const erased = entry.erase ? added.slice(-entry.erase) : '';
    current.words += entry.words - before.words;
    current.letters += countUnspacedLetters(entry.text) - countUnspacedLetters(erased);
    current.dictationMs += entry.activeMs - before.activeMs;
    added = applyTailEdit(added, entry);
    before = entry;
  }
  return { added, hours };
}
