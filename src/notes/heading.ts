import { countUnspacedLetters, sliceWhole } from '../text';
import type { Instant } from '../types';
import { formatDayMonth } from '../utils';

const HEADING_LENGTH = 30;

export function datedTitle(word: string, date: Date | Instant): string {
  return `${word} — ${formatDayMonth(date)}`;
}

const firstLine = (text: string): string => /^[^\n]*/.exec(text.trimStart())![0].trimEnd();

function truncateHeading(line: string): string {
  // Chinese and Japanese characters are twice as wide.
  const maxLength = countUnspacedLetters(line.slice(0, HEADING_LENGTH))
    ? HEADING_LENGTH / 2
    : HEADING_LENGTH;
  if (line.length <= maxLength) return line;
  const spaceIndex = line.lastIndexOf(' ', maxLength);
  if (spaceIndex > 0) return line.slice(0, spaceIndex);
  // Breaks one character earlier if the second line would start with punctuation.
  const endIndex = /\p{P}/u.test(line.charAt(maxLength)) ? maxLength - 1 : maxLength;
  return sliceWhole(line, 0, endIndex);
}

/** What a note is called, and the line that follows. `opening` is the start of its plain body. */
export function headingOf(note: { title: string; opening: string; createdAt: Instant }): {
  heading: string;
  line: string;
} {
  const text = note.opening.trimStart();
  const title = note.title.trim();
  if (title || !text)
    return { heading: title || datedTitle('Note', note.createdAt), line: firstLine(text) };
  const heading = truncateHeading(firstLine(text));
  return { heading, line: firstLine(text.slice(heading.length)) };
}
