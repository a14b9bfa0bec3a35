import {
  clearSpeech,
  createLiveDictation,
  keepJournal,
  type DictationEnding,
  type DictationPhase,
  type LiveDictation,
} from '../dictation';
import type { DictationTarget, Observable } from '../types';
import { instantNow, until } from '../utils';
import type { Core } from './core';
import { saveAfter, type PendingSave } from './pendingSave';
import { closeJournal, type SavedSpeech } from './speechSaving';

const PHASES_USING_AUDIO: DictationPhase['kind'][] = ['preparing', 'listening', 'closing'];

export interface DictationJob {
  live: LiveDictation;
  /** Why the words are not being written down as they come, if they are not. */
  journalFailure: Observable<string | null>;
  save: PendingSave<SavedSpeech | null>;
  /** False once the lock has closed on the note that is being added to. */
  isReadable(): boolean;
}

export interface Dictations {
  begin(target: DictationTarget): Promise<DictationJob>;
  /** The user lets the phone's speech service hear the current language, wherever it runs. */
  allowNetwork(): Promise<void>;
  downloadModel(): Promise<void>;
}

export function createDictations(core: Core): Dictations {
  const { device, db, preferences, lock, reader, audioSession } = core;

  async function begin(target: DictationTarget): Promise<DictationJob> {
    const note = target.mode === 'append' ? await reader.detail(target.noteId) : null;
    const draft = note && (await reader.draft(note.id));
    await draft?.flush();
    const isReadable = (): boolean => !note || lock.canRead(note);

    const live: LiveDictation = createLiveDictation(
      device,
      draft?.getState().text.body ?? '',
      async () => {
        await audioSession.acquire(live.pause);
        return clearSpeech(device, preferences.getState());
      },
    );
    const journal = keepJournal(db, live, {
      id: device.system.newId(),
      target,
      startedAt: instantNow(),
    });
    let ending: DictationEnding = 'stopped';
    const subscriptions = [
      live.subscribe(({ phase }, previous) => {
        if (phase.kind === previous.phase.kind) return;
        device.system.keepAwake(phase.kind === 'listening');
        if (!PHASES_USING_AUDIO.includes(phase.kind)) audioSession.release(live.pause);
        if (phase.kind === 'ended') ending = phase.ending;
      }),
      // Before it listens, the background is only Android's permission dialog.
      device.presence.subscribe((now) => {
        if (now === 'background' && live.getState().phase.kind === 'listening') void live.pause();
      }),
      lock.subscribe(() => isReadable() || live.stop()),
    ];
    const ended = until(live, ({ phase }) => phase.kind === 'ended').then(() =>
      subscriptions.forEach((end) => end()),
    );

    live.resume();
    return {
      live,
      isReadable,
      journalFailure: journal.failure,
      save: saveAfter(ended, () => closeJournal(core, journal.read(), ending)),
    };
  }

  return {
    begin,
    downloadModel: () => device.recognizer.downloadModel(preferences.getState().locale),
    allowNetwork() {
      const { networkConsents, locale } = preferences.getState();
      return preferences.change({ networkConsents: [...new Set([...networkConsents, locale])] });
    },
  };
}
