import escapeStringRegexp from 'escape-string-regexp';
import type { TextRange } from '../types';
import { LIMITS, requireLength } from '../utils';
import { spliceText } from './splices';

/** Every place where `wanted` stands, taken literally. */
export function findMatches(text: string, wanted: string, matchCase: boolean): TextRange[] {
  if (!wanted) return [];
  const pattern = new RegExp(escapeStringRegexp(wanted), matchCase ? 'gu' : 'giu');
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));
}

export function replaceMatches(
  text: string,
  matches: readonly TextRange[],
  replacement: string,
): string {
  // Checked before building: many matches times a long replacement would not fit in memory.
  requireLength({ length: matches.length * replacement.length }, LIMITS.body, 'note');
  return spliceText(
    text,
    matches.map((match) => ({ ...match, text: replacement })),
  );
}
