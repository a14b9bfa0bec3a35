import { cleanText } from './clean';

// Accents, Hebrew and Arabic vowel points, soft hyphens and variation selectors. The Japanese
// voicing marks are not here: they make different letters.
const IGNORED = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652\ufe00-\ufe0f]|\u00ad/g;

// prettier-ignore
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', ı: 'i', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ς: 'σ',
  '’': "'", '‘': "'", ʼ: "'", '“': '"', '”': '"', '„': '"', '‐': '-',
};
const ANY_UNDECOMPOSED = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');

/** The form in which search compares text: no case, accents or width. It can change offsets. */
export function fold(text: string): string {
  if (!/[\u0080-\uffff]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(ANY_UNDECOMPOSED, (letter) => UNDECOMPOSED[letter] ?? letter)
    .normalize('NFC');
}

/** The distinct folded tokens of a text, in order of first use. */
export function foldedTerms(text: string): string[] {
  return [...new Set(fold(cleanText(text)).match(/\S+/g))];
}
