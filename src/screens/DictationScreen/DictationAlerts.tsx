import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText, Button, Callout, CommandsSheet, Stack } from '../../components';
import { roomOf, spokenTableFor } from '../../dictation';
import { useApp } from '../../hooks';
import type { DictationJob } from '../../services';
import { formatNumber, LIMITS } from '../../utils';
import { FAULT_MESSAGES } from '../speechMessages';
import { styles } from './DictationScreen.styles';

/** About ten minutes of speech. */
const WARNING_ROOM = 10_000;

/** What stands between the transcript and the controls: trouble if there is any, and a hint. */
export function DictationAlerts({
  job: { live, journalFailure },
}: {
  job: DictationJob;
}): ReactElement {
  const { preferences, overlays, openPhoneSettings } = useApp();
  const { locale, spokenPunctuation } = useStore(preferences);
  const fault = useStore(live, ({ phase }) => (phase.kind === 'failed' ? phase.fault : null));
  const isNearLimit = useStore(live, (state) => roomOf(state) <= WARNING_ROOM);
  const canUndo = useStore(live, ({ unscratches }) => unscratches.length > 0);
  const unwritten = useStore(journalFailure);
  const table = spokenTableFor(locale);
  const { comma, period, line } = table.marks;

  return (
    <Stack gap="sm" style={styles.alerts}>
      {unwritten && <Callout tone="caution" lead="Not being saved" text={unwritten} />}
      {isNearLimit && (
        <Callout
          tone="caution"
          lead="Nearly full"
          text={`Dictation stops at the limit of ${formatNumber(LIMITS.body)} characters.`}
        />
      )}
      {canUndo && (
        <Callout tone="plain" icon="undo" text="The last phrase was removed.">
          <Button tone="link" label="Undo" onPress={live.undoScratch} />
        </Callout>
      )}
      {fault && (
        <>
          <Callout
            tone="caution"
            lead="Dictation stopped"
            text={`${FAULT_MESSAGES[fault]} Your words are kept.`}
          >
            {fault === 'permission' && (
              <Button tone="link" label="Open settings" onPress={openPhoneSettings} />
            )}
          </Callout>
          <Button label="Resume" icon="mic" onPress={live.resume} style={styles.resume} />
        </>
      )}
      {spokenPunctuation && !fault && (
        <Stack isRow wraps style={styles.hint}>
          <AppText
            kind="caption"
            color="inkSoft"
            isCentered
          >{`Say “${comma[0]}”, “${period[0]}” or “${line[0]}”.`}</AppText>
          <Button
            tone="link"
            label="All commands"
            onPress={() =>
              overlays.openSheet((close) => <CommandsSheet table={table} onClose={close} />)
            }
          />
        </Stack>
      )}
    </Stack>
  );
}
