import { listSeqs, signaturesAfter, type Database } from '../database';
import type { Shelf, Sql } from '../types';

const SIGNATURE_BATCH_SIZE = 250;

export interface Candidate {
  seq: number;
  signature: string;
}

/** An in-memory copy of the stored search signatures, updated incrementally. */
export interface CandidateIndex {
  /** Loads the signatures in batches, so that other database jobs can run in between. */
  preload(): Promise<void>;
  /** Returns every note of `shelf`, in list order. */
  listCandidates(sql: Sql, shelf: Shelf): Promise<Candidate[]>;
}

export function createCandidateIndex(db: Database): CandidateIndex {
  const signatureBySeq = new Map<number, string>();
  let lastStamp = 0;
  let cache: { key: string; candidates: Candidate[] } | undefined;

  /** Returns true if more signatures may remain. */
  async function loadNextBatch(sql: Sql): Promise<boolean> {
    const rows = await signaturesAfter(sql, lastStamp, SIGNATURE_BATCH_SIZE);
    for (const { stamp, seq, signature } of rows) {
      signatureBySeq.set(seq, signature);
      lastStamp = stamp;
    }
    return rows.length === SIGNATURE_BATCH_SIZE;
  }

  return {
    async preload() {
      while (await db.read(loadNextBatch));
    },
    async listCandidates(sql, shelf) {
      const key = JSON.stringify([db.revision.getState(), shelf]);
      if (cache?.key !== key) {
        while (await loadNextBatch(sql));
        const seqs = await listSeqs(sql, shelf);
        cache = {
          key,
          candidates: seqs.map((seq) => ({ seq, signature: signatureBySeq.get(seq)! })),
        };
      }
      return cache.candidates;
    },
  };
}
