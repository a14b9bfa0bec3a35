import {
  confirmHits,
  summarizeHits,
  type MatchRow,
  type PageRequest,
  type SearchHit,
} from '../database';
import { signatureTest } from '../text';
import type { Sql } from '../types';
import type { Candidate } from './candidates';

export interface SearchRequest extends PageRequest {
  /** Folded terms. A note matches if it contains all of them. */
  terms: readonly string[];
  seesLocked: boolean;
}

export interface ScanState {
  /** A superset of the matching notes, in list order. */
  candidates: Candidate[];
  /** Rows that are known to match. */
  rows: MatchRow[];
}

/**
 * Filters the candidates by signature and confirms them in SQLite, until the page is full.
 * Returns the page's rows, and the candidates without those that turned out not to match.
 */
export async function scanPage(
  sql: Sql,
  state: ScanState,
  request: SearchRequest,
): Promise<ScanState> {
  const { candidates } = state;
  const { terms, seesLocked, after, limit } = request;
  const mayMatch = signatureTest(terms);
  const rowBySeq = new Map(state.rows.map((row) => [row.seq, row]));
  const newHitBySeq = new Map<number, SearchHit>();
  const matches: Candidate[] = [];
  const startIndex = after ? candidates.findIndex(({ seq }) => seq === after.seq) + 1 : 0;
  let nextIndex = startIndex;

  // The batch size doubles after each batch that false positives left short.
  for (let factor = 1; matches.length < limit && nextIndex < candidates.length; factor *= 2) {
    const batchSize = (limit - matches.length) * factor;
    const batch: Candidate[] = [];
    for (; nextIndex < candidates.length && batch.length < batchSize; nextIndex += 1) {
      const candidate = candidates[nextIndex]!;
      if (mayMatch(candidate.signature)) batch.push(candidate);
    }
    const unconfirmedSeqs = batch.map(({ seq }) => seq).filter((seq) => !rowBySeq.has(seq));
    for (const hit of await confirmHits(sql, unconfirmedSeqs, terms, seesLocked)) {
      newHitBySeq.set(hit.seq, hit);
    }
    matches.push(...batch.filter(({ seq }) => rowBySeq.has(seq) || newHitBySeq.has(seq)));
  }

  const pageSeqs = matches.slice(0, limit).map(({ seq }) => seq);
  const newHits = pageSeqs.flatMap((seq) => newHitBySeq.get(seq) ?? []);
  for (const row of await summarizeHits(sql, newHits)) rowBySeq.set(row.seq, row);
  return {
    rows: pageSeqs.map((seq) => rowBySeq.get(seq)!),
    candidates: candidates.slice(0, startIndex).concat(matches, candidates.slice(nextIndex)),
  };
}
