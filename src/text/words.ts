import { countCodePoints } from './clean';

const HAN_AND_KANA =
  '\\u3005\\u3041-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f\\u{20000}-\\u{323af}';
const WIDE_MARKS = '\\u3001-\\u303f\\uff01-\\uff65';
const THAI = '\\u0e01-\\u0e4e';

const WORD = /[\p{L}\p{N}]\S*/gu;
const UNSPACED_LETTER = new RegExp(`[${HAN_AND_KANA}${THAI}]`, 'gu');
const SPACED_LETTER = `(?!${UNSPACED_LETTER.source})[\\p{L}\\p{N}\\p{M}]`;
const WORD_CHARACTER = new RegExp(SPACED_LETTER, 'u');
const SPEECH_UNIT = new RegExp(`${UNSPACED_LETTER.source}|(?:${SPACED_LETTER})+`, 'gu');
const ENDS_WIDE = new RegExp(`[${HAN_AND_KANA}${WIDE_MARKS}]$`, 'u');
const STARTS_WIDE = new RegExp(`^[${HAN_AND_KANA}${WIDE_MARKS}]`, 'u');

function countMatches(text: string, pattern: RegExp): number {
  let count = 0;
  while (pattern.test(text)) count += 1;
  return count;
}

/** Whitespace-separated tokens that hold a letter or a digit. */
export function countWords(text: string): number {
  return countMatches(text, WORD);
}

/** Letters of Chinese, Japanese and Thai, which are written without spaces. */
export function countUnspacedLetters(text: string): number {
  return countMatches(text, UNSPACED_LETTER);
}

export function countCharacters(text: string): number {
  return countCodePoints(text.replace(/\s+/g, ''));
}

/** In scripts without spaces any letter may start a word, so none of them continues one. */
export function continuesWord(character: string | undefined): boolean {
  return character !== undefined && WORD_CHARACTER.test(character);
}

/** Lower-case words without their marks. In scripts without spaces, single letters. */
export function speechUnits(text: string): string[] {
  return text.toLowerCase().match(SPEECH_UNIT) ?? [];
}

/** One space, but none at a line's edge or between Chinese or Japanese characters. */
export function gapBetween(before: string, after: string): string {
  const end = before.slice(-2);
  if (!/\S$/.test(end) || !/^\S/.test(after)) return '';
  return ENDS_WIDE.test(end) && STARTS_WIDE.test(after) ? '' : ' ';
}
