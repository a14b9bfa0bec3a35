import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from './useApp';

interface LoadOptions {
  /** While false, changes are not followed. */
  isActive?: boolean;
  /** Data that holds nothing of a locked note may stay on screen as the lock closes. */
  outlastsLock?: boolean;
}

/** Stored data, loaded again after every change. A failure goes to the nearest error boundary. */
export function useLoaded<Data>(
  load: () => Promise<Data>,
  { isActive = true, outlastsLock = false }: LoadOptions = {},
): Data | undefined {
  const { revision, lock } = useApp();
  const closings = useStore(lock, (state) => (outlastsLock ? 0 : state.closings));
  const [loaded, setLoaded] = useState<{ closings: number; outcome: PromiseSettledResult<Data> }>();

  useEffect(() => {
    if (!isActive) return;
    let latest: object | null = null;
    async function refresh(): Promise<void> {
      const ticket = (latest = {});
      const [outcome] = await Promise.allSettled([load()]);
      if (ticket === latest) setLoaded({ closings, outcome });
    }
    void refresh();
    const subscriptions = [revision.subscribe(refresh), lock.subscribe(refresh)];
    return () => {
      latest = null;
      subscriptions.forEach((end) => end());
    };
  }, [load, isActive, closings, revision, lock]);

  if (loaded?.closings !== closings) return undefined;
  if (loaded.outcome.status === 'rejected') throw loaded.outcome.reason;
  return loaded.outcome.value;
}
