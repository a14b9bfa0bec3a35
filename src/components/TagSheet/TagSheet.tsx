import { useCallback, useState, type ReactElement } from 'react';
import { useApp, useLoaded } from '../../hooks';
import { fold, tagNameOf } from '../../text';
import { AddField } from '../AddField';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Margins } from '../Margins';
import { Sheet, type Closable } from '../Sheet';
import { Stack } from '../Stack';

const MOST_SUGGESTIONS = 12;

export function TagSheet({ noteId, onClose }: Closable & { noteId: string }): ReactElement {
  const { notes, reader } = useApp();
  const [typed, setTyped] = useState('');
  const loadNote = useCallback(() => reader.detail(noteId), [reader, noteId]);
  const own = useLoaded(loadNote)?.tags ?? [];
  const wanted = fold(tagNameOf(typed));
  const suggestions = (useLoaded(reader.tagNames) ?? [])
    .filter((name) => !own.includes(name) && fold(name).includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
  const add = (name: string): Promise<void> => notes.addTag(noteId, name);

  return (
    <Sheet title="Tags" onClose={onClose}>
      <Margins>
        <AddField
          label="New tag"

          autoFocus
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
          onAdd={add}
        />
        <Stack isRow wraps gap="xs">
          {own.map((name) => (
            <Chip
              key={name}
              icon="close"
              label={name}
              aria-label={`Remove tag ${name}`}
              isSelected
              onPress={() => notes.removeTag(noteId, name)}
            />
          ))}
          {own.length === 0 && (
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
              onPress={() => add(name).then(() => setTyped(''))}
            />
          ))}
        </Stack>
      </Margins>
    </Sheet>
  );
}
