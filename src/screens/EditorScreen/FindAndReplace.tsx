import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Chip,
  IconButton,
  Margins,
  MatchView,
  Sheet,
  Stack,
  TextField,
  type Closable,
} from '../../components';
import { useFindReplace } from '../../hooks';
import type { Draft } from '../../notes';
import { formatNumber } from '../../utils';
import { styles } from './EditorScreen.styles';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function FindAndReplace({ draft, onClose }: Closable & { draft: Draft }): ReactElement {
  const find = useFindReplace(draft);
  const { matches, current, change, replacedCount } = find;
  const disabled = matches.length === 0;
  const place = disabled
    ? 'No matches'
    : `${formatNumber(current + 1)} of ${formatNumber(matches.length)}`;

  const outcome = replacedCount !== undefined && (
    <>
      <AppText
        role="status"
        aria-live="polite"
        kind="caption"
        color="inkSoft"
      >{`${formatNumber(replacedCount)} replaced`}</AppText>
      <Button tone="link" label="Undo" onPress={find.undo} />
    </>
  );

  const stepper = (
    <>
      {!!find.wanted && (
        <AppText aria-live="polite" kind="figure" color="inkSoft">
          {place}
        </AppText>
      )}
      <IconButton
        name="up"
        label="Previous match"
        disabled={disabled}
        onPress={() => find.step(-1)}
      />
      <IconButton name="down" label="Next match" disabled={disabled} onPress={() => find.step(1)} />
    </>
  );

  return (
    <>
      <View style={styles.matches}>
        <MatchView body={find.body} matches={matches} focusAt={find.focusAt} />
      </View>
      <Sheet title="Find & Replace" aside={outcome} onClose={onClose}>
        <Margins>
          <TextField
            label="Find"
            {...VERBATIM}
            autoFocus
            value={find.wanted}
            onChangeText={(wanted) => change({ wanted })}
            trailing={stepper}
          />
          <TextField
            label="Replace with"
            {...VERBATIM}
            value={find.replacement}
            onChangeText={(replacement) => change({ replacement })}
          />
          <Stack isRow wraps gap="sm">
            <Chip
              label="Match case"
              isSelected={find.matchCase}
              onPress={() => change({ matchCase: !find.matchCase })}
            />
            <Button
              tone="wash"
              label="Replace"
              disabled={disabled}
              onPress={() => find.replace('one')}
              style={styles.replace}
            />
            <Button
              label="Replace all"
              disabled={disabled}
              onPress={() => find.replace('all')}
              style={styles.replace}
            />
          </Stack>
        </Margins>
      </Sheet>
    </>
  );
}
