import type { SpeechEvent, SpeechFault } from '../types';
import { LIMITS } from '../utils';
import type { Clearance, Obstacle, SpeechPlan, SpeechPrivacy } from './clearance';
import { startTranscript, type Phrase, type Transcript } from './transcript';

export type DictationEnding = 'stopped' | 'cancelled' | 'error';

export type DictationPhase =
  | { kind: 'preparing' }
  | { kind: 'blocked'; obstacle: Obstacle }
  | { kind: 'listening'; since: number }
  /** The recognizer has been told to stop, and may still give a final. */
  | { kind: 'closing'; then: 'pause' | 'stop' }
  | { kind: 'paused' }
  | { kind: 'failed'; fault: SpeechFault }
  | { kind: 'ended'; ending: DictationEnding };

export interface DictationState {
  phase: DictationPhase;
  privacy: SpeechPrivacy | null;
  plan: SpeechPlan | null;
  transcript: Transcript;
  /** The phrase that made `transcript` what it is. */
  lastPhrase: Phrase | null;
  /** The grey line: as it was heard, and as it would join the transcript. */
  partial: { heard: string; phrase: Phrase } | null;
  /** The open partial began with a voice command that has been obeyed already. */
  isCommandSpent: boolean;
  /** What "scratch that" would apply, latest last, and what would undo that. */
  scratches: readonly Phrase[];
  unscratches: readonly Phrase[];
  /** The number of the recognizer's current run. */
  run: number;
  /** Restarts since the last text. */
  restarts: number;
  /** Listening time before the current stretch. */
  bankedMs: number;
}

export type DictationEvent =
  | { type: 'resume' | 'pause' | 'stop' | 'cancel' | 'partialStood' | 'undoScratch' }
  | { type: 'cleared'; clearance: Clearance }
  | { type: 'speech'; run: number; event: SpeechEvent };

export function initialDictation(body: string): DictationState {
  return {
    phase: { kind: 'paused' },
    privacy: null,
    plan: null,
    transcript: startTranscript(body),
    lastPhrase: null,
    partial: null,
    isCommandSpent: false,
    scratches: [],
    unscratches: [],
    run: 0,
    restarts: 0,
    bankedMs: 0,
  };
}

/** `now` is on the clock of `performance.now`. */
export function activeMsOf({ phase, bankedMs }: DictationState, now: number): number {
  return bankedMs + (phase.kind === 'listening' ? Math.round(now - phase.since) : 0);
}

export function wordsOf({ transcript, partial }: DictationState): number {
  return transcript.words + (partial?.phrase.words ?? 0);
}

/** Characters left before the note is full. */
export function roomOf({ transcript, partial }: DictationState): number {
  const pending = partial ? partial.phrase.text.length - partial.phrase.erase : 0;
  return LIMITS.body - transcript.text.length - pending;
}

export function hasNewText({ transcript, partial }: DictationState): boolean {
  return transcript.text.length > transcript.fixed || partial !== null;
}
