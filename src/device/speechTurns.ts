import type { SpeechFault, SpeechListener, SpeechRun } from '../types';
import { createAlarm } from '../utils';
import type { LibraryEvents, LibraryOptions, SpeechLibrary } from './speechLibrary';
import { createLibraryRun, type LibraryRun } from './speechRun';

const ABORT_TIMEOUT_MS = 500;
const BACK_OFF_MS = 300;
const LONGEST_BACK_OFF_MS = 1200;
/** A restart that comes too soon causes these too. */
const HASTE_FAULTS: readonly (SpeechFault | null)[] = ['busy', 'network', 'microphone'];

/** The library's events carry no run id, so runs take turns and each gets the events of its own. */
export function createSpeechTurns(
  library: SpeechLibrary,
): (options: LibraryOptions, listener: SpeechListener) => SpeechRun {
  const rest = createAlarm();
  let resting: 'until-end' | 'backing-off' | null = null;
  let backOffMs = BACK_OFF_MS;
  /** It has begun, unless the library is resting. */
  let current: LibraryRun | null = null;

  function wake(): void {
    rest.clear();
    resting = null;
    current?.begin();
  }

  function onOver({ fault, needsAbort }: { fault: SpeechFault | null; needsAbort: boolean }): void {
    current = null;
    if (HASTE_FAULTS.includes(fault)) {
      resting = 'backing-off';
      rest.set(backOffMs, wake);
      backOffMs = Math.min(backOffMs * 2, LONGEST_BACK_OFF_MS);
    } else if (needsAbort) {
      resting = 'until-end';
      rest.set(ABORT_TIMEOUT_MS, wake);
    }
    if (needsAbort) library.abort();
  }

  function forward<Name extends keyof LibraryEvents>(name: Name): void {
    library.addListener<keyof LibraryEvents>(name, (event: unknown) => {
      if (name === 'result') backOffMs = BACK_OFF_MS;
      if (!resting) current?.on[name](event as LibraryEvents[Name]);
      else if (name === 'end' && resting === 'until-end') wake();
    });
  }
  (['start', 'result', 'nomatch', 'error', 'end', 'volumechange'] as const).forEach(forward);

  return (options, listener) => {
    current?.abort();
    const run = (current = createLibraryRun(library, options, listener, onOver));
    if (!resting) run.begin();
    return { stop: run.stop, abort: run.abort };
  };
}
