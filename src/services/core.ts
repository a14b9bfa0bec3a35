import { openDatabase, type Database } from '../database';
import { createNoteLock, type NoteLock } from '../lock';
import { loadPreferences, type Preferences } from '../settings';
import type { Device } from '../types';
import { ignore } from '../utils';
import { createAudioSession, type AudioSession } from './audioSession';
import { createDrafts, type Drafts } from './drafts';
import { createNoteReader, type NoteReader } from './noteReader';
import { createPurger, type Purger } from './purging';

/** The parts that services share. Screens never see it. */
export interface Core {
  device: Device;
  db: Database;
  preferences: Preferences;
  lock: NoteLock;
  drafts: Drafts;
  reader: NoteReader;
  purger: Purger;
  audioSession: AudioSession;
}

export async function openCore(device: Device): Promise<Core> {
  const db = await openDatabase(await device.openDatabase());
  const preferences = await loadPreferences(db, device.system.languageTags());
  const lock = createNoteLock(device, () => preferences.getState().lockTimeoutSec * 1000);
  const drafts = createDrafts(db);
  const purger = createPurger(db, device);

  // A draft shows its own failure. Android stops timers in the background, so none can wait.
  const saveDrafts = (): void => void drafts.saveAll().catch(ignore);
  lock.subscribe(saveDrafts);
  device.presence.subscribe((now) =>
    now === 'active' ? void purger.purgeExpired().catch(ignore) : saveDrafts(),
  );

  return {
    device,
    db,
    preferences,
    lock,
    drafts,
    purger,
    reader: createNoteReader(db, lock, drafts),
    audioSession: createAudioSession(device.system),
  };
}
