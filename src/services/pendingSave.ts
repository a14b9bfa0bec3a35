import { createStore } from 'zustand/vanilla';
import type { Observable } from '../types';
import { explainFailure } from '../utils';

export type SaveState<Result> =
  { kind: 'waiting' } | { kind: 'failed'; reason: string } | { kind: 'saved'; result: Result };

/** The save that ends a dictation or a recording. If it fails, it can be tried again. */
export interface PendingSave<Result> extends Observable<SaveState<Result>> {
  retry(): void;
}

export function saveAfter<Input, Result>(
  ready: Promise<Input>,
  save: (input: Input) => Promise<Result>,
): PendingSave<Result> {
  const store = createStore<SaveState<Result>>(() => ({ kind: 'waiting' }));

  function attempt(): void {
    ready.then(save).then(
      (result) => store.setState({ kind: 'saved', result }, true),
      (error: unknown) => store.setState({ kind: 'failed', reason: explainFailure(error) }, true),
    );
  }

  attempt();
  return {
    ...store,
    retry() {
      if (store.getState().kind !== 'failed') return;
      store.setState({ kind: 'waiting' }, true);
      attempt();
    },
  };
}
