import { createStore } from 'zustand/vanilla';
import type { Device, NoteFacts, Observable } from '../types';
import { Refusal } from '../utils';

export interface LockState {
  isUnlocked: boolean;
  /** A note that was locked in its editor stays readable until that editor closes. */
  sparedNoteId: string | null;
  /** Goes up each time the lock closes. Whatever was read before then must be dropped. */
  closings: number;
}

export interface NoteLock extends Observable<LockState> {
  canRead(note: Pick<NoteFacts, 'id' | 'isLocked'>): boolean;
  /** Prompts unless the notes are unlocked already. False if the user cancels or fails. */
  unlock(reason: string): Promise<boolean>;
  /** Keeps a note readable as its lock is set. Refused if nothing could unlock it afterwards. */
  spare(noteId: string): Promise<void>;
  lockNow(): void;
}

/** Whether a locked note's text may be on screen. */
export function isExposed({ isUnlocked, sparedNoteId }: LockState): boolean {
  return isUnlocked || sparedNoteId !== null;
}

export function createNoteLock(
  { authenticator, presence, system }: Pick<Device, 'authenticator' | 'presence' | 'system'>,
  timeoutMs: () => number,
): NoteLock {
  const store = createStore<LockState>(() => ({
    isUnlocked: false,
    sparedNoteId: null,
    closings: 0,
  }));
  let leftAt: { date: number; uptime: number } | null = null;
  let prompt: Promise<boolean> | null = null;

  function lockNow(): void {
    const state = store.getState();
    if (isExposed(state))
      store.setState({ isUnlocked: false, sparedNoteId: null, closings: state.closings + 1 });
  }

  async function requirePasscode(): Promise<void> {
    if (await authenticator.hasPasscode()) return;
    throw new Refusal(
      'Locked notes open with this phone’s passcode, face or fingerprint. Set one in the phone’s Settings, under Face ID & Passcode or Screen lock.',
      'This phone has no passcode',
    );
  }

  async function ask(reason: string): Promise<boolean> {
    await requirePasscode();
    if (!(await authenticator.prompt(reason))) return false;
    // Android's prompt can send the app to the background, which is not time away.
    leftAt = null;
    store.setState({ isUnlocked: true });
    return true;
  }

  store.subscribe((state, previous) => {
    if (isExposed(state) !== isExposed(previous)) system.shieldScreen(isExposed(state));
  });

  presence.subscribe((now) => {
    if (now === 'background') leftAt ??= { date: Date.now(), uptime: performance.now() };
    if (now !== 'active' || !leftAt) return;
    // Uptime stands still while the phone sleeps, and the date can be set back.
    const byDate = Date.now() - leftAt.date;
    const away = Math.max(byDate, performance.now() - leftAt.uptime);
    leftAt = null;
    if (byDate < 0 || away >= timeoutMs()) lockNow();
  });

  return {
    ...store,
    lockNow,
    canRead(note) {
      const { isUnlocked, sparedNoteId } = store.getState();
      return !note.isLocked || isUnlocked || note.id === sparedNoteId;
    },
    async unlock(reason) {
      if (store.getState().isUnlocked) return true;
      prompt ??= ask(reason).finally(() => (prompt = null));
      return prompt;
    },
    async spare(noteId) {
      await requirePasscode();
      store.setState({ sparedNoteId: noteId });
    },
  };
}
