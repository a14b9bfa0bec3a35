import { gapBetween } from '../text';
import { WRITTEN_MARK, type MarkName, type SpokenLanguage } from './spokenLanguage';

/** The end of a transcript, as it is being written on. */
export interface Tail {
  text: string;
  /** The text before this offset was in the note already, and is never changed. */
  fixed: number;
  /** Whether it ends in a mark that the user said, rather than one that the recognizer guessed. */
  endsInSpokenMark: boolean;
}

const LOOK_BACK = 48;
const LONGEST_COMMAND_WORDS = 3;

const SENTENCE_OVER = /(?:^[^\p{L}\p{N}]*|[.?!。？！]["'”’»)*_]*\s*)$/u;
const LEADING_MARKS = new RegExp(`^(?:[ \\u00a0]*${WRITTEN_MARK}(?![A-Za-z0-9]))*`);
// The last dot of "p.m." is part of the word, and does not end a sentence.
const ABBREVIATION_END = /\.\p{L}\.$/u;
const GUESSED_MARK = new RegExp(`[ \\u00a0]*${WRITTEN_MARK}$(?<!${ABBREVIATION_END.source})`, 'u');

const startsSentence = (before: string): boolean => SENTENCE_OVER.test(before.slice(-LOOK_BACK));

/** Leaves "iPhone" as it is. */
function capitalize(words: string): string {
  return words.replace(/^[^\p{L}\p{N}]*\p{Ll}(?!\p{Lu})/u, (start) => start.toUpperCase());
}

function dropEnding(tail: Tail, ending: RegExp): string {
  const recent = tail.text.slice(Math.max(tail.fixed, tail.text.length - LOOK_BACK));
  return tail.text.slice(0, tail.text.length - (ending.exec(recent)?.[0].length ?? 0));
}

function writeMark(tail: Tail, symbol: string): Tail {
  const mark = symbol.trim();
  // What the user says takes the place of what the recognizer guessed.
  const replacesGuess = mark !== '' && !tail.endsInSpokenMark;
  const text = replacesGuess ? dropEnding(tail, GUESSED_MARK) : tail.text;
  const isThere = replacesGuess && text.endsWith(mark);
  return { ...tail, text: isThere ? text : text + symbol, endsInSpokenMark: true };
}

function writeWords(start: Tail, heard: string, followsCommand: boolean): Tail {
  // After a mark's name, marks are the recognizer's echo of it. Elsewhere iOS wrote them for the user.
  const [marks = ''] = LEADING_MARKS.exec(heard) ?? [];
  const isEcho = followsCommand || start.text.endsWith(marks.trim());
  const tail = isEcho ? start : writeMark(start, marks.trim());
  const words = heard.slice(marks.length).replace(/^ +| +$/g, '');
  if (!words) return tail;
  const followsAbbreviation = !tail.endsInSpokenMark && ABBREVIATION_END.test(tail.text);
  const written = startsSentence(tail.text) && !followsAbbreviation ? capitalize(words) : words;
  return {
    ...tail,
    text: tail.text + gapBetween(tail.text, written) + written,
    endsInSpokenMark: false,
  };
}

function endsInArticle({ text }: Tail, language: SpokenLanguage): boolean {
  const [article] = language.articlePattern.exec(text.slice(-LOOK_BACK)) ?? [];
  if (!article) return false;
  // A capital letter within a sentence is a name, as in "plan A".
  return !/^\p{Lu}$/u.test(article) || startsSentence(text.slice(0, -1));
}

function isObeyed(tail: Tail, name: MarkName, language: SpokenLanguage): boolean {
  return !!language.table.despiteArticles?.includes(name) || !endsInArticle(tail, language);
}

/** If the last segment ended partway through a command ("new", then "line"), takes those words back. */
function rejoin(tail: Tail, heard: string, language: SpokenLanguage): [Tail, string] {
  const words = /[\p{L} ]*$/u
    .exec(tail.text.slice(tail.fixed))![0]
    .split(' ')
    .slice(-LONGEST_COMMAND_WORDS);
  const before = words.join(' ');
  const [split] = [
    ...`${before} ${heard.slice(0, LOOK_BACK)}`.matchAll(language.markPattern),
  ].filter(
    ({ 0: said, index }) => index < before.length && index + said.length > before.length + 1,
  );
  if (!split) return [tail, heard];
  const begun = before.slice(split.index);
  const text = dropEnding({ ...tail, text: tail.text.slice(0, -begun.length) }, / +$/);
  return [{ ...tail, text }, `${begun} ${heard}`];
}

/** Writes a segment onto the tail, turning the names of marks into marks. */
export function punctuate(start: Tail, segment: string, language: SpokenLanguage): Tail {
  const [rejoined, heard] = rejoin(start, segment, language);
  let tail = rejoined;
  let words = '';
  let followsCommand = false;
  let at = 0;
  for (const { 0: said, 1: literal, 2: phrase = '', index } of heard.matchAll(
    language.markPattern,
  )) {
    words += heard.slice(at, index);
    at = index + said.length;
    const name = language.markNamed(phrase);
    const written = writeWords(tail, words, followsCommand);
    if (name && !literal && isObeyed(written, name, language)) {
      tail = writeMark(written, language.symbols[name]);
      words = '';
      followsCommand = true;
    } else {
      words += phrase;
    }
  }
  return writeWords(tail, words + heard.slice(at), followsCommand);
}
