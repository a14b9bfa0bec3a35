import type { NoteFlags } from '../types';

export const FACT_COLUMNS = [
  'id',
  'title',
  'folderId',
  'templateId',
  'isPinned',
  'isFavorite',
  'isLocked',
  'wordCount',
  'dictationMs',
  'createdAt',
  'updatedAt',
  'deletedAt',
] as const;

/** The columns of `notes n` that every query for notes selects. */
export const FACTS = `n.seq, ${FACT_COLUMNS.map((column) => `n.${column}`).join(', ')},
  (SELECT json_group_array(name) FROM noteTags JOIN tags ON tags.id = tagId WHERE noteId = n.id) AS tags`;

export const SUMMARY = `${FACTS}, n.opening, (SELECT durationMs FROM memos WHERE noteId = n.id) AS memoMs`;

/** Spelled as in the partial indexes, or SQLite would not use them. */
export const IS_LISTED = 'deletedAt IS NULL AND isUntouched = 0';

type Decoded = NoteFlags & { tags: string[] };

export type Encoded<Shape> = Omit<Shape, keyof Decoded> &
  Record<keyof NoteFlags, number> & { tags: string };

export function decodeNote<Row extends Encoded<Decoded>>(
  row: Row,
): Omit<Row, keyof Decoded> & Decoded {
  return {
    ...row,
    isPinned: row.isPinned === 1,
    isFavorite: row.isFavorite === 1,
    isLocked: row.isLocked === 1,
    tags: (JSON.parse(row.tags) as string[]).sort(),
  };
}
