import type { NoteToStore, WholeNote } from '../database';
import { instantNow } from '../utils';

export interface MergedNote {
  change: 'added' | 'updated' | 'restored' | 'unchanged';
  /** What to store under the note's id, if anything differs. */
  note?: NoteToStore;
  /** The phone's text, where the file's overwrites it. */
  copy?: NoteToStore;
}

/** The merge rule for one note. */
export function mergeNote(
  onPhone: WholeNote | undefined,
  inFile: NoteToStore,
  newId: () => string,
): MergedNote {
  if (!onPhone) return { change: 'added', note: inFile };
  const isLocked = onPhone.isLocked || inFile.isLocked;

  if (inFile.updatedAt > onPhone.updatedAt) {
    const now = instantNow();
    const isOverwritten = onPhone.title !== inFile.title || onPhone.body !== inFile.body;
    return {
      change: 'updated',
      note: {
        ...inFile,
        isLocked,
        tags: [...new Set([...onPhone.tags, ...inFile.tags])],
        // An old deletion date would purge the note before the user could see that it had gone.
        deletedAt: inFile.deletedAt && (onPhone.deletedAt ?? now),
      },
      copy: isOverwritten
        ? { ...onPhone, id: newId(), isLocked, isPinned: false, deletedAt: now }
        : undefined,
    };
  }

  if (inFile.updatedAt === onPhone.updatedAt && onPhone.deletedAt && !inFile.deletedAt) {
    return { change: 'restored', note: { ...onPhone, isLocked, deletedAt: null } };
  }
  return isLocked === onPhone.isLocked
    ? { change: 'unchanged' }
    : { change: 'updated', note: { ...onPhone, isLocked } };
}
