import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks';
import { ignore } from '../../utils';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

export function SearchField(): ReactElement {
  const { noteList, reader } = useApp();
  const value = useStore(noteList, ({ query }) => query);
  const search = (query: string): void => noteList.request({ query });
  return (
    <TextField
      label="Search notes and tags"
      icon="search"
      value={value}
      onChangeText={search}
      onFocus={() => reader.prepareSearch().catch(ignore)}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        !!value && (
          <IconButton name="close" label="Clear search" size={18} onPress={() => search('')} />
        )
      }
    />
  );
}
