import type { SpokenTable } from './spokenLanguage';

const TABLES: Record<string, SpokenTable> = {
  en: {
    marks: {
      period: ['period', 'full stop'],
      comma: ['comma'],
      question: ['question mark'],
      exclamation: ['exclamation mark', 'exclamation point'],
      semicolon: ['semicolon'],
      line: ['new line', 'newline'],
      paragraph: ['new paragraph'],
    },
    commands: { scratch: ['scratch that'], stop: ['stop dictation'] },
    literal: 'literal',
    articles: ['a', 'an', 'the'],
    despiteArticles: ['comma'],
  },
  de: {
    marks: {
      period: ['Punkt'],
      comma: ['Komma'],
      question: ['Fragezeichen'],
      exclamation: ['Ausrufezeichen', 'Ausrufungszeichen'],
      semicolon: ['Semikolon', 'Strichpunkt'],
      line: ['neue Zeile'],
      paragraph: ['neuer Absatz'],
    },
    commands: { scratch: ['streich das', 'streiche das'], stop: ['Diktat beenden'] },
    literal: 'wörtlich',
    // "das" is omitted: before a mark's name it is usually a pronoun ("was ist das Fragezeichen").
    articles: [
      'der',
      'die',
      'den',
      'dem',
      'ein',
      'eine',
      'einen',
      'einem',
      'zum',
      'am',
      'im',
      'dieser',
      'diesen',
      'diesem',
    ],
    despiteArticles: ['comma'],
  },
  fr: {
    marks: {
      period: ['point', 'point final'],
      comma: ['virgule'],
      question: ["point d'interrogation"],
      exclamation: ["point d'exclamation"],
      semicolon: ['point-virgule'],
      line: ['à la ligne', 'nouvelle ligne'],
      paragraph: ['nouveau paragraphe'],
    },
    symbols: { question: '\u00a0?', exclamation: '\u00a0!', semicolon: '\u00a0;' },
    commands: { scratch: ['efface ça'], stop: ['arrête la dictée', 'arrêter la dictée'] },
    literal: 'littéral',
    articles: ['le', 'la', 'un', 'une', 'du', 'au', 'ce', 'cette', 'quel'],
    followers: ['de vue'],
  },
  es: {
    marks: {
      period: ['punto', 'punto y seguido', 'punto final'],
      comma: ['coma'],
      question: ['signo de interrogación'],
      exclamation: ['signo de exclamación'],
      semicolon: ['punto y coma'],
      line: ['nueva línea'],
      paragraph: ['nuevo párrafo'],
    },
    commands: { scratch: ['borra eso'], stop: ['detener dictado'] },
    literal: 'literal',
    articles: ['el', 'la', 'un', 'una', 'al', 'del', 'este', 'ese'],
    followers: ['de vista'],
  },
  it: {
    marks: {
      period: ['punto'],
      comma: ['virgola'],
      question: ['punto interrogativo', 'punto di domanda'],
      exclamation: ['punto esclamativo'],
      semicolon: ['punto e virgola'],
      line: ['nuova riga', 'a capo'],
      paragraph: ['nuovo paragrafo'],
    },
    commands: { scratch: ['cancella questo'], stop: ['ferma dettatura'] },
    literal: 'letterale',
    articles: ['il', 'la', 'un', 'una', 'al', 'del', 'dal', 'nel', 'sul', 'questo', 'quel'],
    followers: ['di vista'],
  },
  pt: {
    marks: {
      period: ['ponto final', 'ponto'],
      comma: ['vírgula'],
      question: ['ponto de interrogação'],
      exclamation: ['ponto de exclamação'],
      semicolon: ['ponto e vírgula'],
      line: ['nova linha'],
      paragraph: ['novo parágrafo'],
    },
    commands: { scratch: ['apaga isso', 'apagar isso'], stop: ['parar ditado'] },
    literal: 'literal',
    articles: ['o', 'a', 'um', 'uma', 'ao', 'do', 'da', 'no', 'na', 'este', 'esse'],
    followers: ['de vista'],
  },
  ja: {
    marks: {
      period: ['句点', 'まる'],
      comma: ['読点', 'てん'],
      question: ['疑問符', 'クエスチョンマーク', 'はてな'],
      exclamation: ['感嘆符', 'びっくりマーク'],
      semicolon: ['セミコロン'],
      line: ['改行'],
      paragraph: ['新しい段落'],
    },
    symbols: { period: '。', comma: '、', question: '？', exclamation: '！', semicolon: '；' },
    commands: { scratch: ['今のを削除'], stop: ['音声入力を終了'] },
    literal: 'リテラル',
    // Japanese has no articles, so its demonstratives serve. 句 guards the word 句読点.
    articles: ['この', 'その', 'あの', '句'],
    followers: ['を', 'が', 'の', 'する', 'して', 'コード'],
    onlyApart: ['まる', 'てん', 'はてな'],
  },
};

/** A language with no table of its own answers to the English words. */
export function spokenTableFor(locale: string): SpokenTable {
  return TABLES[locale.slice(0, 2)] ?? TABLES.en!;
}
