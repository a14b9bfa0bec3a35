import type { Observable } from '../types';

export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in the order given. A failed job does not hold up the next. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(ignore);
    return result;
  };
}

/** For a failure that costs the user nothing, or that is reported by another path. */
export function ignore(): void {}

/** The promise's value, or `fallback` if it takes longer than `ms`. */
export function orAfter<Value>(
  ms: number,
  fallback: Value,
  promise: Promise<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), ms);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function until<State>(
  source: Observable<State>,
  holds: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (holds(source.getState())) return resolve();
    const unsubscribe = source.subscribe((state) => {
      if (!holds(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

export interface Alarm {
  /** Replaces whatever was set before. */
  set(ms: number, ring: () => void): void;
  clear(): void;
}

export function createAlarm(): Alarm {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    set(ms, ring) {
      clearTimeout(timer);
      timer = setTimeout(ring, ms);
    },
    clear: () => clearTimeout(timer),
  };
}
