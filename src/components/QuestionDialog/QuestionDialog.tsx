import type { ReactElement } from 'react';
import type { Question } from '../../stores';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import type { Closable } from '../Sheet';
import { Stack } from '../Stack';

export function QuestionDialog({
  title,
  message,
  commands = [],
  declineLabel = 'Cancel',
  onClose,
}: Question & Closable): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="inkSoft">{message}</AppText>
      <Stack gap="sm">
        {commands.map(({ label, isDanger, run }) => (
          <Button
            key={label}
            label={label}
            tone={isDanger ? 'danger' : 'solid'}
            onPress={() => {
              onClose();
              return run();
            }}
          />
        ))}
        <Button tone="plain" label={commands.length ? declineLabel : 'OK'} onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
