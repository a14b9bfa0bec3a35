import { speechUnits } from '../text';
import type { SpeechEvent } from '../types';

// Revisions that shorten a partial arrive within 500 ms. iOS 17 resets after about 2 s of silence.
const SHORT_GAP_MS = 1000;
const LONG_GAP_MS = 1700;
/** The first result after a reset has at most this many tokens. */
const MAX_FRAGMENT_LENGTH = 2;

export interface Segmenter {
  partial(text: string): void;
  /** If `text` is empty, the pending partial is emitted as the final. */
  final(text?: string): void;
}

function countSharedTokens(previous: readonly string[], next: readonly string[]): number {
  const nextTokens = new Set(next);
  return previous.filter((token) => nextTokens.has(token)).length;
}

/** True if `next` retains most of `previous`, and is not merely a prefix of it. */
function isContinuation(previous: readonly string[], next: readonly string[]): boolean {
  const isPrefix =
    next.length < previous.length && next.every((token, index) => token === previous[index]);
  return !isPrefix && countSharedTokens(previous, next) > previous.length / 2;
}

/** True if `next` is a short fragment that shares nothing with the longer `previous`. */
function isUnrelatedFragment(previous: readonly string[], next: readonly string[]): boolean {
  // Number formatting also replaces every token: "twenty five" becomes "25".
  const hasDigit = next.some((token) => /\d/.test(token));
  const isFragment = next.length <= MAX_FRAGMENT_LENGTH && next.length < previous.length;
  return isFragment && !hasDigit && countSharedTokens(previous, next) === 0;
}

/** Emits the pending partial as a final whenever the recognizer resets its text without one. */
export function createSegmenter(
  emitEvent: (event: SpeechEvent) => void,
  isFile: boolean,
): Segmenter {
  let pendingText = '';
  let lastChangeTime = 0;

  function isReset(text: string, type: 'partial' | 'final'): boolean {
    const gapMs = performance.now() - lastChangeTime;
    if (!pendingText || (gapMs < SHORT_GAP_MS && !isFile)) return false;
    const previous = speechUnits(pendingText);
    const next = speechUnits(text);
    if (isContinuation(previous, next)) return false;
    // A final normally follows a gap and can revise much of its partial, so it needs more evidence.
    if (type === 'final') return gapMs >= LONG_GAP_MS && isUnrelatedFragment(previous, next);
    if (gapMs >= LONG_GAP_MS) return true;
    if (gapMs >= SHORT_GAP_MS) return next.length <= previous.length;
    // A file is processed faster than real time, so a reset shows only as a drop in length.
    const isLargeDrop =
      next.length <= MAX_FRAGMENT_LENGTH && previous.length >= 2 * MAX_FRAGMENT_LENGTH;
    return isLargeDrop || isUnrelatedFragment(previous, next);
  }

  function emitFinal(text: string): void {
    pendingText = '';
    if (text) emitEvent({ type: 'final', text });
  }

  return {
    final(text) {
      if (text && isReset(text, 'final')) emitFinal(pendingText);
      emitFinal(text || pendingText);
    },
    partial(text) {
      if (!text || text === pendingText) return;
      if (isReset(text, 'partial')) emitFinal(pendingText);
      pendingText = text;
      lastChangeTime = performance.now();
      emitEvent({ type: 'partial', text });
    },
  };
}
