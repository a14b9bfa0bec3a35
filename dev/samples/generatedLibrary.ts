import type { Backup } from '../../src/backup';
import { DAY_MS, LIMITS } from '../../src/utils';
import { backupOf, sampleActivity, seededRandom, type SampleNote } from './backupParts';
import { createVocabulary, JAPANESE, pickFrom } from './vocabulary';

const MEDIAN_WORDS = 150;
const NOTES_PER_DAY = 5;
const FOLDERS = ['Work', 'Book', 'Journal', 'Classes', 'Interviews', undefined];

export const FULL_NOTE_TITLE = 'Full manuscript';

/** A library that a seed fixes. Lengths are log-normal, and one note in a thousand is at the limit. */
export function generateLibrary(count: number, seed: number): Backup {
  const random = seededRandom(seed);
  const { words, draw } = createVocabulary(random);
  const phrase = (length: number): string =>
    Array.from({ length }, draw)
      .join(' ')
      .replace(/^./, (first) => first.toUpperCase());

  function prose(wordCount: number): string {
    const sentences: string[] = [];
    for (let left = wordCount; left > 0;) {
      const length = Math.min(left, 5 + Math.floor(random() * 18));
      sentences.push(phrase(length), random() < 0.2 ? '.\n\n' : '. ');
      left -= length;
    }
    return sentences.join('').trim().slice(0, LIMITS.body);
  }

  const notes = Array.from({ length: count }, (_, index): SampleNote => {
    const agoMs = Math.round(((index + random()) * DAY_MS) / NOTES_PER_DAY);
    if (index % 1000 === 50) return { title: FULL_NOTE_TITLE, body: prose(40_000), agoMs };
    const normal = Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
    const length = Math.ceil(MEDIAN_WORDS * Math.exp(normal));
    return {
      title: random() < 0.7 ? phrase(2 + Math.floor(random() * 4)) : '',
      body:
        random() < 0.03
          ? Array.from({ length }, () => pickFrom(JAPANESE, random)).join('')
          : prose(length),
      folder: pickFrom(FOLDERS, random),
      tags: [
        ...new Set(
          Array.from({ length: Math.floor(random() * 3) }, () =>
            pickFrom(words.slice(300, 360), random),
          ),
        ),
      ],
      isPinned: index % 40 === 20 && index < 100,
      isFavorite: random() < 0.05,
      isLocked: index % 50 === 49,
      dictationMs: random() < 0.7 ? length * 400 : 0,
      agoMs,
    };
  });
  return backupOf(`generated-${seed}`, notes, sampleActivity(count / NOTES_PER_DAY, random));
}
