import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  BottomBar,
  Button,
  CaptureStatus,
  LiveTranscript,
  Margins,
  MemoBar,
  NotePreview,
  PrivacyBanner,
} from '../../components';
import { useApp, useIsKeyboardUp, useStarted } from '../../hooks';
import type { NoteDetail } from '../../types';
import { BodyInput, type BodyHandle } from './BodyInput';
import { EditorHeader } from './EditorHeader';
import { styles } from './EditorScreen.styles';
import { EditorStatus } from './EditorStatus';
import { EditorToolbar, type EditorView } from './EditorToolbar';
import { FindAndReplace } from './FindAndReplace';
import { NoteLabels } from './NoteLabels';
import { TitleInput } from './TitleInput';
import { useTranscription } from './useTranscription';

export function OpenNote({ note }: { note: NoteDetail }): ReactElement | null {
  const { reader } = useApp();
  const draft = useStarted(() => reader.draft(note.id));
  const [chosenView, setView] = useState<EditorView>('write');
  const { job: transcription, transcribe } = useTranscription(note.id);
  const isKeyboardUp = useIsKeyboardUp();
  const body = useRef<BodyHandle>(null);
  if (!draft) return null;

  const view = transcription ? null : chosenView;
  const format: BodyHandle['format'] | undefined =
    view === 'write' ? (change) => body.current?.format(change) : undefined;
  return (
    <>
      <View style={isKeyboardUp && view === 'find' && styles.hidden}>
        <EditorHeader note={note} draft={draft} format={format} />
        <TitleInput draft={draft} onDone={() => format?.((field) => field)} />
      </View>
      <View style={isKeyboardUp && styles.hidden}>
        <NoteLabels note={note} />
        <Margins>
          {note.memo && (
            <MemoBar memo={note.memo}>
              {!transcription && <Button tone="link" label="Transcribe" onPress={transcribe} />}
            </MemoBar>
          )}
          {transcription && <PrivacyBanner privacy={transcription.privacy} />}
        </Margins>
      </View>
      <BodyInput
        ref={body}
        draft={draft}
        isHidden={view !== 'write'}
        autoFocus={!note.memo && !note.title && note.wordCount === 0}
      />
      {view === 'preview' && <NotePreview draft={draft} />}
      {transcription && (
        <LiveTranscript speech={transcription.hearing} placeholder="Listening to the recording…" />
      )}
      {view === 'find' ? (
        <FindAndReplace draft={draft} onClose={() => setView('write')} />
      ) : (
        <EditorStatus note={note} draft={draft} />
      )}
      {transcription && (
        <BottomBar style={styles.transcribing}>
          <CaptureStatus label="Transcribing" isLive />
          <Button tone="plain" label="Cancel" onPress={transcription.cancel} />
        </BottomBar>
      )}
      {view && view !== 'find' && (
        <EditorToolbar noteId={note.id} view={view} onView={setView} format={format} />
      )}
    </>
  );
}
