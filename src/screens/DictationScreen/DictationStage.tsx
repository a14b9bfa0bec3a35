import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  CaptureDeck,
  Chip,
  Header,
  LanguageSheet,
  LiveTranscript,
  Margins,
  ObstaclePanel,
  PrivacyBanner,
  Stack,
} from '../../components';
import { hasNewText, type Obstacle } from '../../dictation';
import { useApp } from '../../hooks';
import type { DictationJob } from '../../services';
import { languageName } from '../../settings';
import type { DictationTarget } from '../../types';
import { SaveFailure } from '../SaveFailure';
import { explainObstacle } from '../speechMessages';
import { DictationAlerts } from './DictationAlerts';
import { DictationReadout } from './DictationReadout';
import { useDictationExit } from './useDictationExit';

export function DictationStage({
  job,
  target,
}: {
  job: DictationJob;
  target: DictationTarget;
}): ReactElement {
  const app = useApp();
  const { live } = job;
  const phase = useStore(live, (state) => state.phase);
  const privacy = useStore(live, (state) => state.privacy);
  const language = languageName(useStore(app.preferences, ({ locale }) => locale));
  const isReadable = useStore(app.lock, job.isReadable);
  const { saveFailure, detours } = useDictationExit(job, target);

  if (saveFailure) {
    const { text, fixed } = live.getState().transcript;
    return (
      <SaveFailure
        reason={saveFailure}
        retry={job.save.retry}
        text={isReadable ? text.slice(fixed) : undefined}
      />
    );
  }

  function cancel(): void {
    if (!hasNewText(live.getState())) return live.cancel();
    app.overlays.ask({
      title: 'Discard this dictation?',
      message:
        target.mode === 'new'
          ? 'What you have said will not be saved.'
          : 'The note keeps the text that it had before.',
      commands: [{ label: 'Discard', isDanger: true, run: live.cancel }],
      declineLabel: 'Keep dictating',
    });
  }

  async function followLanguage(): Promise<void> {
    if (live.getState().phase.kind !== 'paused') await live.pause().then(live.resume);
  }

  function renderObstacle(obstacle: Obstacle): ReactElement {
    const explanation = explainObstacle(app, obstacle, live.resume);
    const keep = hasNewText(live.getState()) ? [{ label: 'Stop and save', run: live.stop }] : [];
    const commands = [
      ...explanation.commands,
      ...keep,
      ...detours[obstacle.kind],
      { label: 'Cancel', run: cancel },
    ];
    return <ObstaclePanel {...explanation} commands={commands} />;
  }

  const deckState = phase.kind === 'paused' ? 'paused' : 'idle';
  return (
    <>
      <Header kind="capture" title={target.mode === 'new' ? 'New note' : 'Add to note'}>
        <Chip
          icon="language"
          label={language}
          aria-label={`Language: ${language}`}
          onPress={() =>
            app.overlays.openSheet((close) => (
              <LanguageSheet onChanged={followLanguage} onClose={close} />
            ))
          }
        />
      </Header>
      <Margins>{privacy && <PrivacyBanner privacy={privacy} />}</Margins>
      {phase.kind === 'blocked' ? (
        renderObstacle(phase.obstacle)
      ) : (
        <>
          <Stack fills>
            {isReadable && (
              <LiveTranscript
                speech={live}
                placeholder={phase.kind === 'listening' ? 'Start talking…' : ''}
              />
            )}
            <DictationAlerts job={job} />
          </Stack>
          <CaptureDeck
            state={phase.kind === 'listening' ? 'live' : deckState}
            controls={live}
            onCancel={cancel}
          >
            <DictationReadout live={live} />
          </CaptureDeck>
        </>
      )}
    </>
  );
}
