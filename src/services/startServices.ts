import type { NoteLock } from '../lock';
import { createFolders, createTemplates, type Folders, type Templates } from '../notes';
import type { Preferences } from '../settings';
import type { Device, Observable, Presence } from '../types';
import { createBackups, type Backups } from './backups';
import { openCore } from './core';
import { createDictations, type Dictations } from './dictations';
import { createHabits, type Habits } from './habits';
import { createLibrary, type Library } from './library';
import { createNoteActions, type NoteActions } from './noteActions';
import type { NoteReader } from './noteReader';
import { createNoteSharing, type NoteSharing } from './noteSharing';
import { recoverUnfinished, tidyUp, type Recovery } from './recovery';
import { transcribeMemo } from './transcriptions';
import { createVoiceMemos, type VoiceMemos } from './voiceMemos';

/** All that the screens can reach. */
export interface Services {
  /** Goes up whenever stored data changes. */
  revision: Observable<number>;
  presence: Observable<Presence>;
  recovery: Recovery;
  preferences: Preferences;
  lock: NoteLock;
  reader: NoteReader;
  notes: NoteActions;
  folders: Folders;
  templates: Templates;
  sharing: NoteSharing;
  dictations: Dictations;
  memos: VoiceMemos;
  backups: Backups;
  library: Library;
  habits: Habits;
  transcribe(noteId: string): ReturnType<typeof transcribeMemo>;
  copyText(text: string): Promise<void>;
  openPhoneSettings(): Promise<void>;
}

export async function startServices(device: Device): Promise<Services> {
  const core = await openCore(device);
  const { db, preferences, lock, reader } = core;
  const templates = createTemplates(db, device.system.newId);
  const habits = createHabits(core);
  const recovery = await recoverUnfinished(core);
  await tidyUp(core);

  return {
    revision: db.revision,
    presence: device.presence,
    recovery,
    preferences,
    lock,
    reader,
    habits,
    notes: createNoteActions(core, templates),
    folders: createFolders(db, device.system.newId),
    templates,
    sharing: createNoteSharing(core),
    dictations: createDictations(core),
    memos: createVoiceMemos(core),
    backups: createBackups(core, habits),
    library: createLibrary(core),
    transcribe: (noteId) => transcribeMemo(core, noteId),
    copyText: device.sharing.copyText,
    openPhoneSettings: device.system.openSettings,
  };
}
