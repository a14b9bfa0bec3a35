import { createStore } from 'zustand/vanilla';
import type { Cue, Device, Observable, SpeechRun } from '../types';
import { createAlarm, until } from '../utils';
import type { Clearance } from './clearance';
import { reduceDictation } from './dictationReducer';
import {
  initialDictation,
  type DictationEvent,
  type DictationPhase,
  type DictationState,
} from './dictationState';

/** How long a partial must stand unchanged to count as a voice command. */
const COMMAND_STANDS_MS = 1000;

const CUES: Partial<Record<DictationPhase['kind'], Cue>> = {
  listening: 'start',
  paused: 'pause',
  ended: 'stop',
  failed: 'error',
  blocked: 'error',
};

export interface LiveDictation extends Observable<DictationState> {
  /** Kept apart from the state, so that it redraws only the meter. */
  level: Observable<{ value: number }>;
  /** Starts listening, or carries on. */
  resume(): void;
  /** Resolves when the microphone is free. */
  pause(): Promise<void>;
  stop(): void;
  cancel(): void;
  undoScratch(): void;
}

/** Runs the reducer, and makes the recognizer follow its state. */
export function createLiveDictation(
  { recognizer, system }: Pick<Device, 'recognizer' | 'system'>,
  body: string,
  clear: () => Promise<Clearance>,
): LiveDictation {
  const store = createStore(() => initialDictation(body));
  const level = createStore(() => ({ value: 0 }));
  const standing = createAlarm();
  const inbox: DictationEvent[] = [];
  let speech: SpeechRun | undefined;

  /** An effect may send an event of its own. That one waits until the current one is done. */
  function send(event: DictationEvent): void {
    if (inbox.push(event) > 1) return;
    try {
      for (const next of inbox) {
        const previous = store.getState();
        store.setState(reduceDictation(previous, next, performance.now()), true);
        follow(store.getState(), previous);
      }
    } finally {
      inbox.length = 0;
    }
  }

  function follow({ phase, run, plan, partial }: DictationState, previous: DictationState): void {
    if (partial?.heard !== previous.partial?.heard) {
      standing.clear();
      if (partial) standing.set(COMMAND_STANDS_MS, () => send({ type: 'partialStood' }));
    }
    if (phase.kind !== previous.phase.kind) followPhase(phase);
    if (run !== previous.run && plan) {
      speech = recognizer.start(plan.request, {
        onEvent: (event) => send({ type: 'speech', run, event }),
        onLevel: (value) => level.setState({ value }),
      });
    }
  }

  function followPhase(phase: DictationPhase): void {
    const cue = CUES[phase.kind];
    if (cue) system.vibrate(cue);
    if (phase.kind === 'closing') speech?.stop();
    if (phase.kind === 'ended') speech?.abort();
    if (phase.kind !== 'preparing') return;
    void clear().then((clearance) => {
      // An answer to an earlier question may be about another language.
      if (store.getState().phase === phase) send({ type: 'cleared', clearance });
    });
  }

  const closed = (): Promise<void> => until(store, ({ phase }) => phase.kind !== 'closing');

  return {
    ...store,
    level,
    resume() {
      if (store.getState().phase.kind === 'closing')
        void closed().then(() => send({ type: 'resume' }));
      else send({ type: 'resume' });
    },
    pause() {
      send({ type: 'pause' });
      return closed();
    },
    stop: () => send({ type: 'stop' }),
    cancel: () => send({ type: 'cancel' }),
    undoScratch: () => send({ type: 'undoScratch' }),
  };
}
