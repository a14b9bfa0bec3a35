import { useCallback, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks';
import { ignore } from '../../utils';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

/** Keeps the preload out of the first render of the list. */
const PRELOAD_DELAY_MS = 500;

export function SearchField(): ReactElement {
  const { noteList, reader } = useApp();
  const value = useStore(noteList, ({ query }) => query);
  const setQuery = (query: string): void => noteList.request({ query });
  // If the preload fails, the first query loads the index and reports the error.
  const preloadIndex = useCallback(() => reader.prepareSearch().catch(ignore), [reader]);

  useEffect(() => {
    const timer = setTimeout(preloadIndex, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [preloadIndex]);
  return (
    <TextField
      label="Search notes and tags"
      icon="search"
      value={value}
      onChangeText={setQuery}
      onFocus={preloadIndex}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        !!value && (
          <IconButton name="close" label="Clear search" size={18} onPress={() => setQuery('')} />
        )
      }
    />
  );
}
