import { useCallback, useState, type ReactElement } from 'react';
import { useApp, useLoaded } from '../../hooks';
import { fold, tagNameOf } from '../../text';
import { AddField } from '../AddField';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Margins } from '../Margins';
import { Sheet, type Closable } from '../Sheet';
import { Stack } from '../Stack';

const MAX_SUGGESTIONS = 12;

export function TagSheet({ noteId, onClose }: Closable & { noteId: string }): ReactElement {
  const { notes, reader, overlays } = useApp();
  const [inputText, setInputText] = useState('');
  const loadNote = useCallback(() => reader.detail(noteId), [reader, noteId]);
  const noteTags = useLoaded(loadNote)?.tags ?? [];
  const pendingTag = tagNameOf(inputText);
  const foldedQuery = fold(pendingTag);
  const suggestions = (useLoaded(reader.tagNames) ?? [])
    .filter((name) => !noteTags.includes(name) && fold(name).includes(foldedQuery))
    .slice(0, MAX_SUGGESTIONS);
  const addTag = (name: string): Promise<void> => notes.addTag(noteId, name);

  async function addPendingTagAndClose(): Promise<void> {
    if (pendingTag) {
      // `noteTags` is stale while an earlier `addTag` call is still queued.
      const note = await loadNote();
      if (!note?.tags.includes(pendingTag)) await addTag(pendingTag);
    }
    onClose();
  }

  return (
    <Sheet title="Tags" onClose={() => overlays.attempt(addPendingTagAndClose)}>
      <Margins>
        <AddField
          label="New tag"
          autoFocus
          autoCapitalize="none"
          value={inputText}
          onChangeText={setInputText}
          onAdd={addTag}
        />
        <Stack isRow wraps gap="xs">
          {noteTags.map((name) => (
            <Chip
              key={name}
              icon="close"
              label={name}
              aria-label={`Remove tag ${name}`}
              isSelected
              onPress={() => notes.removeTag(noteId, name)}
            />
          ))}
          {noteTags.length === 0 && (
            <AppText kind="caption" color="inkSoft">
              Search finds a note by its tags too.
            </AppText>
          )}
        </Stack>
        {suggestions.length > 0 && (
          <AppText kind="smallCaps" color="inkSoft">
            Suggestions
          </AppText>
        )}
        <Stack isRow wraps gap="xs">
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="add"
              label={name}
              aria-label={`Add tag ${name}`}
              onPress={() => addTag(name).then(() => setInputText(''))}
            />
          ))}
        </Stack>
      </Margins>
    </Sheet>
  );
}
