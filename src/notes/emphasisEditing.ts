import {
  continuesWord,
  EMPHASIS_MARKERS,
  findMarkerPairs,
  parseListLine,
  type Emphasis,
  type MarkerPair,
} from '../text';
import type { FieldValue, TextRange } from '../types';
import { clamp } from '../utils';
import { linesIn, spliceField, type Splice } from './splices';

/** The part of one line that a toggle acts on. `at` is the line's offset; the rest is within it. */
interface Piece extends TextRange {
  at: number;
  pairs: MarkerPair[];
}

const endOf = (pair: MarkerPair): number => pair.close + EMPHASIS_MARKERS[pair.kind].length;

/** Markers only count at word edges, so the piece is the selection in whole words. */
function pieceOf(line: string, at: number, selection: TextRange): Piece {
  const contentStart = line.length - parseListLine(line).content.length;
  let start = clamp(selection.start - at, contentStart, line.length);
  let end = clamp(selection.end - at, start, line.length);
  while (start < end && !line[start]!.trim()) start += 1;
  while (start < end && !line[end - 1]!.trim()) end -= 1;
  if (start < end || selection.start === selection.end) {
    while (continuesWord(line[start - 1])) start -= 1;
    while (continuesWord(line[end])) end += 1;
  }
  return { at, start, end, pairs: findMarkerPairs(line) };
}

function removals({ at }: Piece, pair: MarkerPair): Splice[] {
  const width = EMPHASIS_MARKERS[pair.kind].length;
  return [pair.open, pair.close].map((offset) => ({
    start: at + offset,
    end: at + offset + width,
    text: '',
  }));
}

function wrapping(piece: Piece, kind: Emphasis): Splice[] {
  let { start, end } = piece;
  const absorbed: Splice[] = [];
  for (const pair of piece.pairs) {
    const isAround = pair.open < start && end <= pair.close;
    if (isAround || endOf(pair) <= start || pair.open >= end) continue;
    // Pairs may not cross, so one that is partly selected is taken in whole.
    start = Math.min(start, pair.open);
    end = Math.max(end, endOf(pair));
    if (pair.kind === kind) absorbed.push(...removals(piece, pair));
  }
  const marker = (offset: number): Splice => ({
    start: piece.at + offset,
    end: piece.at + offset,
    text: EMPHASIS_MARKERS[kind],
  });
  return [{ ...marker(start), pushesCaret: true }, ...absorbed, marker(end)];
}

/** Turns bold or italic on for the selection, or off if all of it has that emphasis already. */
export function toggleEmphasis(field: FieldValue, kind: Emphasis): FieldValue {
  const { text, selection } = field;
  const marker = EMPHASIS_MARKERS[kind];
  const isCaret = selection.start === selection.end;
  const around = { start: selection.start - marker.length, end: selection.end + marker.length };
  if (isCaret && around.start >= 0 && text.slice(around.start, around.end) === marker + marker) {
    return spliceField(field, [{ ...around, text: '' }]);
  }

  const pieces = linesIn(text, selection)
    .map(({ line, at }) => pieceOf(line, at, selection))
    .filter((piece) => isCaret || piece.start < piece.end)
    .map((piece) => ({
      piece,
      cover: piece.pairs.find(
        (pair) => pair.kind === kind && pair.open <= piece.start && piece.end <= endOf(pair),
      ),
    }));
  const bare = pieces.filter(({ cover }) => !cover);
  return spliceField(
    field,
    bare.length
      ? bare.flatMap(({ piece }) => wrapping(piece, kind))
      : pieces.flatMap(({ piece, cover }) => removals(piece, cover!)),
  );
}
