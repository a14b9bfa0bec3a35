import { createStore } from 'zustand/vanilla';
import { patchSettings, readSettings, type Database } from '../database';
import { acceptName } from '../text';
import type { Observable, Settings } from '../types';
import { createQueue, LIMITS, Refusal } from '../utils';
import { nearestLanguage } from './languages';

export interface Preferences extends Observable<Settings> {
  /** Stores the change, then shows it. */
  change(patch: Partial<Settings>): Promise<void>;
  addTerm(typed: string): Promise<void>;
  removeTerm(term: string): Promise<void>;
  /** After something else has written the settings row. */
  reload(): Promise<void>;
}

export async function loadPreferences(
  db: Database,
  phoneLanguages: readonly string[],
): Promise<Preferences> {
  async function read(): Promise<Settings> {
    const stored = await db.read(readSettings);
    return {
      preferOnDevice: true,
      spokenPunctuation: true,
      lockTimeoutSec: 60,
      lastBackupAt: null,
      appearance: 'system',
      vocabulary: [],
      networkConsents: [],
      reminderDismissedAt: null,
      ...stored,
      locale: nearestLanguage([stored.locale ?? '', ...phoneLanguages]),
    };
  }

  const initial = await read();
  const store = createStore(() => initial);
  const enqueue = createQueue();
  const reload = async (): Promise<void> => store.setState(await read());

  const update = (patchFor: (settings: Settings) => Partial<Settings>): Promise<void> =>
    enqueue(async () => {
      const patch = patchFor(store.getState());
      await db.write((sql) => patchSettings(sql, patch));
      store.setState(patch);
    });

  return {
    ...store,
    reload,
    change: (patch) => update(() => patch),
    removeTerm: (term) =>
      update(({ vocabulary }) => ({ vocabulary: vocabulary.filter((other) => other !== term) })),
    addTerm: (typed) =>
      update(({ vocabulary }) => {
        if (vocabulary.length >= LIMITS.vocabularyTerms) {
          throw new Refusal(
            `The vocabulary holds up to ${LIMITS.vocabularyTerms} entries. Remove one first.`,
          );
        }
        const term = acceptName(typed, {
          what: 'name or term',
          limit: LIMITS.vocabularyTerm,
          taken: vocabulary,
          whenTaken: 'That is already in your vocabulary.',
        });
        return { vocabulary: [...vocabulary, term] };
      }),
  };
}
