import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText, CaptureStatus, LevelMeter, Stack } from '../../components';
import { activeMsOf, wordsOf, type DictationPhase, type LiveDictation } from '../../dictation';
import { counted, formatTimer } from '../../utils';
import { styles } from './DictationScreen.styles';

const TICK_MS = 200;

const STATUS: Record<DictationPhase['kind'], string> = {
  preparing: 'Starting',
  blocked: 'Waiting',
  listening: 'Listening',
  closing: 'Finishing',
  paused: 'Paused',
  failed: 'Stopped',
  ended: 'Saving',
};

export function DictationReadout({ live }: { live: LiveDictation }): ReactElement {
  const kind = useStore(live, ({ phase }) => phase.kind);
  const words = useStore(live, wordsOf);
  const [time, setTime] = useState(formatTimer(0));
  const isLive = kind === 'listening';

  useEffect(() => {
    const ticker = setInterval(
      () => setTime(formatTimer(activeMsOf(live.getState(), performance.now()))),
      TICK_MS,
    );
    return () => clearInterval(ticker);
  }, [live]);

  return (
    <Stack isRow wraps style={styles.readout}>
      <CaptureStatus label={STATUS[kind]} isLive={isLive} />
      <LevelMeter level={live.level} isLive={isLive} bars={12} height={26} />
      <AppText kind="figure" color="inkFaint">{`${time} · ${counted(words, 'word')}`}</AppText>
    </Stack>
  );
}
