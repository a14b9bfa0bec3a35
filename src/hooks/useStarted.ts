import { useEffect, useEffectEvent, useState } from 'react';

/** Starts something once for the component's lifetime. A failure goes to the nearest error boundary. */
export function useStarted<Thing>(
  start: () => Promise<Thing>,
  end?: (thing: Thing) => unknown,
): Thing | undefined {
  const [outcome, setOutcome] = useState<PromiseSettledResult<Thing>>();

  const begin = useEffectEvent(() => {
    const settled = Promise.allSettled([start()]).then(([result]) => result);
    void settled.then(setOutcome);
    return () =>
      void settled.then((result) => result.status === 'fulfilled' && end?.(result.value));
  });
  useEffect(() => begin(), []);

  if (outcome?.status === 'rejected') throw outcome.reason;
  return outcome?.value;
}
