import { continuesWord } from './words';

export type Emphasis = 'bold' | 'italic';

export const EMPHASIS_MARKERS: Record<Emphasis, string> = { bold: '**', italic: '_' };

/** The offsets at which an opening and a closing marker start. */
export interface MarkerPair {
  kind: Emphasis;
  open: number;
  close: number;
}

export type InlineNode = string | { kind: Emphasis; children: InlineNode[] };

const isBlank = (character: string | undefined): boolean => !character?.trim();

/**
 * The one rule for emphasis: `**` or `_`, paired within a line, at word edges. Pairs nest and
 * never cross. They are given in the order in which they open, after one pass over the line.
 */
export function findMarkerPairs(line: string): MarkerPair[] {
  const pairs: MarkerPair[] = [];
  const opened: Partial<Record<Emphasis, number>> = {};
  for (const { 0: run, index } of line.matchAll(/\*+|_+/g)) {
    const [kind, other]: [Emphasis, Emphasis] =
      run[0] === '*' ? ['bold', 'italic'] : ['italic', 'bold'];
    if (run !== EMPHASIS_MARKERS[kind]) continue;
    const before = line[index - 1];
    const after = line[index + run.length];
    const open = opened[kind];
    if (open !== undefined && !isBlank(before) && !continuesWord(after)) {
      pairs.push({ kind, open, close: index });
      opened[kind] = undefined;
      if ((opened[other] ?? -1) > open) opened[other] = undefined;
    } else if (!isBlank(after) && !continuesWord(before)) {
      opened[kind] = index;
    }
  }
  return pairs.sort((a, b) => a.open - b.open);
}

export function parseEmphasis(line: string): InlineNode[] {
  const pairs = findMarkerPairs(line);
  let next = 0;
  function nodesWithin(start: number, end: number): InlineNode[] {
    const nodes: InlineNode[] = [];
    let at = start;
    for (let pair = pairs[next]; pair && pair.open < end; pair = pairs[next]) {
      next += 1;
      const width = EMPHASIS_MARKERS[pair.kind].length;
      nodes.push(line.slice(at, pair.open), {
        kind: pair.kind,
        children: nodesWithin(pair.open + width, pair.close),
      });
      at = pair.close + width;
    }
    nodes.push(line.slice(at, end));
    return nodes.filter((node) => node !== '');
  }
  return nodesWithin(0, line.length);
}

export function textOfNodes(nodes: readonly InlineNode[]): string {
  return nodes
    .map((node) => (typeof node === 'string' ? node : textOfNodes(node.children)))
    .join('');
}

/** The body without bold and italic markers. List marks stay. */
export function plainText(body: string): string {
  if (!/\*\*|_/.test(body)) return body;
  return body.replace(/[^\n]+/g, (line) => textOfNodes(parseEmphasis(line)));
}
