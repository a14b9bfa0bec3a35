import type { Sql } from '../../types';

const NOTES = `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY, name TEXT NOT NULL UNIQUE, color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL, createdAt TEXT NOT NULL
  );
  CREATE TABLE templates (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, titlePattern TEXT NOT NULL, body TEXT NOT NULL,
    builtIn INTEGER NOT NULL
  );

  -- The list reads this table alone, so bodies stay out of it.
  CREATE TABLE notes (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    folderId TEXT REFERENCES folders ON DELETE SET NULL,
    templateId TEXT REFERENCES templates ON DELETE SET NULL,
    isPinned INTEGER NOT NULL, isFavorite INTEGER NOT NULL, isLocked INTEGER NOT NULL,
    isUntouched INTEGER NOT NULL,
    wordCount INTEGER NOT NULL, letterCount INTEGER NOT NULL, dictationMs INTEGER NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deletedAt TEXT,
    opening TEXT NOT NULL
  );
  CREATE INDEX listedNotes ON notes (isPinned, updatedAt)
    WHERE deletedAt IS NULL AND isUntouched = 0;
  CREATE INDEX listedByFolder ON notes (folderId, isPinned, updatedAt)
    WHERE deletedAt IS NULL AND isUntouched = 0;
  CREATE INDEX listedByFavorite ON notes (isFavorite, isPinned, updatedAt)
    WHERE deletedAt IS NULL AND isUntouched = 0;
  CREATE INDEX deletedNotes ON notes (deletedAt) WHERE deletedAt IS NOT NULL;
  CREATE INDEX lockedNotes ON notes (isLocked) WHERE isLocked = 1;
  CREATE INDEX untouchedNotes ON notes (isUntouched) WHERE isUntouched = 1;
  CREATE INDEX notesByAge ON notes (createdAt);
  CREATE TABLE noteBodies (
    seq INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE, body TEXT NOT NULL
  );

  CREATE TABLE tags (id TEXT PRIMARY KEY, name TEXT NOT NULL UNIQUE);
  CREATE TABLE noteTags (
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (noteId, tagId)
  ) WITHOUT ROWID;
  CREATE INDEX notesByTag ON noteTags (tagId);

  CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);
`;

const SEARCH = `
  CREATE TABLE searchEntries (
    seq INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    title TEXT NOT NULL, tags TEXT NOT NULL, passages TEXT NOT NULL, words TEXT NOT NULL
  );
  -- Every new signature gets a higher stamp, so a reader can fetch only what has changed.
  CREATE TABLE searchSignatures (
    stamp INTEGER PRIMARY KEY AUTOINCREMENT,
    seq INTEGER NOT NULL UNIQUE REFERENCES notes ON DELETE CASCADE,
    signature TEXT NOT NULL
  );
`;

const SPEECH = `
  -- A session is history, and outlives its note.
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY, noteId TEXT NOT NULL, startedAt TEXT NOT NULL, endedAt TEXT,
    activeMs INTEGER NOT NULL, wordsAdded INTEGER NOT NULL, mode TEXT NOT NULL,
    onDevice INTEGER NOT NULL, locale TEXT NOT NULL, state TEXT NOT NULL
  );
  CREATE INDEX keptSessions ON sessions (activeMs) WHERE state <> 'cancelled';

  CREATE TABLE journals (id TEXT PRIMARY KEY, header TEXT NOT NULL);
  CREATE TABLE journalEntries (
    journalId TEXT NOT NULL REFERENCES journals ON DELETE CASCADE,
    step INTEGER NOT NULL, entry TEXT NOT NULL,
    PRIMARY KEY (journalId, step)
  ) WITHOUT ROWID;

  CREATE TABLE memos (
    id TEXT PRIMARY KEY, noteId TEXT NOT NULL UNIQUE REFERENCES notes (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE, durationMs INTEGER NOT NULL, sizeBytes INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  -- A file that no row names is recovered at launch, so a purged one keeps a row until it is gone.
  CREATE TABLE purgedRecordings (filePath TEXT PRIMARY KEY);
  CREATE TRIGGER memoPurged AFTER DELETE ON memos
    BEGIN INSERT OR IGNORE INTO purgedRecordings VALUES (old.filePath); END;
  CREATE TRIGGER memoKept AFTER INSERT ON memos
    BEGIN DELETE FROM purgedRecordings WHERE filePath = new.filePath; END;
`;

const HISTORY = `
  CREATE TABLE activity (
    day TEXT NOT NULL, hour INTEGER NOT NULL,
    words INTEGER NOT NULL, letters INTEGER NOT NULL, notes INTEGER NOT NULL,
    dictationMs INTEGER NOT NULL,
    PRIMARY KEY (day, hour)
  ) WITHOUT ROWID;

  -- A running total of the ledger up to a day. Writing on or before that day voids it.
  CREATE TABLE activitySubtotal (
    id INTEGER PRIMARY KEY CHECK (id = 1), throughDay TEXT NOT NULL, json TEXT NOT NULL
  );
  CREATE TRIGGER activityAdded AFTER INSERT ON activity
    BEGIN DELETE FROM activitySubtotal WHERE throughDay >= new.day; END;
  CREATE TRIGGER activityChanged AFTER UPDATE ON activity
    BEGIN DELETE FROM activitySubtotal WHERE throughDay >= new.day; END;

  CREATE TABLE achievements (code TEXT PRIMARY KEY, earnedAt TEXT NOT NULL);
`;

export function createTables(sql: Sql): Promise<void> {
  return sql.exec(NOTES + SEARCH + SPEECH + HISTORY);
}
