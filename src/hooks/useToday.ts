import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useSyncExternalStore } from 'react';
import type { Day } from '../types';
import { createAlarm, localDay, MINUTE_MS } from '../utils';
import { useApp } from './useApp';

/** The local date, which rolls over at midnight and follows a change of time zone. */
export function useToday(): Day {
  const { presence } = useApp();

  const watch = useCallback(
    (onChange: () => void) => {
      const alarm = createAlarm();
      function check(): void {
        onChange();
        alarm.set(Math.min(startOfTomorrow().getTime() - Date.now(), MINUTE_MS), check);
      }
      check();
      const unsubscribe = presence.subscribe(check);
      return () => {
        alarm.clear();
        unsubscribe();
      };
    },
    [presence],
  );

  return useSyncExternalStore(watch, () => localDay(new Date()));
}
