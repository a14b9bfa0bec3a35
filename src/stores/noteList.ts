import { createStore } from 'zustand';
import type { Services } from '../services';
import { foldedTerms } from '../text';
import type { NoteSummary, Observable, Shelf, Unsubscribe } from '../types';
import { explainFailure } from '../utils';

/** Enough to fill a screen. Later pages are longer, so that a fast scroll waits less often. */
export const FIRST_PAGE_ROWS = 20;
const LATER_PAGE_ROWS = 100;

export interface NoteListState {
  shelf: Shelf;
  query: string;
  /** The rows with the request that they answer, which may be older than `shelf` and `query`. */
  shown: { shelf: Shelf; terms: string[]; rows: NoteSummary[]; hasMore: boolean } | null;
  failure: string | null;
}

export interface NoteList extends Observable<NoteListState> {
  request(change: Partial<Pick<NoteListState, 'shelf' | 'query'>>): void;
  /** Clears the query and any filter that would hide a new note. A folder filter is kept. */
  resetFiltersForNewNote(): void;
  loadMore(): void;
  /** Keeps the rows current while the list is on screen. */
  watch(): Unsubscribe;
}

export function createNoteList({
  reader,
  lock,
  revision,
}: Pick<Services, 'reader' | 'lock' | 'revision'>): NoteList {
  const store = createStore<NoteListState>(() => ({
    shelf: { kind: 'all' },
    query: '',
    shown: null,
    failure: null,
  }));
  let pending: object | null = null;

  async function load(kept: NoteSummary[], limit: number): Promise<void> {
    const { shelf, query, shown } = store.getState();
    const typed = foldedTerms(query);
    const terms = shown?.terms.join(' ') === typed.join(' ') ? shown.terms : typed;
    const ticket = (pending = {});
    const outcome = await reader.page({ shelf, terms, limit, after: kept.at(-1) }).then(
      (page) => ({
        shown: { shelf, terms, rows: [...kept, ...page], hasMore: page.length === limit },
        failure: null,
      }),
      (error: unknown) => ({ failure: explainFailure(error) }),
    );
    if (pending !== ticket) return;
    pending = null;
    store.setState(outcome);
  }

  /** As many rows as before, so that the list keeps its place. */
  const refresh = (): void =>
    void load([], Math.max(FIRST_PAGE_ROWS, store.getState().shown?.rows.length ?? 0));

  // At once and even off screen: the rows stay mounted beneath other screens.
  lock.subscribe(({ closings }, previous) => {
    const { shown } = store.getState();
    if (!shown || closings === previous.closings) return;
    pending = null;
    const rows = shown.rows
      .map(reader.guard)
      .filter((row) => !(row.isConcealed && shown.terms.length));
    store.setState({ shown: { ...shown, rows } });
  });

  const applyFilters: NoteList['request'] = (change) => {
    store.setState(change);
    void load([], FIRST_PAGE_ROWS);
  };

  return {
    ...store,
    request: applyFilters,
    resetFiltersForNewNote() {
      const { shelf, query } = store.getState();
      if (shelf.kind === 'favorites' || shelf.kind === 'deleted')
        applyFilters({ shelf: { kind: 'all' }, query: '' });
      else if (query) applyFilters({ query: '' });
    },
    loadMore() {
      const { shown } = store.getState();
      if (shown?.hasMore && !pending) void load(shown.rows, LATER_PAGE_ROWS);
    },
    watch() {
      refresh();
      const subscriptions = [revision.subscribe(refresh), lock.subscribe(refresh)];
      return () => subscriptions.forEach((end) => end());
    },
  };
}
