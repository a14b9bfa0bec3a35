import { speechUnits } from '../text';
import type { SpeechEvent } from '../types';

/** A recognizer revises within half a second, and iOS 17 starts over after about two. */
const START_OVER_GAP_MS = 1000;

export interface Segmenter {
  partial(text: string): void;
  /** With no text, the open partial stands as the final. */
  final(text?: string): void;
}

/** Whether `next` is a revision of `open`, rather than the first words of something new. */
function carriesOn(open: readonly string[], next: readonly string[]): boolean {
  const isSameOpening =
    next.length < open.length && next.every((unit, index) => unit === open[index]);
  const kept = new Set(next);
  return !isSameOpening && open.filter((unit) => kept.has(unit)).length > open.length / 2;
}

/** Closes the open partial whenever the recognizer drops it without a final. */
export function createSegmenter(emit: (event: SpeechEvent) => void, isFile: boolean): Segmenter {
  let open = '';
  let changedAt = 0;

  function startsOver(text: string): boolean {
    const followsGap = performance.now() - changedAt >= START_OVER_GAP_MS;
    if (!open || !(followsGap || isFile)) return false;
    const [before, after] = [speechUnits(open), speechUnits(text)];
    // A file is heard faster than it plays, so its silences leave no gap, only a collapse.
    const hasCollapsed = before.length >= 4 && after.length <= 2;
    return (followsGap || hasCollapsed) && !carriesOn(before, after);
  }

  function final(given = ''): void {
    const text = given || open;
    open = '';
    if (text) emit({ type: 'final', text });
  }

  return {
    final,
    partial(text) {
      if (!text || text === open) return;
      if (startsOver(text)) final();
      open = text;
      changedAt = performance.now();
      emit({ type: 'partial', text });
    },
  };
}
