import { createStore } from 'zustand/vanilla';
import type { NoteText, Observable } from '../types';
import { createAlarm, createQueue, explainFailure, LIMITS, requireLength } from '../utils';

const AUTOSAVE_MS = 800;
const LONGEST_UNSAVED_MS = 10_000;
const RETRY_MS = 2000;

export interface DraftState {
  text: NoteText;
  /** The same object as `text` when nothing waits to be saved. */
  saved: NoteText;
  /** Why the last save failed, until one succeeds. */
  failure: string | null;
}

/** The text of a note that is being edited. It lives outside React, so no unmount can lose it. */
export interface Draft extends Observable<DraftState> {
  /** Refused whole if it would pass a limit. It only stores the text and sets a timer. */
  edit(change: Partial<NoteText>): void;
  /** Saves now, and says whether that worked. After a failure it keeps trying by itself. */
  flush(): Promise<boolean>;
  /** Takes on text that something else has stored. */
  adopt(text: NoteText): void;
}

export function createDraft(initial: NoteText, save: (text: NoteText) => Promise<void>): Draft {
  const store = createStore<DraftState>(() => ({ text: initial, saved: initial, failure: null }));
  const alarm = createAlarm();
  const enqueue = createQueue();
  let unsavedSince: number | null = null;

  async function saveLatest(): Promise<boolean> {
    const { text, saved } = store.getState();
    try {
      if (text.title !== saved.title || text.body !== saved.body) await save(text);
      if (text !== saved) store.setState({ saved: text, failure: null });
      return true;
    } catch (error) {
      store.setState({ failure: explainFailure(error) });
      alarm.set(RETRY_MS, flush);
      return false;
    }
  }

  function flush(): Promise<boolean> {
    alarm.clear();
    unsavedSince = null;
    return enqueue(saveLatest);
  }

  return {
    ...store,
    flush,
    adopt: (text) => store.setState({ text, saved: text, failure: null }),
    edit(change) {
      requireLength(change.title ?? '', LIMITS.title, 'title');
      requireLength(change.body ?? '', LIMITS.body, 'note');
      store.setState(({ text }) => ({ text: { ...text, ...change } }));
      unsavedSince ??= performance.now();
      // Someone who never pauses is saved too: the timer is then left to run out.
      if (performance.now() - unsavedSince < LONGEST_UNSAVED_MS) alarm.set(AUTOSAVE_MS, flush);
    },
  };
}
