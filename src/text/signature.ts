import { inBatches } from '../utils';

/*
 * A signature is a Bloom filter over every run of one to four characters within a text's words.
 * It can say that a term is certainly absent without reading the text. Signatures are stored,
 * so a change to the hash needs a migration that rebuilds them.
 *
 * It is ASCII text with six bits in each cell, because expo-sqlite garbles blobs on the web.
 */
const LONGEST_RUN = 4;
const SPACE_CODE = 32;
const EMPTY_CELL = 0x40;
const BITS_PER_CELL = 6;
const CELLS_PER_CHARACTER = 0.7;
const FEWEST_CELLS = 24;
const MOST_ARGUMENTS = 8192;

const cellOf = (hash: number, cells: number): number => (hash >>> 8) % cells;
const bitOf = (hash: number): number => 1 << ((hash & 0xff) % BITS_PER_CELL);

function hashRuns(words: string, visit: (hash: number) => void): void {
  for (let start = 0; start < words.length; start += 1) {
    const end = Math.min(start + LONGEST_RUN, words.length);
    let hash = 0;
    for (let at = start; at < end; at += 1) {
      const code = words.charCodeAt(at);
      if (code === SPACE_CODE) break;
      hash = Math.imul(hash ^ code, 0x9e3779b1);
      hash ^= hash >>> 15;
      visit(hash >>> 2);
    }
  }
}

/** `words` is folded and separated by spaces. */
export function signatureOf(words: string): string {
  const cells = Array<number>(FEWEST_CELLS + Math.ceil(words.length * CELLS_PER_CHARACTER)).fill(
    EMPTY_CELL,
  );
  hashRuns(words, (hash) => {
    cells[cellOf(hash, cells.length)]! |= bitOf(hash);
  });
  return inBatches(cells, MOST_ARGUMENTS)
    .map((codes) => String.fromCharCode(...codes))
    .join('');
}

/** A test that passes every signature whose text holds all the terms, and few others. */
export function signatureTest(terms: readonly string[]): (signature: string) => boolean {
  const hashes: number[] = [];
  hashRuns(terms.join(' '), (hash) => hashes.push(hash));
  // The run that ruled out the last note is the likeliest to rule out the next.
  let rarest = hashes[0] ?? 0;
  const lacks = (signature: string, hash: number): boolean =>
    (signature.charCodeAt(cellOf(hash, signature.length)) & bitOf(hash)) === 0;
  return (signature) => {
    if (lacks(signature, rarest)) return false;
    const missing = hashes.find((hash) => lacks(signature, hash));
    rarest = missing ?? rarest;
    return missing === undefined;
  };
}
