import { createStore } from 'zustand/vanilla';
import type { Observable, Recognizer, SpeechEvent, SpeechFault, SpeechRun } from '../types';
import { createAlarm } from '../utils';
import type { SpeechPlan } from './clearance';
import {
  applyPhrase,
  phraseFor,
  startTranscript,
  type Phrase,
  type Transcript,
} from './transcript';

/** A file is fed faster than it plays, so this much quiet beyond its length means a dead run. */
const PATIENCE_MS = 30_000;

export interface HearingState {
  transcript: Transcript;
  partial: { phrase: Phrase } | null;
  end: { error: SpeechFault | null } | null;
}

export type Hearing = Observable<HearingState> & SpeechRun;

/** Hears a recording onto the end of `body`, by dictation's rules but without its voice commands. */
export function hearRecording(
  recognizer: Recognizer,
  { request, language }: SpeechPlan,
  recording: { uri: string; durationMs: number },
  body: string,
): Hearing {
  const store = createStore<HearingState>(() => ({
    transcript: startTranscript(body),
    partial: null,
    end: null,
  }));
  const watchdog = createAlarm();
  const expectMore = (): void => watchdog.set(recording.durationMs + PATIENCE_MS, () => run.stop());

  function onEvent(event: SpeechEvent): void {
    if (event.type === 'end') {
      watchdog.clear();
      store.setState({ end: event });
      return;
    }
    expectMore();
    const { transcript } = store.getState();
    const phrase = phraseFor(transcript, event.text, language);
    store.setState(
      event.type === 'final'
        ? { transcript: applyPhrase(transcript, phrase), partial: null }
        : { partial: { phrase } },
    );
  }

  expectMore();
  const run = recognizer.start({ ...request, fileUri: recording.uri }, { onEvent });
  return { ...store, ...run };
}
