import {
  confirmHits,
  listSeqs,
  signaturesAfter,
  summarizeHits,
  type Database,
  type PageRequest,
  type SearchHit,
} from '../database';
import { excerptAround, plainText, signatureTest } from '../text';
import type { NoteSummary, Shelf, Sql } from '../types';

export interface SearchRequest extends PageRequest {
  /** Folded. A note must hold them all. */
  terms: readonly string[];
  seesLocked: boolean;
}

export interface NoteSearch {
  /** Reads the signatures ahead of the first keystroke, letting other jobs in between. */
  prepare(): Promise<void>;
  find(request: SearchRequest): Promise<NoteSummary[]>;
}

interface Catalogue {
  key: string;
  seqs: number[];
  signatures: string[];
}

const SIGNATURES_PER_READ = 1000;

/**
 * Walks a shelf in list order and stops when the page is full. Signatures held in memory rule out
 * nearly every note that lacks a term, and SQLite confirms the rest.
 */
export function createNoteSearch(db: Database): NoteSearch {
  const signatureBySeq = new Map<number, string>();
  let newestStamp = 0;
  let catalogue: Catalogue | undefined;

  /** True while there may be more. */
  async function readSignatures(sql: Sql): Promise<boolean> {
    const rows = await signaturesAfter(sql, newestStamp, SIGNATURES_PER_READ);
    for (const { stamp, seq, signature } of rows) {
      signatureBySeq.set(seq, signature);
      newestStamp = stamp;
    }
    return rows.length === SIGNATURES_PER_READ;
  }

  async function catalogueOf(sql: Sql, shelf: Shelf): Promise<Catalogue> {
    const key = JSON.stringify([db.revision.getState(), shelf]);
    if (catalogue?.key !== key) {
      while (await readSignatures(sql));
      const seqs = await listSeqs(sql, shelf);
      catalogue = { key, seqs, signatures: seqs.map((seq) => signatureBySeq.get(seq)!) };
    }
    return catalogue;
  }

  async function findHits(
    sql: Sql,
    { shelf, terms, seesLocked, after, limit }: SearchRequest,
  ): Promise<SearchHit[]> {
    const { seqs, signatures } = await catalogueOf(sql, shelf);
    const mayMatch = signatureTest(terms);
    const hits: SearchHit[] = [];
    let next = after ? seqs.indexOf(after.seq) + 1 : 0;
    // Each round that falls short doubles the allowance for candidates that will not match.
    for (let allowance = 1; hits.length < limit; allowance *= 2) {
      const candidates: number[] = [];
      const wanted = (limit - hits.length) * allowance;
      for (; next < seqs.length && candidates.length < wanted; next += 1) {
        if (mayMatch(signatures[next]!)) candidates.push(seqs[next]!);
      }
      if (candidates.length === 0) break;
      hits.push(...(await confirmHits(sql, candidates, terms, seesLocked)));
    }
    return hits.slice(0, limit);
  }

  return {
    async prepare() {
      while (await db.read(readSignatures));
    },
    find: (request) =>
      db.read(async (sql) => {
        const hits = await findHits(sql, request);
        const rows = hits.length ? await summarizeHits(sql, hits) : [];
        return rows.map(({ passage, ...note }) => ({
          ...note,
          // A term with emphasis markers in it is only in the text as it was typed.
          excerpt:
            excerptAround(plainText(passage), request.terms) ??
            excerptAround(passage, request.terms),
        }));
      }),
  };
}
