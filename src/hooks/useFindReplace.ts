import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { findMatches, replaceMatches, type Draft } from '../notes';
import type { TextRange } from '../types';

interface FindFields {
  wanted: string;
  replacement: string;
  matchCase: boolean;
}

export interface FindReplace extends FindFields {
  body: string;
  matches: TextRange[];
  /** The index of the current match. */
  current: number;
  /** Where the current match starts, or with none left, where the last one was. */
  focusAt: number;
  /** How many the last replacement changed, while it can be undone. */
  replacedCount: number | undefined;
  change(fields: Partial<FindFields>): void;
  step(by: 1 | -1): void;
  /** Refused if the note would grow past its limit. */
  replace(scope: 'one' | 'all'): void;
  undo(): void;
}

export function useFindReplace(draft: Draft): FindReplace {
  const body = useStore(draft, ({ text }) => text.body);
  const [fields, setFields] = useState<FindFields>({
    wanted: '',
    replacement: '',
    matchCase: false,
  });
  // An offset rather than an index, so that a replacement that holds the wanted text is passed over.
  const [from, setFrom] = useState(0);
  const [history, setHistory] = useState<{ body: string; from: number; count: number }[]>([]);
  const matches = useMemo(
    () => findMatches(body, fields.wanted, fields.matchCase),
    [body, fields.wanted, fields.matchCase],
  );
  const current = Math.max(
    0,
    matches.findIndex(({ start }) => start >= from),
  );

  return {
    ...fields,
    body,
    matches,
    current,
    focusAt: matches[current]?.start ?? Math.min(from, body.length),
    replacedCount: history.at(-1)?.count,
    change: (changed) => setFields((before) => ({ ...before, ...changed })),
    step: (by) => setFrom(matches.at((current + by) % matches.length)?.start ?? 0),
    replace(scope) {
      const chosen = scope === 'all' ? matches : matches.slice(current, current + 1);
      draft.edit({ body: replaceMatches(body, chosen, fields.replacement) });
      setHistory([...history, { body, from, count: chosen.length }]);
      setFrom((chosen[0]?.start ?? 0) + fields.replacement.length);
    },
    undo() {
      const last = history.at(-1);
      if (!last) return;
      draft.edit({ body: last.body });
      setFrom(last.from);
      setHistory(history.slice(0, -1));
    },
  };
}
