import {
  addSessions,
  deleteJournal,
  findWholeNotes,
  listFolders,
  putNotes,
  recordActivity,
  type Journal,
  type NoteToStore,
} from '../database';
import { replayJournal, splitToFit, type DictationEnding } from '../dictation';
import { newNote, saveNoteText } from '../notes';
import { countWords } from '../text';
import type { Activity, DictationTarget, Instant, Sql } from '../types';
import { LIMITS } from '../utils';
import type { Core } from './core';

export interface Speech {
  target: DictationTarget;
  /** Goes straight onto the body, so it starts with its own space. */
  added: string;
  hours: readonly Activity[];
  startedAt: Instant;
  endedAt: Instant;
}

export interface SavedSpeech {
  noteId: string;
  /** Whether words that did not fit went into a new note. */
  hasOverflowed: boolean;
}

async function noteFor(
  sql: Sql,
  { device, drafts }: Core,
  { target, startedAt }: Speech,
): Promise<NoteToStore> {
  const fresh = newNote({ id: device.system.newId(), createdAt: startedAt, isUntouched: 1 });
  if (target.mode === 'new') {
    return {
      ...fresh,
      folderId: (await listFolders(sql)).find(({ id }) => id === target.folderId)?.id ?? null,
    };
  }
  const typed = drafts.find(target.noteId)?.getState();
  if (typed && typed.text !== typed.saved) await saveNoteText(sql, target.noteId, typed.text);
  return (await findWholeNotes(sql, [target.noteId]))[0] ?? fresh;
}

/** The note with the speech on its end, then a note for whatever does not fit. */
function spreadOver(note: NoteToStore, speech: Speech, newId: () => string): NoteToStore[] {
  const { added, hours, endedAt } = speech;
  let [fitting, rest] = splitToFit(added, LIMITS.body - note.body.length);
  const dictationMs = hours.reduce((total, hour) => total + hour.dictationMs, note.dictationMs);
  const notes: NoteToStore[] = [
    {
      ...note,
      body: note.body + fitting,
      dictationMs,
      isUntouched: 0,
      updatedAt: fitting ? endedAt : note.updatedAt,
    },
  ];
  while (rest) {
    [fitting, rest] = splitToFit(rest, LIMITS.body);
    notes.push(
      newNote({ id: newId(), body: fitting, folderId: note.folderId, isLocked: note.isLocked }),
    );
  }
  return notes;
}

/** Puts spoken words in their note and in the ledger. `alongside` shares the transaction. */
export async function saveSpeech(
  core: Core,
  speech: Speech,
  alongside?: (sql: Sql, noteId: string | undefined) => Promise<void>,
): Promise<SavedSpeech | null> {
  const [first, ...others] = await core.db.write(async (sql) => {
    const note = await noteFor(sql, core, speech);
    const isNothing = note.isUntouched && countWords(speech.added) === 0;
    const notes = isNothing ? [] : spreadOver(note, speech, core.device.system.newId);
    await putNotes(sql, notes);
    const created = notes.length - (note.isUntouched ? 0 : 1);
    for (const [index, hour] of (isNothing ? [] : speech.hours).entries()) {
      await recordActivity(sql, hour, { ...hour, notes: index === 0 ? created : 0 });
    }
    await alongside?.(sql, notes[0]?.id);
    return notes;
  });
  if (!first) return null;
  core.drafts.find(first.id)?.adopt({ title: first.title, body: first.body });
  return { noteId: first.id, hasOverflowed: others.length > 0 };
}

/** Ends a journal: its words go into the note unless it was cancelled, and its session is recorded. */
export async function closeJournal(
  core: Core,
  journal: Journal,
  ending: DictationEnding,
): Promise<SavedSpeech | null> {
  const { id, target, startedAt, locale, onDevice } = journal.header;
  const last = journal.entries.at(-1);
  // It never began to listen, so nothing was written.
  if (!locale || !last) return null;

  const { activeMs, words } = ending === 'cancelled' ? { activeMs: 0, words: 0 } : last;
  const record = async (sql: Sql, noteId: string | undefined): Promise<void> => {
    const session = {
      id,
      startedAt,
      endedAt: last.at,
      activeMs,
      wordsAdded: Math.max(0, words),
      mode: target.mode,
      onDevice,
      locale,
      state: ending,
    };
    await addSessions(sql, noteId ? [{ ...session, noteId }] : []);
    await deleteJournal(sql, id);
  };

  if (ending !== 'cancelled')
    return saveSpeech(
      core,
      { target, startedAt, endedAt: last.at, ...replayJournal(journal) },
      record,
    );
  await core.db.erase((sql) => record(sql, target.mode === 'append' ? target.noteId : undefined));
  return null;
}
