import { deleteNotes, listJournals, untouchedNoteIds } from '../database';
import { findStrayTakes, removePurgedRecordings } from '../memos';
import { DAY_MS, explainFailure } from '../utils';
import type { Core } from './core';
import { closeJournal } from './speechSaving';
import { saveTake } from './voiceMemos';

export interface Recovery {
  dictations: number;
  memos: number;
  /** Why something is still waiting to be recovered. The next launch tries again. */
  failure: string | null;
}

/** Saves what the last run left unfinished. A failure must not keep the user from their notes. */
export async function recoverUnfinished(core: Core): Promise<Recovery> {
  const recovery: Recovery = { dictations: 0, memos: 0, failure: null };
  try {
    for (const journal of await core.db.read(listJournals)) {
      const saved = await closeJournal(core, journal, 'stopped');
      if (saved && journal.entries.some(({ text }) => text)) recovery.dictations += 1;
    }
    for (const take of await findStrayTakes(core.db, core.device)) {
      await saveTake(core, take, null);
      recovery.memos += 1;
    }
  } catch (error) {
    recovery.failure = explainFailure(error);
  }
  return recovery;
}

/** Clears away what has expired. Whatever fails is tried again at the next launch. */
export async function tidyUp({ db, device, purger }: Core): Promise<void> {
  async function discardBlanks(): Promise<void> {
    const ids = await db.read(untouchedNoteIds);
    if (ids.length) await db.writeQuietly((sql) => deleteNotes(sql, ids));
  }
  // The app that was sent a file may read it long after the share sheet has closed.
  const sweepExports = async (): Promise<void> => device.transfers.sweep(Date.now() - DAY_MS);
  await Promise.allSettled([
    discardBlanks(),
    purger.purgeExpired(),
    removePurgedRecordings(db, device.recordings),
    sweepExports(),
  ]);
}
