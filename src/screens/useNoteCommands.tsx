import { FolderSheet } from '../components';
import { useApp } from '../hooks';
import { RETENTION_DAYS } from '../notes';
import type { Command } from '../stores';
import type { NoteFacts } from '../types';

type NoteCommands = Record<
  'pin' | 'favorite' | 'move' | 'trash' | 'restore' | 'deleteForever',
  Command
>;

/** What the list and the editor can both do to a note. */
export function useNoteCommands(
  { id, isPinned, isFavorite, folderId }: NoteFacts,
  onTrashed?: () => void,
): NoteCommands {
  const { notes, folders, overlays, notices } = useApp();
  const moveTo = (destination: string | null): Promise<void> =>
    notes.arrange(id, { folderId: destination });

  async function offerFolders(): Promise<void> {
    const all = await folders.list();
    const choosing = (destination: string | null) => ({
      isSelected: destination === folderId,
      run: () => moveTo(destination),
    });
    overlays.offer({
      title: 'Move to folder',
      commands: [
        { label: 'No folder', icon: 'folder', ...choosing(null) },
        ...all.map((folder) => ({ label: folder.name, dot: folder.color, ...choosing(folder.id) })),
        {
          label: 'New folder',
          icon: 'newFolder',
          run: () =>
            overlays.openSheet((close) => (
              <FolderSheet folderCount={all.length} onSaved={moveTo} onClose={close} />
            )),
        },
      ],
    });
  }

  async function trash(): Promise<void> {
    if (!(await notes.trash(id))) return;
    onTrashed?.();
    notices.tell('Moved to Recently Deleted', 'trash');
  }

  const confirmed = (
    label: string,
    title: string,
    message: string,
    run: Command['run'],
  ): Command => ({
    label,
    icon: 'trash',
    isDanger: true,
    run: () => overlays.ask({ title, message, commands: [{ label, isDanger: true, run }] }),
  });

  return {
    pin: {
      label: isPinned ? 'Unpin' : 'Pin',
      icon: 'pin',
      run: () => notes.arrange(id, { isPinned: !isPinned }),
    },
    favorite: {
      label: isFavorite ? 'Unfavorite' : 'Favorite',
      icon: 'star',
      run: () => notes.arrange(id, { isFavorite: !isFavorite }),
    },
    move: { label: 'Move', icon: 'move', run: offerFolders },
    restore: {
      label: 'Restore',
      icon: 'undo',
      run: () => notes.restore(id).then(() => notices.tell('Note restored')),
    },
    trash: confirmed(
      'Delete',
      'Delete this note?',
      `It stays in Recently Deleted for ${RETENTION_DAYS} days.`,
      trash,
    ),
    deleteForever: confirmed(
      'Delete forever',
      'Delete this note forever?',
      'Its text and any recording are erased. This cannot be undone.',
      () => notes.deleteForever(id),
    ),
  };
}
