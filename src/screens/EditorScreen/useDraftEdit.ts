import { useApp } from '../../hooks';
import type { Draft } from '../../notes';
import type { NoteText } from '../../types';
import { explainFailure } from '../../utils';

/** Edits the draft, and says whether it could. A refusal is a notice, so that the keyboard stays up. */
export function useDraftEdit(draft: Draft): (change: Partial<NoteText>) => boolean {
  const { notices } = useApp();
  return (change) => {
    try {
      draft.edit(change);
      return true;
    } catch (error) {
      notices.tell(`${explainFailure(error)} That change was not made.`, 'warning');
      return false;
    }
  };
}
