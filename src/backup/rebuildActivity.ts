import { NO_EFFORT } from '../database';
import { countWords } from '../text';
import type { Activity, Instant } from '../types';
import { slotOf } from '../utils';
import type { Backup } from './format';

/** A ledger for a file without one. Words that no session or template explains date from the note's creation. */
export function rebuildActivity({ notes, sessions, templates }: Backup): Activity[] {
  const hours = new Map<string, Activity>();
  function hourOf(instant: Instant): Activity {
    const slot = slotOf(new Date(instant));
    const key = `${slot.day} ${slot.hour}`;
    if (!hours.has(key)) hours.set(key, { ...NO_EFFORT, ...slot });
    return hours.get(key)!;
  }

  const dictated = new Map<string, number>();
  for (const { noteId, startedAt, wordsAdded, activeMs, state } of sessions) {
    if (state === 'cancelled') continue;
    const hour = hourOf(startedAt);
    hour.words += wordsAdded;
    hour.dictationMs += activeMs;
    dictated.set(noteId, (dictated.get(noteId) ?? 0) + wordsAdded);
  }

  const given = new Map<string | null, number>(
    templates.map(({ id, body }) => [id, countWords(body)]),
  );
  for (const { id, body, templateId, createdAt } of notes) {
    const hour = hourOf(createdAt);
    hour.notes += 1;
    hour.words += Math.max(
      0,
      countWords(body) - (dictated.get(id) ?? 0) - (given.get(templateId) ?? 0),
    );
  }
  return [...hours.values()];
}
