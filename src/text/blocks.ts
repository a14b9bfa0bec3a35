import { characterEdge } from './clean';

const BLOCK_LENGTH = 1200;
const SEARCH_LENGTH = 400;

/** How many blocks a text of this length is drawn in. */
export function countBlocks(length: number): number {
  return Math.max(0, Math.floor((length - SEARCH_LENGTH) / BLOCK_LENGTH)) + 1;
}

/**
 * Where a block starts: after a line if one ends nearby, else a sentence, else a word. It depends
 * only on the text around it, so a growing text never moves it and is never read whole.
 */
export function blockStart(index: number, slice: (start: number, end: number) => string): number {
  if (index === 0) return 0;
  const from = index * BLOCK_LENGTH;
  const nearby = slice(from, from + SEARCH_LENGTH);
  const gap = /\n(?=[^\n])/.exec(nearby) ?? /[.?!] |[。？！]/.exec(nearby) ?? / /.exec(nearby);
  return from + (gap ? gap.index + gap[0].length : characterEdge(nearby, 1));
}
