import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useApp } from '../../hooks';
import type { Folder, Shelf } from '../../types';
import { Chip } from '../Chip';
import { ChipStrip } from '../ChipStrip';

export const ShelfChips = memo(function ShelfChips({
  folders,
}: {
  folders: readonly Folder[];
}): ReactElement {
  const { noteList } = useApp();
  const current = useStore(noteList, ({ shelf }) => shelf);
  const choosing = (shelf: Shelf) => ({
    isSelected: shallow(shelf, current),
    onPress: () => noteList.request({ shelf }),
  });
  return (
    <ChipStrip>
      <Chip label="All" {...choosing({ kind: 'all' })} />
      <Chip label="Favorites" icon="star" {...choosing({ kind: 'favorites' })} />
      {folders.map(({ id, name, color }) => (
        <Chip key={id} label={name} dot={color} {...choosing({ kind: 'folder', folderId: id })} />
      ))}
      <Chip label="Recently Deleted" icon="trash" {...choosing({ kind: 'deleted' })} />
    </ChipStrip>
  );
});
