import type { ReactElement } from 'react';
import { createStore } from 'zustand';
import type { IconName } from '../theme';
import type { Observable } from '../types';
import { explainFailure, Refusal } from '../utils';

/** Something that the user can choose. If `run` fails, they are told why. */
export interface Command {
  label: string;
  icon?: IconName;
  /** A folder's color, shown in place of an icon. */
  dot?: string;
  isSelected?: boolean;
  isDanger?: boolean;
  run(): unknown;
}

export interface Question {
  title: string;
  message: string;
  /** With none, it only informs. */
  commands?: Command[];
  /** The button that does nothing, where "Cancel" would mislead. */
  declineLabel?: string;
}

export interface Menu {
  title: string;
  commands: Command[];
}

export interface Progress {
  title: string;
  fraction: number;
}

type Content =
  | { kind: 'question'; question: Question }
  | { kind: 'menu'; menu: Menu }
  | { kind: 'sheet'; render(close: () => void): ReactElement }
  | { kind: 'progress'; progress: Observable<Progress> };

export type Overlay = Content & { key: number; close(): void };

/** The sheets and dialogs over the screen, topmost last. */
export interface Overlays extends Observable<{ stack: Overlay[] }> {
  ask(question: Question): void;
  offer(menu: Menu): void;
  openSheet(render: (close: () => void) => ReactElement): void;
  /** Runs a job, and explains its failure in a dialog. */
  attempt(job: () => unknown): Promise<void>;
  /** Blocks the screen from the job's first report until it ends. */
  withProgress<Result>(
    job: (report: (progress: Progress) => void) => Promise<Result>,
  ): Promise<Result>;
  dismissAll(): void;
}

export function createOverlays(): Overlays {
  const store = createStore(() => ({ stack: [] as Overlay[] }));
  let lastKey = 0;

  function open(content: Content): () => void {
    const key = (lastKey += 1);
    const close = (): void =>
      store.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.key !== key) }));
    store.setState(({ stack }) => ({ stack: [...stack, { ...content, key, close }] }));
    return close;
  }

  const ask = (question: Question): void => void open({ kind: 'question', question });

  return {
    ...store,
    ask,
    offer: (menu) => void open({ kind: 'menu', menu }),
    openSheet: (render) => void open({ kind: 'sheet', render }),
    dismissAll: () =>
      store.setState(({ stack }) => ({ stack: stack.filter(({ kind }) => kind === 'progress') })),
    async attempt(job) {
      try {
        await job();
      } catch (error) {
        ask({
          title: (error instanceof Refusal && error.heading) || 'That did not work',
          message: explainFailure(error),
        });
      }
    },
    withProgress(job) {
      const progress = createStore<Progress>(() => ({ title: '', fraction: 0 }));
      let close: (() => void) | undefined;
      return job((latest) => {
        progress.setState(latest);
        close ??= open({ kind: 'progress', progress });
      }).finally(() => close?.());
    },
  };
}
