import type { MarkedText, TextRange } from '../types';
import { sliceWhole } from './clean';
import { fold } from './fold';

const EXCERPT_LEAD = 16;
const EXCERPT_LENGTH = 140;

// A character with whatever folding may merge into it: marks, half-width voicing, Hangul vowels.
const CLUSTER = /[^][\p{M}\uff9e\uff9f\u1160-\u11ff]*/gu;

/** Where a term that stands at `at` in the folded text stands in the text itself. */
function unfold(text: string, term: string, at: number): TextRange {
  const end = at + term.length;
  const isInPlace = fold(text.slice(0, at)).length === at && fold(text.slice(at, end)) === term;
  if (isInPlace && !/\p{M}/u.test(text.charAt(at) + text.charAt(end))) {
    return { start: at, end };
  }
  let start = 0;
  let folded = 0;
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    if (folded <= at) start = index;
    folded += fold(cluster).length;
    if (folded >= end) return { start, end: index + cluster.length };
  }
  return { start, end: text.length };
}

/** Marks every place where a folded term occurs in a short text. */
export function markTerms(text: string, terms: readonly string[]): MarkedText {
  const folded = terms.length ? fold(text) : '';
  const found: TextRange[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      found.push(unfold(text, term, at));
    }
  }
  const marks: TextRange[] = [];
  for (const range of found.sort((a, b) => a.start - b.start)) {
    const last = marks.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else marks.push(range);
  }
  return { text, marks };
}

/** One line of a passage that starts a few words before the first match. */
export function excerptAround(passage: string, terms: readonly string[]): string | undefined {
  const folded = fold(passage);
  const term = terms.find((candidate) => folded.includes(candidate));
  if (term === undefined) return undefined;
  const { start, end } = unfold(passage, term, folded.indexOf(term));
  const before = sliceWhole(passage, start - EXCERPT_LEAD, start);
  const lead = start > EXCERPT_LEAD ? `…${before.replace(/^\S*\s+/, '')}` : before;
  const rest = sliceWhole(passage, start, Math.max(end, start + EXCERPT_LENGTH));
  return (lead + rest).replace(/\s+/g, ' ').trim();
}
