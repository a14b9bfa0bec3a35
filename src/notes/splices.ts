import type { FieldValue, TextRange } from '../types';

export interface Splice extends TextRange {
  text: string;
  /** For an insertion: whether a selection's edge at that very place ends up after it. */
  pushesCaret?: boolean;
}

/** The ranges must not overlap. */
export function spliceText(text: string, splices: readonly Splice[]): string {
  let result = '';
  let at = 0;
  for (const splice of [...splices].sort((a, b) => a.start - b.start || a.end - b.end)) {
    result += text.slice(at, splice.start) + splice.text;
    at = splice.end;
  }
  return result + text.slice(at);
}

/** Applies the splices, and keeps the selection on the same words. */
export function spliceField(
  { text, selection }: FieldValue,
  splices: readonly Splice[],
): FieldValue {
  const follow = (offset: number): number =>
    splices.reduce((moved, { start, end, text: added, pushesCaret }) => {
      const isBefore = start < offset || (start === offset && pushesCaret);
      return isBefore ? moved + added.length - (Math.min(end, offset) - start) : moved;
    }, offset);
  return {
    text: spliceText(text, splices),
    selection: { start: follow(selection.start), end: follow(selection.end) },
  };
}

/** The whole lines that a range touches, each with its offset. */
export function linesIn(text: string, { start, end }: TextRange): { line: string; at: number }[] {
  const last = end > start && text[end - 1] === '\n' ? end - 1 : end;
  const lineEnd = text.indexOf('\n', last);
  let next = start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1;
  return text
    .slice(next, lineEnd < 0 ? text.length : lineEnd)
    .split('\n')
    .map((line) => {
      const at = next;
      next += line.length + 1;
      return { line, at };
    });
}
