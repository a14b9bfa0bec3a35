import type { Database, MatchRow } from '../database';
import { excerptAround, fold, plainText } from '../text';
import type { NoteSummary, Sql } from '../types';
import { createCandidateIndex } from './candidates';
import { scanPage, type ScanState, type SearchRequest } from './scan';

export interface NoteSearch {
  /** Loads the signatures before the first keystroke. */
  prepare(): Promise<void>;
  find(request: SearchRequest): Promise<NoteSummary[]>;
}

/** True if every note that matches `terms` also matches `previousTerms`. */
function isRefinement(terms: readonly string[], previousTerms: readonly string[]): boolean {
  return previousTerms.every((previousTerm) => terms.some((term) => term.includes(previousTerm)));
}

/** True if `row` matches `terms` without a query. A locked note is always confirmed in SQLite. */
function isReusable(row: MatchRow, terms: readonly string[]): boolean {
  const foldedPassage = fold(row.passage);
  return !row.isLocked && terms.every((term) => foldedPassage.includes(term));
}

function addExcerpt({ passage, ...note }: MatchRow, terms: readonly string[]): NoteSummary {
  // A term that contains emphasis markers occurs only in the raw passage.
  const excerpt = excerptAround(plainText(passage), terms) ?? excerptAround(passage, terms);
  return { ...note, excerpt };
}

/** A query that refines the previous one starts from the previous candidates and rows. */
export function createNoteSearch(db: Database): NoteSearch {
  const index = createCandidateIndex(db);
  let previous: (ScanState & { key: string; terms: readonly string[] }) | undefined;

  async function findPage(sql: Sql, request: SearchRequest): Promise<NoteSummary[]> {
    const { shelf, terms, seesLocked } = request;
    const key = JSON.stringify([db.revision.getState(), shelf, seesLocked]);
    const initialState: ScanState =
      previous?.key === key && isRefinement(terms, previous.terms)
        ? {
            candidates: previous.candidates,
            rows: previous.rows.filter((row) => isReusable(row, terms)),
          }
        : { candidates: await index.listCandidates(sql, shelf), rows: [] };
    const state = await scanPage(sql, initialState, request);
    previous = { ...state, key, terms };
    return state.rows.map((row) => addExcerpt(row, terms));
  }

  return {
    prepare: index.preload,
    find: (request) => db.read((sql) => findPage(sql, request)),
  };
}
