/** As `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

export interface NoteFlags {
  isPinned: boolean;
  isFavorite: boolean;
  isLocked: boolean;
}

/** A note without its body: what even a locked note may show. */
export interface NoteFacts extends NoteFlags {
  id: string;
  title: string;
  folderId: string | null;
  templateId: string | null;
  wordCount: number;
  dictationMs: number;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export interface Note extends NoteFacts {
  body: string;
}

export type NoteText = Pick<Note, 'title' | 'body'>;

interface GuardedNote extends NoteFacts {
  /** True when the lock has withheld its text, tags and memo. */
  isConcealed?: boolean;
}

/** What the list needs to draw a row. */
export interface NoteSummary extends GuardedNote {
  /** The row's number in this database. It breaks ties in the list's order. */
  seq: number;
  /** The start of the plain body. */
  opening: string;
  tags: string[];
  memoMs: number | null;

  /** In search results, the first match in the body among its neighbours. */
  excerpt?: string;
}

export interface NoteDetail extends GuardedNote {
  tags: string[];
  memo: AudioMemo | null;
}

export type Shelf =
  { kind: 'all' | 'favorites' | 'deleted' } | { kind: 'folder'; folderId: string };

export interface Folder {
  id: string;
  name: string;
  color: string;
  sortOrder: number;
  createdAt: Instant;
}

export interface Tag {
  id: string;
  name: string;
}

export interface NoteTag {
  noteId: string;
  tagId: string;
}

export interface Template {
  id: string;
  name: string;
  titlePattern: string;
  body: string;
  builtIn: boolean;
}

export interface AudioMemo {
  id: string;
  noteId: string;
  /** Relative to the document folder, which iOS moves when the app is updated. */
  filePath: string;
  durationMs: number;
  sizeBytes: number;
  createdAt: Instant;
}
