import type { ReactElement } from 'react';
import { compileSpokenTable, type MarkName, type SpokenTable } from '../../dictation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Margins } from '../Margins';
import { Sheet, type Closable } from '../Sheet';
import { Stack } from '../Stack';
import { useStyles } from './CommandsSheet.styles';

const UNSEEN_MARKS: Partial<Record<MarkName, string>> = {
  line: 'Line break',
  paragraph: 'Blank line',
};

/** Everything that can be said in a language, from the table that dictation obeys. */
export function CommandsSheet({ table, onClose }: Closable & { table: SpokenTable }): ReactElement {
  const { symbols } = compileSpokenTable(table);
  const names = Object.keys(table.marks) as MarkName[];
  const styles = useStyles();

  function entry(phrases: readonly string[], effect: string): ReactElement {
    return (
      <Stack key={effect} accessible isRow gap="md">
        <AppText fills>{phrases.map((phrase) => `“${phrase}”`).join(', ')}</AppText>
        <AppText
          kind={effect.length === 1 ? 'heading' : 'label'}
          color="accent"
          isCentered
          style={styles.key}
        >
          {effect}
        </AppText>
      </Stack>
    );
  }

  return (
    <Sheet title="Voice commands" onClose={onClose}>
      <Margins>
        <Card heading="As you speak">
          {names.map((name) =>
            entry(table.marks[name], UNSEEN_MARKS[name] ?? symbols[name].trim()),
          )}
          {entry([`${table.literal} ${table.marks.period[0]}`], 'The word itself')}
        </Card>
        <Card heading="On their own, between pauses">
          {entry(table.commands.scratch, 'Removes a phrase')}
          {entry(table.commands.stop, 'Stops and saves')}
        </Card>
      </Margins>
    </Sheet>
  );
}
