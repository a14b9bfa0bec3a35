import escapeStringRegexp from 'escape-string-regexp';
import { countUnspacedLetters, speechUnits } from '../text';

export type MarkName =
  'period' | 'comma' | 'question' | 'exclamation' | 'semicolon' | 'line' | 'paragraph';
export type VoiceCommand = 'scratch' | 'stop';

/** What can be said in a language. The first phrase of each list is the one that hints show. */
export interface SpokenTable {
  marks: Record<MarkName, string[]>;
  /** Where a mark, with the space before it, differs from English. */
  symbols?: Partial<Record<MarkName, string>>;
  commands: Record<VoiceCommand, string[]>;
  /** Said before a mark's name to keep it a word. */
  literal: string;
  /** Straight after one of these, a mark's name is an ordinary word. */
  articles: string[];
  /** Marks that are obeyed even after an article. */
  despiteArticles?: MarkName[];
  /** Straight before one of these, a mark's name is an ordinary word. */
  followers?: string[];
  /** In a script without spaces, the phrases so common within words that they must stand apart. */
  onlyApart?: string[];
}

export interface SpokenLanguage {
  table: SpokenTable;
  symbols: Record<MarkName, string>;
  /** Group 1 is the word for "literal", if said, and group 2 a mark's name. */
  markPattern: RegExp;
  markNamed(phrase: string): MarkName | undefined;
  /** Matches an article at the end of a text. */
  articlePattern: RegExp;
  /** The voice command that the text starts with, and what follows it. */
  leadingCommand(text: string): { command: VoiceCommand; rest: string } | undefined;
}

const ENGLISH_SYMBOLS: Record<MarkName, string> = {
  period: '.',
  comma: ',',
  question: '?',
  exclamation: '!',
  semicolon: ';',
  line: '\n',
  paragraph: '\n\n',
};

/** The marks that a recognizer writes by itself, as a character class. */
export const WRITTEN_MARK = '[.,?!;。、？！；]';

// "comma-separated" and "period.com" are single words.
const WORD_START = "(?<![\\p{L}\\p{N}][-'’./@_]?)";
const WORD_END = "(?![-'’./@_]?[\\p{L}\\p{N}])";

const keyOf = (phrase: string): string => speechUnits(phrase).join(' ');

function namesByPhrase<Name extends string>(lists: Record<Name, string[]>): Map<string, Name> {
  const entries = Object.entries(lists) as [Name, string[]][];
  return new Map(
    entries.flatMap(([name, phrases]) => phrases.map((phrase) => [keyOf(phrase), name] as const)),
  );
}

export function compileSpokenTable(table: SpokenTable): SpokenLanguage {
  const standsApart = (phrase: string): boolean =>
    !countUnspacedLetters(phrase) || !!table.onlyApart?.includes(phrase);

  /** Longest first, so that "punto y coma" is not read as "punto". */
  function anyOf(phrases: readonly string[]): string {
    const alternatives = (isApart: boolean): string =>
      phrases
        .filter((phrase) => standsApart(phrase) === isApart)
        .sort((a, b) => b.length - a.length)
        .map((phrase) =>
          phrase.split(/[ -]/).map(escapeStringRegexp).join('[ -]+').replaceAll("'", "['’]"),
        )
        .join('|') || '(?!)';
    return `(?:${WORD_START}(?:${alternatives(true)})${WORD_END}|${alternatives(false)})`;
  }

  const marks = namesByPhrase(table.marks);
  const commands = namesByPhrase(table.commands);
  const commandPattern = new RegExp(
    `^(${anyOf(Object.values(table.commands).flat())})(?:\\s|${WRITTEN_MARK})*`,
    'iu',
  );
  const anyMark = anyOf(Object.values(table.marks).flat());

  return {
    table,
    symbols: { ...ENGLISH_SYMBOLS, ...table.symbols },
    markPattern: new RegExp(
      `(${anyOf([table.literal])} *)?(${anyMark})(?! *${anyOf(table.followers ?? [])})`,
      'giu',
    ),
    markNamed: (phrase) => marks.get(keyOf(phrase)),
    articlePattern: new RegExp(`${anyOf(table.articles)}$`, 'iu'),
    leadingCommand(text) {
      const [said = '', phrase = ''] = commandPattern.exec(text) ?? [];
      const command = commands.get(keyOf(phrase));
      return command && { command, rest: text.slice(said.length) };
    },
  };
}
