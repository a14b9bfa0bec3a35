import { clearEverything, purgeRecordings } from '../database';
import type { OnProgress } from '../types';
import type { Core } from './core';

/** What touches every note at once. Each says whether it went ahead. */
export interface Library {
  changeLockTimeout(seconds: number): Promise<boolean>;
  deleteEverything(onProgress: OnProgress): Promise<boolean>;
}

/** Asks for an unlock if any note is locked. */
export async function unlockLibrary({ reader, lock }: Core, reason: string): Promise<boolean> {
  return (await reader.holdings()).lockedNotes === 0 || lock.unlock(reason);
}

export function createLibrary(core: Core): Library {
  const { device, preferences, purger, lock } = core;
  return {
    async changeLockTimeout(lockTimeoutSec) {
      if (!(await unlockLibrary(core, 'Change the lock timeout'))) return false;
      await preferences.change({ lockTimeoutSec });
      return true;
    },
    async deleteEverything(onProgress) {
      if (!(await unlockLibrary(core, 'Delete all data'))) return false;
      const recordings = await device.recordings.list();
      await purger.erase(async (sql) => {
        await clearEverything(sql, onProgress);
        await purgeRecordings(sql, recordings);
      });
      lock.lockNow();
      await preferences.reload();
      return true;
    },
  };
}
