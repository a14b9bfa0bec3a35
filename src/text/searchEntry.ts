import type { NoteText } from '../types';
import { countCodePoints } from './clean';
import { fold, foldedTerms } from './fold';
import { signatureOf } from './signature';

/** Where a passage ends, in the entry's words and in the body, in code points. */
export type PassageEnd = [inWords: number, inBody: number];

/** A note as search reads it. */
export interface SearchEntry {
  title: string;
  tags: string;
  /** Each folded token of the body once. A term has no spaces, so it lies within one token. */
  words: string;
  /** Leads from a match in `words` back to the passage of the body that first used it. */
  passages: PassageEnd[];
  signature: string;
}

// About 300 characters, run on to the end of a nearby line, or else of the word.
const PASSAGE = /[^]{1,300}(?:[^\n]{0,300}\n|\S*)/g;

export function searchEntryOf(note: NoteText, tagNames: readonly string[]): SearchEntry {
  const seen = new Set<string>();
  const passages: PassageEnd[] = [];
  let words = '';
  let inWords = 0;
  let inBody = 0;
  for (const passage of note.body.match(PASSAGE) ?? []) {
    let fresh = '';
    for (const token of fold(passage).match(/\S+/g) ?? []) {
      if (seen.has(token)) continue;
      seen.add(token);
      fresh += `${token} `;
    }
    words += fresh;
    inWords += countCodePoints(fresh);
    inBody += countCodePoints(passage);
    passages.push([inWords, inBody]);
  }
  const title = foldedTerms(note.title).join(' ');
  // With the prefix, both "work" and "#work" are substrings of the entry.
  const tags = foldedTerms(tagNames.map((name) => `#${name}`).join(' ')).join(' ');
  return { title, tags, words, passages, signature: signatureOf(`${title} ${tags} ${words}`) };
}
