import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { OptionRow, RowGroup } from '../../components';
import { useApp } from '../../hooks';
import { languageName } from '../../settings';

/** The languages for which the user has let audio leave the phone, each with a way to take that back. */
export function NetworkConsents(): ReactElement | null {
  const { preferences } = useApp();
  const consents = useStore(preferences, ({ networkConsents }) => networkConsents);
  if (consents.length === 0) return null;
  return (
    <RowGroup heading="Allowed to use a connection">
      {consents.map((tag) => (
        <OptionRow
          key={tag}
          icon="cloud"
          label={languageName(tag)}
          value="Withdraw"
          trailing={null}
          onPress={() =>
            preferences.change({ networkConsents: consents.filter((other) => other !== tag) })
          }
        />
      ))}
    </RowGroup>
  );
}
