import { characterEdge, cleanText, countWords, gapBetween, sliceWhole } from '../text';
import type { TailEdit } from '../types';
import { punctuate, type Tail } from './punctuation';
import type { SpokenLanguage } from './spokenLanguage';

/** A note's body with the speech so far. Adding to it reads only its last few characters. */
export interface Transcript extends Tail {
  words: number;
}

/** A change to a transcript, and what it does to the word count. */
export interface Phrase extends TailEdit {
  words: number;
  endsInSpokenMark: boolean;
}

const TAIL_LENGTH = 64;

export function startTranscript(body: string): Transcript {
  return { text: body, fixed: body.length, words: countWords(body), endsInSpokenMark: false };
}

export function applyTailEdit(text: string, edit: TailEdit): string {
  return (edit.erase ? text.slice(0, -edit.erase) : text) + edit.text;
}

/** How a segment would join the transcript. With no language, its text is left alone. */
export function phraseFor(
  transcript: Transcript,
  segment: string,
  language: SpokenLanguage | null,
): Phrase {
  const { text, fixed, endsInSpokenMark } = transcript;
  const before = sliceWhole(text, text.length - TAIL_LENGTH, text.length);
  const tail = {
    text: before,
    fixed: Math.max(0, fixed - (text.length - before.length)),
    endsInSpokenMark,
  };
  const heard = cleanText(segment);
  const after = language
    ? punctuate(tail, heard, language)
    : { ...tail, text: before + gapBetween(before, heard) + heard };
  let shared = 0;
  while (shared < before.length && before[shared] === after.text[shared]) shared += 1;
  shared = characterEdge(before, shared);
  return {
    erase: before.length - shared,
    text: after.text.slice(shared),
    words: countWords(after.text) - countWords(before),
    endsInSpokenMark: after.endsInSpokenMark,
  };
}

export function applyPhrase(transcript: Transcript, phrase: Phrase): Transcript {
  return {
    text: applyTailEdit(transcript.text, phrase),
    fixed: transcript.fixed,
    words: transcript.words + phrase.words,
    endsInSpokenMark: phrase.endsInSpokenMark,
  };
}

/** The phrase that takes `phrase` back once it has been applied to this transcript. */
export function reversePhrase({ text, endsInSpokenMark }: Transcript, phrase: Phrase): Phrase {
  return {
    erase: phrase.text.length,
    text: text.slice(text.length - phrase.erase),
    words: -phrase.words,
    endsInSpokenMark,
  };
}

/** Returns one phrase that has the effect of applying `first` and then `second`. */
export function composePhrases(first: Phrase, second: Phrase): Phrase {
  return {
    erase: first.erase + Math.max(0, second.erase - first.text.length),
    text: applyTailEdit(first.text, second),
    words: first.words + second.words,
    endsInSpokenMark: second.endsInSpokenMark,
  };
}

/** Splits added text at a word so that its first part takes at most `room`. */
export function splitToFit(added: string, room: number): [fitting: string, overflow: string] {
  if (added.length <= room) return [added, ''];
  const edge = characterEdge(added, Math.max(0, room));
  const from = Math.max(0, edge - TAIL_LENGTH);
  const lastGap = added.slice(from, edge + 1).search(/\s\S*$/);
  const cut = lastGap < 0 ? edge : from + lastGap;
  return [added.slice(0, cut), added.slice(cut).trimStart()];
}
