import { parseListLine, type ListKind } from '../text';
import type { FieldValue } from '../types';
import { linesIn, spliceField, spliceText } from './splices';

function markerFor(kind: ListKind, number: number): string {
  return { bullet: '- ', todo: '- [ ] ', numbered: `${number}. ` }[kind];
}

/** Makes the selected lines a list of this kind, or plain lines if they are one already. */
export function toggleList(field: FieldValue, kind: ListKind): FieldValue {
  const touched = linesIn(field.text, field.selection);
  const lines = touched
    .filter(({ line }) => touched.length === 1 || line.trim())
    .map(({ line, at }) => ({ ...parseListLine(line), at }));
  const isOn = lines.every((line) => line.kind === kind);
  return spliceField(
    field,
    lines.map(({ at, indent, marker }, index) => ({
      start: at + indent.length,
      end: at + indent.length + marker.length,
      text: isOn ? '' : markerFor(kind, index + 1),
      pushesCaret: true,
    })),
  );
}

/**
 * If `typed` is `before` with Return pressed in a list, the field with the list carried on, or
 * ended when the item was empty. For any other change null, found without reading the text.
 */
export function continueList(before: FieldValue, typed: string): FieldValue | null {
  // Autocorrect may have changed the last word in the same stroke, so count from the end.
  const caret = typed.length - (before.text.length - before.selection.end);
  if (caret <= before.selection.start || typed[caret - 1] !== '\n') return null;
  const { line, at } = linesIn(typed, { start: caret - 1, end: caret - 1 })[0]!;
  const { kind, indent, marker, content } = parseListLine(line);
  const rest = typed.slice(caret);
  const wasInItem = at + indent.length + marker.length <= before.selection.start;
  if (!kind || !wasInItem || !before.text.endsWith(rest)) return null;

  const field = { text: typed, selection: { start: caret, end: caret } };
  if (!content.trim() && /^(\n|$)/.test(rest))
    return spliceField(field, [{ start: at, end: caret, text: '' }]);
  const next = indent + markerFor(kind, parseInt(marker, 10) + 1);
  return spliceField(field, [{ start: caret, end: caret, text: next, pushesCaret: true }]);
}

/** Ticks or clears the box of the to-do line that starts at `at`. */
export function toggleBox(body: string, at: number): string {
  const { kind, indent, isTicked } = parseListLine(linesIn(body, { start: at, end: at })[0]!.line);
  const start = at + indent.length + '- ['.length;
  return kind === 'todo'
    ? spliceText(body, [{ start, end: start + 1, text: isTicked ? ' ' : 'x' }])
    : body;
}
