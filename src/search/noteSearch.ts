import {
  confirmHits,
  summarizeHits,
  type Database,
  type PageRequest,
  type SearchHit,
} from '../database';
import { excerptAround, plainText, signatureTest } from '../text';
import type { NoteSummary, Sql } from '../types';
import { createCandidateIndex, type Candidate } from './candidates';

export interface SearchRequest extends PageRequest {
  /** Folded terms. A note matches if it contains all of them. */
  terms: readonly string[];
  seesLocked: boolean;
}

export interface NoteSearch {
  /** Loads the signatures before the first keystroke. */
  prepare(): Promise<void>;
  find(request: SearchRequest): Promise<NoteSummary[]>;
}

interface ScanResult {
  hits: SearchHit[];
  /** The scanned list without the notes that are now known not to match. */
  remainingCandidates: Candidate[];
}

/** Filters `candidates` by signature and confirms them in SQLite, until the page is full. */
async function scanCandidates(
  sql: Sql,
  candidates: Candidate[],
  request: SearchRequest,
): Promise<ScanResult> {
  const { terms, seesLocked, after, limit } = request;
  const mayMatch = signatureTest(terms);
  const hits: SearchHit[] = [];
  let nextIndex = after ? candidates.findIndex(({ seq }) => seq === after.seq) + 1 : 0;
  const retained = candidates.slice(0, nextIndex);

  // The batch size doubles after each batch that false positives left short.
  for (let factor = 1; hits.length < limit; factor *= 2) {
    const batchSize = (limit - hits.length) * factor;
    const batch = new Map<number, Candidate>();
    for (; nextIndex < candidates.length && batch.size < batchSize; nextIndex += 1) {
      const candidate = candidates[nextIndex]!;
      if (mayMatch(candidate.signature)) batch.set(candidate.seq, candidate);
    }
    if (batch.size === 0) break;
    for (const hit of await confirmHits(sql, [...batch.keys()], terms, seesLocked)) {
      hits.push(hit);
      retained.push(batch.get(hit.seq)!);
    }
  }
  return {
    hits: hits.slice(0, limit),
    remainingCandidates: retained.concat(candidates.slice(nextIndex)),
  };
}

/** True if every note that matches `terms` also matches `previousTerms`. */
function isRefinement(terms: readonly string[], previousTerms: readonly string[]): boolean {
  return previousTerms.every((previousTerm) => terms.some((term) => term.includes(previousTerm)));
}

/** A query that refines the previous one scans only the candidates that the previous one left. */
export function createNoteSearch(db: Database): NoteSearch {
  const index = createCandidateIndex(db);
  let previous: { key: string; terms: readonly string[]; candidates: Candidate[] } | undefined;

  async function findHits(sql: Sql, request: SearchRequest): Promise<SearchHit[]> {
    const { shelf, terms, seesLocked } = request;
    const key = JSON.stringify([db.revision.getState(), shelf, seesLocked]);
    const candidates =
      previous?.key === key && isRefinement(terms, previous.terms)
        ? previous.candidates
        : await index.listCandidates(sql, shelf);
    const { hits, remainingCandidates } = await scanCandidates(sql, candidates, request);
    previous = { key, terms, candidates: remainingCandidates };
    return hits;
  }

  return {
    prepare: index.preload,
    find: (request) =>
      db.read(async (sql) => {
        const hits = await findHits(sql, request);
        const rows = hits.length ? await summarizeHits(sql, hits) : [];
        return rows.map(({ passage, ...note }) => ({
          ...note,
          // A term that contains emphasis markers occurs only in the raw passage.
          excerpt:
            excerptAround(plainText(passage), request.terms) ??
            excerptAround(passage, request.terms),
        }));
      }),
  };
}
