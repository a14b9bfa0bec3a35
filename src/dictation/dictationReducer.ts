import type { SpeechEvent, SpeechFault } from '../types';
import {
  activeMsOf,
  roomOf,
  type DictationEvent,
  type DictationPhase,
  type DictationState,
} from './dictationState';
import type { VoiceCommand } from './spokenLanguage';
import { applyPhrase, composePhrases, phraseFor, reversePhrase, type Phrase } from './transcript';

const MOST_RESTARTS = 3;
const SCRATCH_DEPTH = 20;
const FINAL_FAULTS: readonly SpeechFault[] = ['permission', 'service-off', 'language'];

type State = DictationState;

function enter(state: State, phase: DictationPhase, now: number): State {
  return { ...state, phase, bankedMs: activeMsOf(state, now) };
}

function withPartial(state: State, heard: string): State {
  const partial = heard
    ? { heard, phrase: phraseFor(state.transcript, heard, state.plan?.language ?? null) }
    : null;
  return { ...state, partial };
}

/** Applies a phrase, and puts the phrase that reverses it on one of the two stacks. */
function write(state: State, phrase: Phrase, stack: 'scratches' | 'unscratches'): State {
  return {
    ...state,
    transcript: applyPhrase(state.transcript, phrase),
    lastPhrase: phrase,
    [stack]: [...state[stack].slice(1 - SCRATCH_DEPTH), reversePhrase(state.transcript, phrase)],
  };
}

function writeTopOf(state: State, stack: 'scratches' | 'unscratches'): State {
  const phrase = state[stack].at(-1);
  if (!phrase) return state;
  return write(
    { ...state, [stack]: state[stack].slice(0, -1) },
    phrase,
    stack === 'scratches' ? 'unscratches' : 'scratches',
  );
}

function stop(state: State, now: number): State {
  const { kind } = state.phase;
  if (kind === 'listening' || kind === 'closing')
    return enter(state, { kind: 'closing', then: 'stop' }, now);
  return enter(state, { kind: 'ended', ending: kind === 'failed' ? 'error' : 'stopped' }, now);
}

function wholeCommand(state: State, heard: string): VoiceCommand | undefined {
  const found = state.plan?.language?.leadingCommand(heard);
  return found && !found.rest ? found.command : undefined;
}

function obey(state: State, command: VoiceCommand, now: number): State {
  const cleared = { ...state, partial: null };
  return command === 'stop' ? stop(cleared, now) : writeTopOf(cleared, 'scratches');
}

/**
 * Returns the undo stack for after `phrase` is applied. If `finalText` began with an executed
 * "scratch that", those words may have been ordinary speech, so Undo restores the deleted phrase
 * and inserts all of `finalText`. Any other final clears the stack.
 */
function getUndoStackAfter(state: State, phrase: Phrase, finalText: string): Phrase[] {
  const deletedPhrase = state.unscratches.at(-1);
  if (!state.isCommandSpent || !deletedPhrase) return [];
  const restoredTranscript = applyPhrase(state.transcript, deletedPhrase);
  const literalPhrase = phraseFor(restoredTranscript, finalText, state.plan?.language ?? null);
  const steps = [reversePhrase(state.transcript, phrase), deletedPhrase, literalPhrase];
  return [steps.reduce(composePhrases)];
}

function applyResult(previous: State, type: 'partial' | 'final', text: string, now: number): State {
  const language = previous.plan?.language ?? null;
  const newText = previous.isCommandSpent ? (language?.leadingCommand(text)?.rest ?? text) : text;
  let state = withPartial({ ...previous, restarts: 0 }, newText);
  if (type === 'final') {
    const phrase = state.partial?.phrase;
    const command = wholeCommand(state, newText);
    state = { ...state, partial: null, isCommandSpent: false };
    if (command) return obey(state, command, now);
    if (phrase?.text) {
      const unscratches = getUndoStackAfter(previous, phrase, text);
      state = { ...write(state, phrase, 'scratches'), unscratches };
    }
  }
  return roomOf(state) <= 0 ? stop(state, now) : state;
}

function endRun(state: State, error: SpeechFault | null, now: number): State {
  if (state.phase.kind === 'closing') {
    return enter(
      state,
      state.phase.then === 'stop' ? { kind: 'ended', ending: 'stopped' } : { kind: 'paused' },
      now,
    );
  }
  const fault = error ?? 'silence';
  if (fault === 'interrupted') return enter(state, { kind: 'paused' }, now);
  if (!FINAL_FAULTS.includes(fault) && state.restarts < MOST_RESTARTS) {
    return { ...state, run: state.run + 1, restarts: state.restarts + 1 };
  }
  if (state.plan?.isOfflineAttempt && (fault === 'network' || fault === 'language')) {
    return enter(state, { kind: 'blocked', obstacle: { kind: 'offline' } }, now);
  }
  return enter(state, { kind: 'failed', fault }, now);
}

function onSpeech(state: State, run: number, event: SpeechEvent, now: number): State {
  const isOpen =
    run === state.run && (state.phase.kind === 'listening' || state.phase.kind === 'closing');
  if (!isOpen) return state;
  return event.type === 'end'
    ? endRun(state, event.error, now)
    : applyResult(state, event.type, event.text, now);
}

export function reduceDictation(state: State, event: DictationEvent, now: number): State {
  const { kind } = state.phase;
  if (kind === 'ended') return state;
  switch (event.type) {
    case 'speech':
      return onSpeech(state, event.run, event.event, now);
    case 'resume':
      return kind === 'paused' || kind === 'failed' || kind === 'blocked'
        ? enter(state, { kind: 'preparing' }, now)
        : state;
    case 'cleared': {
      if (kind !== 'preparing') return state;
      const { clearance } = event;
      const told = { ...state, privacy: clearance.privacy };
      return 'obstacle' in clearance
        ? enter(told, { kind: 'blocked', obstacle: clearance.obstacle }, now)
        : enter(
            { ...told, plan: clearance.plan, run: state.run + 1, restarts: 0 },
            { kind: 'listening', since: now },
            now,
          );
    }
    case 'pause':
      if (kind === 'preparing') return enter(state, { kind: 'paused' }, now);
      return kind === 'listening' ? enter(state, { kind: 'closing', then: 'pause' }, now) : state;
    case 'stop':
      return stop(state, now);
    case 'cancel':
      return enter(state, { kind: 'ended', ending: 'cancelled' }, now);
    case 'partialStood': {
      const command = wholeCommand(state, state.partial?.heard ?? '');
      return command && !state.isCommandSpent
        ? obey({ ...state, isCommandSpent: true }, command, now)
        : state;
    }
    case 'undoScratch':
      return withPartial(writeTopOf(state, 'unscratches'), state.partial?.heard ?? '');
  }
}
