import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';
import { cleanText, tagNameOf, tidyName } from '../text';
import { LIMITS } from '../utils';

export const FORMAT_VERSION = 1;
export const LARGEST_BACKUP_BYTES = 100_000_000;

const tidied = (tidy: (text: string) => string, shortest: number, longest: number) =>
  z
    .pipe(z.string(), z.transform(tidy))
    .check(z.refine(({ length }) => length >= shortest && length <= longest));

const text = (longest: number) => tidied(cleanText, 0, longest);
const id = tidied(cleanText, 1, 200);
const count = z.int().check(z.nonnegative());

// Any ISO time with a zone. It is stored in one spelling, so that text order is time order.
const instant = z
  .pipe(
    z.string().check(z.regex(/[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/)),
    z.transform((written) => parseISO(written).toJSON() ?? 'invalid'),
  )
  .check(z.regex(/^\d{4}-/));

const listWithIds = <Item extends z.ZodMiniType<{ id: string }>>(item: Item) =>
  z.array(item).check(
    z.refine((items) => new Set(items.map((each) => each.id)).size === items.length, {
      params: { fault: 'uses an id twice' },
    }),
  );

const note = z.object({
  id,
  title: text(LIMITS.title),
  body: text(LIMITS.body),
  folderId: z.nullable(id),
  isPinned: z.boolean(),
  isFavorite: z.boolean(),
  isLocked: z.boolean(),
  templateId: z.nullable(id),
  wordCount: count,
  dictationMs: count,
  createdAt: instant,
  updatedAt: instant,
  deletedAt: z.nullable(instant),
});

const folder = z.object({
  id,
  name: tidied(tidyName, 1, LIMITS.folderName),
  color: z.string().check(z.regex(/^#([\da-f]{3}){1,2}$/i)),
  sortOrder: z.int(),
  createdAt: instant,
});

const template = z.object({
  id,
  name: text(LIMITS.title),
  titlePattern: text(LIMITS.title),
  body: text(LIMITS.body),
  builtIn: z.boolean(),
});

const session = z.object({
  id,
  noteId: id,
  startedAt: instant,
  endedAt: z.nullable(instant),
  activeMs: count,
  wordsAdded: count,
  mode: z.enum(['new', 'append']),
  onDevice: z.boolean(),
  locale: id,
  state: z.enum(['listening', 'paused', 'stopped', 'cancelled', 'error']),
});

const settings = z.object({
  locale: id,
  preferOnDevice: z.boolean(),
  spokenPunctuation: z.boolean(),
  lockTimeoutSec: count,
  lastBackupAt: z.nullable(instant),
  appearance: z.optional(z.enum(['system', 'light', 'dark'])),
  vocabulary: z.optional(
    z.array(tidied(tidyName, 1, LIMITS.vocabularyTerm)).check(z.maxLength(LIMITS.vocabularyTerms)),
  ),
});

const activity = z.object({
  day: z.iso.date(),
  hour: count.check(z.lt(24)),
  words: count,
  letters: z._default(count, 0),
  notes: count,
  dictationMs: count,
});

/** The backup file. Unknown fields are dropped. */
export const backupSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: instant,
  notes: listWithIds(note),
  folders: listWithIds(folder),
  tags: listWithIds(z.object({ id, name: tidied(tagNameOf, 1, LIMITS.tagName) })),
  noteTags: z.array(z.object({ noteId: id, tagId: id })),
  templates: listWithIds(template),
  sessions: listWithIds(session),
  achievements: z.array(
    z.object({ code: id, earnedAt: z.nullable(instant), progress: count, target: count }),
  ),
  settings,
  activity: z.optional(z.array(activity)),
  /** Counted from 1, in a backup that needed several files. */
  part: z.optional(count),
});

export type Backup = z.infer<typeof backupSchema>;

export const NOTE_FIELDS = Object.keys(note.shape);
export const SETTINGS_FIELDS = Object.keys(settings.shape);
