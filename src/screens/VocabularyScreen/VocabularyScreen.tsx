import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  AddField,
  AppText,
  Card,
  Chip,
  EmptyState,
  Header,
  Page,
  Screen,
  Stack,
} from '../../components';
import { useApp } from '../../hooks';
import { LIMITS } from '../../utils';

const PURPOSE =
  'Names and terms that you add here are handed to the recognizer as hints, on an iPhone and on Android 13 or later.';

export function VocabularyScreen(): ReactElement {
  const { preferences } = useApp();
  const terms = useStore(preferences, ({ vocabulary }) => vocabulary);
  const [typed, setTyped] = useState('');

  return (
    <Screen>
      <Header kind="page" title="Vocabulary" />
      <Page>
        <AddField
          label="Name or term"
          value={typed}
          onChangeText={setTyped}
          onAdd={preferences.addTerm}
        />
        {terms.length === 0 ? (
          <EmptyState icon="vocabulary" title="Teach it your words" message={PURPOSE} />
        ) : (
          <>
            <Card heading="Your words" aside={`${terms.length} of ${LIMITS.vocabularyTerms}`}>
              <Stack isRow wraps gap="xs">
                {terms.map((term) => (
                  <Chip
                    key={term}
                    icon="close"
                    label={term}
                    aria-label={`Remove ${term}`}
                    onPress={() => preferences.removeTerm(term)}
                  />
                ))}
              </Stack>
            </Card>
            <AppText kind="caption" color="inkSoft">
              {PURPOSE}
            </AppText>
          </>
        )}
      </Page>
    </Screen>
  );
}
