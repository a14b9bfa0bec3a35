import { findNote, type NotePatch } from '../database';
import {
  addNote,
  changeNote,
  DATE_PLACEHOLDER,
  newNote,
  tagNote,
  titleFromPattern,
  untagNote,
  type Templates,
} from '../notes';
import { tidyName } from '../text';
import type { Template } from '../types';
import { instantNow, Refusal } from '../utils';
import type { Core } from './core';

/** Those that give a boolean may ask for an unlock, and say whether they went ahead. */
export interface NoteActions {
  /** Gives the new note's id. */
  create(folderId: string | null, template?: Template): Promise<string>;
  arrange(
    id: string,
    patch: Pick<NotePatch, 'isPinned' | 'isFavorite' | 'folderId'>,
  ): Promise<void>;
  addTag(id: string, typed: string): Promise<void>;
  removeTag(id: string, name: string): Promise<void>;
  saveAsTemplate(id: string, name: string): Promise<void>;
  addLock(id: string): Promise<void>;
  removeLock(id: string): Promise<boolean>;
  trash(id: string): Promise<boolean>;
  restore(id: string): Promise<void>;
  deleteForever(id: string): Promise<boolean>;
  closeEditor(id: string): Promise<void>;
}

export function createNoteActions(
  { db, device, lock, drafts, reader, purger }: Core,
  templates: Templates,
): NoteActions {
  const { newId } = device.system;
  const change = (id: string, patch: NotePatch): Promise<void> =>
    db.write((sql) => changeNote(sql, id, patch));

  async function afterUnlock(
    id: string,
    reason: string,
    action: () => Promise<void>,
  ): Promise<boolean> {
    const note = await db.read((sql) => findNote(sql, id));
    if (note?.isLocked && !(await lock.unlock(reason))) return false;
    await action();
    return true;
  }

  return {
    async create(folderId, template) {
      const content = template
        ? {
            templateId: template.id,
            title: titleFromPattern(template.titlePattern),
            body: template.body,
          }
        : { isUntouched: 1 };
      const note = newNote({ id: newId(), folderId, ...content });
      await db.write((sql) => addNote(sql, note));
      return note.id;
    },
    arrange: change,
    addTag: (id, typed) => db.write((sql) => tagNote(sql, id, typed, newId())),
    removeTag: (id, name) => db.write((sql) => untagNote(sql, id, name)),
    async saveAsTemplate(id, name) {
      if ((await reader.detail(id))?.isLocked)
        throw new Refusal(
          'A template has no lock, so a locked note cannot become one. Remove its lock first.',
        );
      const { body } = (await reader.draft(id)).getState().text;
      await templates.save({ name, titlePattern: `${tidyName(name)} — ${DATE_PLACEHOLDER}`, body });
    },
    async addLock(id) {
      await lock.spare(id);
      await change(id, { isLocked: true });
    },
    removeLock: (id) =>
      afterUnlock(id, 'Remove this note’s lock', () => change(id, { isLocked: false })),
    trash: (id) =>
      afterUnlock(id, 'Delete a locked note', () => change(id, { deletedAt: instantNow() })),
    restore: (id) => change(id, { deletedAt: null }),
    deleteForever: (id) =>
      afterUnlock(id, 'Delete a locked note forever', () => purger.purgeNotes([id])),
    closeEditor(id) {
      if (lock.getState().sparedNoteId === id) lock.lockNow();
      return drafts.close(id);
    },
  };
}
