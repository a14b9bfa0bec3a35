import { deleteNotes, deleteUnusedTags, noteIdsDeletedBy, type Database } from '../database';
import { removePurgedRecordings } from '../memos';
import { purgeCutoff } from '../notes';
import type { Device, Sql } from '../types';
import { ignore } from '../utils';

export interface Purger {
  /** Runs a write that deletes, then clears what is left of it in the log, the memo folder and the cache. */
  erase<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  purgeNotes(ids: readonly string[]): Promise<void>;
  purgeExpired(): Promise<void>;
}

export function createPurger(db: Database, { recordings, transfers }: Device): Purger {
  async function removeFiles(): Promise<void> {
    await removePurgedRecordings(db, recordings).finally(() => transfers.sweep(Infinity));
  }

  async function erase<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result> {
    const result = await db.erase(job);
    // The write has committed. Files that will not go now are tried again at each launch.
    await removeFiles().catch(ignore);
    return result;
  }

  async function purgeNotes(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await erase(async (sql) => {
      await deleteNotes(sql, ids);
      await deleteUnusedTags(sql);
    });
  }

  return {
    erase,
    purgeNotes,
    purgeExpired: async () =>
      purgeNotes(await db.read((sql) => noteIdsDeletedBy(sql, purgeCutoff()))),
  };
}
