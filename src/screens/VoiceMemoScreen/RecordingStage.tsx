import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  AppText,
  CaptureDeck,
  CaptureStatus,
  Header,
  LevelMeter,
  ObstaclePanel,
  Page,
} from '../../components';
import { useApp, useCaptureExit, useStack } from '../../hooks';
import type { RecordingState } from '../../memos';
import type { MemoJob } from '../../services';
import { formatTimer } from '../../utils';
import { SaveFailure } from '../SaveFailure';
import { explainObstacle } from '../speechMessages';
import { styles } from './VoiceMemoScreen.styles';

const PHASES = {
  starting: { label: 'Starting', deck: 'idle' },
  refused: { label: 'Waiting', deck: 'idle' },
  recording: { label: 'Recording', deck: 'live' },
  paused: { label: 'Paused', deck: 'paused' },
  interrupted: { label: 'Paused by the phone', deck: 'paused' },
  ended: { label: 'Saving', deck: 'idle' },
} as const satisfies Record<RecordingState['phase'], object>;

export function RecordingStage({ recording, save }: MemoJob): ReactElement {
  const app = useApp();
  const navigation = useStack();
  const phase = useStore(recording, (state) => state.phase);
  const time = useStore(recording, ({ durationMs }) => formatTimer(durationMs));
  const { label, deck } = PHASES[phase];

  const saveFailure = useCaptureExit(save, recording.stop, (saved) => {
    if (saved && saved !== 'failed') return navigation.replace('Editor', saved);
    navigation.goBack();
    if (saved)
      app.overlays.ask({
        title: 'The recording failed',
        message:
          'The phone gave no audio that can be played. It may have been too short, or the storage may be full.',
      });
  });
  if (saveFailure) return <SaveFailure reason={saveFailure} retry={save.retry} />;

  const askToCancel = (): void =>
    app.overlays.ask({
      title: 'Discard this recording?',
      message: 'It will not be saved.',
      commands: [{ label: 'Discard', isDanger: true, run: recording.cancel }],
      declineLabel: 'Keep recording',
    });

  const refusal = explainObstacle(app, { kind: 'permission' }, recording.resume);
  return (
    <>
      <Header kind="capture" title="Voice memo" />
      {phase === 'refused' ? (
        <ObstaclePanel
          {...refusal}
          message="It needs permission to use the microphone, which you can give in the phone’s settings. A call or another app may also be using it."
          commands={[...refusal.commands, { label: 'Cancel', run: recording.cancel }]}
        />
      ) : (
        <>
          <Page contentContainerStyle={styles.stage}>
            <CaptureStatus label={label} isLive={deck === 'live'} />
            <AppText role="timer" kind="clock" maxFontSizeMultiplier={1.2}>
              {time}
            </AppText>
            <LevelMeter level={recording.level} isLive={deck === 'live'} bars={48} height={116} />
            <AppText kind="caption" color="inkSoft" isCentered>
              You can transcribe it afterwards.
            </AppText>
          </Page>
          <CaptureDeck
            state={deck}
            controls={recording}
            onCancel={deck === 'idle' ? recording.cancel : askToCancel}
          />
        </>
      )}
    </>
  );
}
