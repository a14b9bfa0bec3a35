import { createStore } from 'zustand';
import type { IconName } from '../theme';
import type { Observable } from '../types';

export interface Notice {
  text: string;
  icon: IconName;
}

/** Quiet toasts. The first in line is shown, once a screen has room for it. */
export interface Notices extends Observable<{ line: Notice[] }> {
  /** An answer to what the user just did, which takes the place of the current notice. */
  tell(text: string, icon?: IconName): void;
  queue(notice: Notice): void;
  remove(notice: Notice): void;
}

export function createNotices(): Notices {
  const store = createStore(() => ({ line: [] as Notice[] }));
  return {
    ...store,
    tell: (text, icon = 'check') =>
      store.setState(({ line }) => ({ line: [{ text, icon }, ...line.slice(1)] })),
    queue: (notice) => store.setState(({ line }) => ({ line: [...line, notice] })),
    remove: (notice) =>
      store.setState(({ line }) => ({ line: line.filter((other) => other !== notice) })),
  };
}
