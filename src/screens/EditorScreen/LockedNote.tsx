import { useCallback, useEffect, type ReactElement } from 'react';
import { AppText, Button, EmptyState, Header, Margins, Page, Sheet } from '../../components';
import { useApp, useStack } from '../../hooks';
import { headingOf } from '../../notes';
import type { NoteDetail } from '../../types';
import { counted } from '../../utils';

interface LockedNoteProps {
  note: NoteDetail;
  /** True when the user has just opened it. Coming back to the app never prompts by itself. */
  promptsAtOnce: boolean;
}

export function LockedNote({ note, promptsAtOnce }: LockedNoteProps): ReactElement {
  const { lock, overlays } = useApp();
  const navigation = useStack();
  const unlock = useCallback(() => lock.unlock('Open your locked notes'), [lock]);

  useEffect(() => {
    if (promptsAtOnce) void overlays.attempt(unlock);
  }, [promptsAtOnce, overlays, unlock]);

  return (
    <>
      <Header kind="page" />
      <Page>
        <EmptyState
          icon="lock"
          title={headingOf({ ...note, opening: '' }).heading}
          message={counted(note.wordCount, 'word')}
        />
      </Page>
      <Sheet title="This note is locked" onClose={navigation.goBack}>
        <Margins>
          <AppText color="inkSoft">
            Use your face, fingerprint or passcode. It opens all your locked notes until they lock
            again.
          </AppText>
          <Button label="Unlock" icon="unlocked" onPress={unlock} />
        </Margins>
      </Sheet>
    </>
  );
}
