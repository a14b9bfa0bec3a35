import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks';
import { LANGUAGES } from '../../settings';
import { fold } from '../../text';
import { EmptyState } from '../EmptyState';
import { Margins } from '../Margins';
import { OptionRow } from '../OptionRow';
import { Sheet, type Closable } from '../Sheet';
import { TextField } from '../TextField';

export function LanguageSheet({
  onChanged,
  onClose,
}: Closable & { onChanged?(): unknown }): ReactElement {
  const { preferences } = useApp();
  const current = useStore(preferences, ({ locale }) => locale);
  const [query, setQuery] = useState('');
  const matching = LANGUAGES.filter(({ name, inEnglish }) =>
    fold(`${name} ${inEnglish}`).includes(fold(query.trim())),
  ).sort((a, b) => Number(b.tag === current) - Number(a.tag === current));

  return (
    <Sheet title="Language" onClose={onClose}>
      <Margins>
        <TextField
          label="Search languages"
          icon="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      </Margins>
      {matching.map(({ tag, name, inEnglish }) => (
        <OptionRow
          key={tag}
          label={name}
          detail={name.startsWith(inEnglish) ? undefined : inEnglish}
          isSelected={tag === current}
          trailing={null}
          onPress={() => preferences.change({ locale: tag }).then(onClose).then(onChanged)}
        />
      ))}
      {matching.length === 0 && (
        <EmptyState
          icon="noMatch"
          title="No language matches"
          message="Try its English name, or its own."
        />
      )}
    </Sheet>
  );
}
