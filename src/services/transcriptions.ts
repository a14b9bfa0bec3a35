import { NO_EFFORT } from '../database';
import {
  clearSpeech,
  hearRecording,
  type Hearing,
  type Obstacle,
  type SpeechPrivacy,
} from '../dictation';
import { countUnspacedLetters } from '../text';
import type { SpeechFault } from '../types';
import { ignore, instantNow, Refusal, slotOf, until } from '../utils';
import type { Core } from './core';
import { saveSpeech, type SavedSpeech } from './speechSaving';
import { locateAudio } from './voiceMemos';

export interface TranscriptionResult {
  /** Null if nothing was heard. */
  saved: SavedSpeech | null;
  /** Why it ended before the recording did, if it did. */
  fault: SpeechFault | null;
}

export interface TranscriptionJob {
  privacy: SpeechPrivacy;
  hearing: Hearing;
  /** Null if it was cancelled. */
  finished: Promise<TranscriptionResult | null>;
  /** Ends early and keeps the words so far. */
  interrupt(): void;
  cancel(): void;
}

/** Hears a note's memo onto the end of its body. It adds words, but no dictation time. */
export async function transcribeMemo(
  core: Core,
  noteId: string,
): Promise<TranscriptionJob | { obstacle: Obstacle }> {
  const { device, preferences, reader, audioSession } = core;
  if (!device.recognizer.canHearFiles()) {
    throw new Refusal(
      'Transcribing a recording needs an iPhone, or Android 13 or later. You can still play and share it.',
      'This phone cannot transcribe',
    );
  }
  const audio = await locateAudio(core, noteId);
  const clearance = await clearSpeech(device, preferences.getState());
  if ('obstacle' in clearance) return clearance;

  let job: TranscriptionJob | undefined;
  async function interruptJob(): Promise<void> {
    job?.interrupt();
    await job?.finished.catch(ignore);
  }

  await audioSession.acquire(interruptJob);
  const draft = await reader.draft(noteId);
  const hearing = hearRecording(
    device.recognizer,
    clearance.plan,
    audio,
    draft.getState().text.body,
  );
  let early: 'interrupted' | 'cancelled' | null = null;

  function endEarly(reason: NonNullable<typeof early>): void {
    early ??= reason;
    hearing.abort();
  }

  async function finish(): Promise<TranscriptionResult | null> {
    device.system.keepAwake(true);
    const unsubscribe = device.presence.subscribe(
      (now) => now === 'background' && endEarly('interrupted'),
    );
    await until(hearing, ({ end }) => end !== null);
    unsubscribe();
    device.system.keepAwake(false);
    if (early === 'cancelled') return null;

    const { transcript, end } = hearing.getState();
    const added = transcript.text.slice(transcript.fixed);
    const words = transcript.words - hearing.getInitialState().transcript.words;
    const hours = [
      { ...NO_EFFORT, ...slotOf(new Date()), words, letters: countUnspacedLetters(added) },
    ];
    const now = instantNow();
    const saved = added
      ? await saveSpeech(core, {
          target: { mode: 'append', noteId },
          added,
          hours,
          startedAt: now,
          endedAt: now,
        })
      : null;
    // A recording that ends in silence has simply ended.
    return { saved, fault: early ?? (end?.error === 'silence' ? null : (end?.error ?? null)) };
  }

  job = {
    privacy: clearance.privacy,
    hearing,
    finished: finish().finally(() => audioSession.release(interruptJob)),
    interrupt: () => endEarly('interrupted'),
    cancel: () => endEarly('cancelled'),
  };
  return job;
}
