import type { SpeechFault, SpeechListener, SpeechRun } from '../types';
import { clamp, createAlarm } from '../utils';
import type { LibraryEvents, LibraryOptions, SpeechLibrary } from './speechLibrary';
import { createSegmenter } from './speechSegments';

const START_TIMEOUT_MS = 4000;
const STOP_TIMEOUT_MS = 1500;
const END_TIMEOUT_MS = 1000;

const FAULTS: Partial<Record<LibraryEvents['error']['error'], SpeechFault>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  network: 'network',
  busy: 'busy',
  'audio-capture': 'microphone',
  interrupted: 'interrupted',
  'not-allowed': 'permission',
  'service-not-allowed': 'service-off',
  'language-not-supported': 'language',
};

export interface LibraryRun extends SpeechRun {
  begin(): void;
  on: { [Name in keyof LibraryEvents]: (event: LibraryEvents[Name]) => void };
}

/** One run of the library, which ends exactly once whatever the phone does or fails to do. */
export function createLibraryRun(
  library: SpeechLibrary,
  options: LibraryOptions,
  listener: SpeechListener,
  onOver: (ending: { fault: SpeechFault | null; needsAbort: boolean }) => void,
): LibraryRun {
  const segments = createSegmenter(listener.onEvent, !!options.audioSource);
  const timeout = createAlarm();
  let stage: 'waiting' | 'starting' | 'running' | 'stopping' | 'over' = 'waiting';
  let fault: SpeechFault | null = null;

  function finish(needsAbort: boolean): void {
    if (stage === 'over') return;
    stage = 'over';
    timeout.clear();
    onOver({ fault, needsAbort });
    segments.final();
    listener.onEvent({ type: 'end', error: fault });
  }

  const abort = (): void => finish(stage !== 'waiting');

  function giveUp(): void {
    fault = 'unresponsive';
    abort();
  }

  function noteLife(): void {
    if (stage !== 'starting') return;
    stage = 'running';
    timeout.clear();
  }

  return {
    abort,
    begin() {
      stage = 'starting';
      timeout.set(START_TIMEOUT_MS, giveUp);
      try {
        library.start(options);
      } catch {
        timeout.set(0, giveUp);
      }
    },
    stop() {
      // A second stop on iOS would cancel the pending final.
      if (stage === 'stopping') return;
      if (stage !== 'running') return abort();
      stage = 'stopping';
      timeout.set(STOP_TIMEOUT_MS, abort);
      library.stop();
    },
    on: {
      start: noteLife,
      nomatch: () => segments.final(),
      // The library's scale runs from -2 to 10, and anything below 0 is inaudible.
      volumechange: ({ value }) => listener.onLevel?.(clamp(value / 10, 0, 1)),
      result({ isFinal, results }) {
        noteLife();
        // Spaces only: iOS writes "new line" as a line break.
        const text = (results[0]?.transcript ?? '').replace(/^ +| +$/g, '');
        if (isFinal) segments.final(text);
        else segments.partial(text);
      },
      error({ error }) {
        // Both come from our own calls: `aborted` from an abort, and Android's `client` from a stop.
        if (error === 'aborted' || stage === 'stopping') return;
        noteLife();
        fault ??= FAULTS[error] ?? 'unresponsive';
        timeout.set(END_TIMEOUT_MS, abort);
      },
      end() {
        // Before any sign of life, it is the last run's second `end`.
        if (stage !== 'starting') finish(false);
      },
    },
  };
}
