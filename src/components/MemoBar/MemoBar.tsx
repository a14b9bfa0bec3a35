import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp, useLoaded } from '../../hooks';
import type { AudioMemo } from '../../types';
import { formatTimer } from '../../utils';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { IconWell } from '../IconWell';
import { ProgressBar } from '../ProgressBar';
import { Scrubber } from '../Scrubber';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { styles } from './MemoBar.styles';

const POSITIONS = 200;

/** A note's recording. The children are buttons at its end. */
export function MemoBar({ memo, children }: PropsWithChildren<{ memo: AudioMemo }>): ReactElement {
  const { memos, overlays } = useApp();
  const [player] = useState(() => memos.playerFor(memo.noteId));
  const { isPlaying, positionMs, hasFailed } = useStore(player);
  const hasAudio = useLoaded(
    useCallback(() => memos.hasAudio(memo.filePath), [memos, memo.filePath]),
  );
  useEffect(() => player.pause, [player]);

  if (hasAudio === false)
    return (
      <Callout
        tone="caution"
        lead="Recording missing"
        text="Its audio file is no longer on this phone."
      />
    );
  const fraction = positionMs / Math.max(1, memo.durationMs);
  return (
    <>
      <Card isFlush>
        <Stack isRow gap="sm" style={styles.bar}>
          <Touchable
            aria-label={isPlaying ? 'Pause' : 'Play'}
            onPress={isPlaying ? player.pause : player.play}
          >
            <IconWell name={isPlaying ? 'pause' : 'play'} size={44} />
          </Touchable>
          <Scrubber
            label="Position in the recording"
            value={Math.min(POSITIONS - 1, Math.round(fraction * POSITIONS))}
            count={POSITIONS}
            step={POSITIONS / 20}
            valueText={`${formatTimer(positionMs)} of ${formatTimer(memo.durationMs)}`}
            onChange={(position) =>
              overlays.attempt(() => player.seek((position / POSITIONS) * memo.durationMs))
            }
            style={styles.track}
          >
            <ProgressBar fraction={fraction} />
          </Scrubber>
          <AppText kind="figure" color="inkSoft">
            {formatTimer(isPlaying || positionMs ? positionMs : memo.durationMs)}
          </AppText>
          {children}
        </Stack>
      </Card>
      {hasFailed && (
        <Callout tone="caution" text="This recording could not be played to its end." />
      )}
    </>
  );
}
