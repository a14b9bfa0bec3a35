export const T1 = '2027-03-01T10:00:00.000Z';
export const T2 = '2027-03-02T10:00:00.000Z';

export const note = (id, fields = {}) => ({
  id,
  title: '',
  body: `Body of ${id}`,
  folderId: null,
  isPinned: false,
  isFavorite: false,
  isLocked: false,
  templateId: null,
  wordCount: 3,
  dictationMs: 0,
  createdAt: T1,
  updatedAt: T1,
  deletedAt: null,
  ...fields,
});

export const folder = (id, name = id) => ({
  id,
  name,
  color: '#4f7cac',
  sortOrder: 0,
  createdAt: T1,
});

export const session = (id, fields = {}) => ({
  id,
  noteId: 'a',
  startedAt: T2,
  endedAt: T2,
  activeMs: 1000,
  wordsAdded: 2,
  mode: 'append',
  onDevice: true,
  locale: 'en-US',
  state: 'stopped',
  ...fields,
});

export const hour = (day, fields = {}) => ({
  day,
  hour: 14,
  words: 0,
  letters: 0,
  notes: 0,
  dictationMs: 0,
  ...fields,
});

/** A file with only the required fields. */
export const backup = (fields = {}) => ({
  formatVersion: 1,
  exportedAt: T2,
  notes: [],
  folders: [],
  tags: [],
  noteTags: [],
  templates: [],
  sessions: [],
  achievements: [],
  settings: {
    locale: 'en-US',
    preferOnDevice: true,
    spokenPunctuation: true,
    lockTimeoutSec: 60,
    lastBackupAt: null,
  },
  ...fields,
});

export const fullBackup = () =>
  backup({
    notes: [
      note('a', { title: 'Café', body: 'Zeile eins\n東京 👍', folderId: 'f', templateId: 'own' }),
      note('b', { isPinned: true }),
    ],
    folders: [folder('f', 'Work')],
    tags: [{ id: 't', name: 'draft' }],
    noteTags: [{ noteId: 'a', tagId: 't' }],
    templates: [
      { id: 'own', name: 'Lecture', titlePattern: 'Lecture — {date}', body: '', builtIn: false },
    ],
    sessions: [session('s')],
    achievements: [{ code: 'streak-7', earnedAt: T1, progress: 7, target: 7 }],
  });
