import { useState, type ReactElement } from 'react';
import { Button, Margins, Sheet, TextField, type Closable } from '../../components';
import { useApp, useSubmit } from '../../hooks';

export function SaveTemplateSheet({
  noteId,
  title,
  onClose,
}: Closable & { noteId: string; title: string }): ReactElement {
  const { notes, notices } = useApp();
  const [name, setName] = useState(title);
  const { error, submit } = useSubmit(async () => {
    await notes.saveAsTemplate(noteId, name);
    notices.tell('Template saved');
    onClose();
  });
  return (
    <Sheet title="Save as template" onClose={onClose}>
      <Margins>
        <TextField
          label="Template name"
          showsLabel
          autoFocus
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
          error={error}
        />
        <Button label="Save" onPress={submit} />
      </Margins>
    </Sheet>
  );
}
