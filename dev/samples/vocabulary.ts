const COMMON = (
  'the of and to a in is that it was for on with as I he she be at by this had not are but from or have an they which one you were all ' +
  'we her there would their will when who him been has more if no out do so can what up said about other into than its time only could ' +
  'new them some these then two first may any like now my such make over our even most me state after also made many did must before ' +
  'back see through way where get much go well your know should down work year because come people just say each those take day good ' +
  'how long own too little use very great still here life both between old under last never place same another think house while high ' +
  'right might came off find since used give against three himself look few general hand school part small home during number again meeting'
).split(' ');

// Repeats make a letter as common as it is in English.
const ONSETS =
  't t t s s s r r n n l l c c d d m m p p b f g h w v k j qu st tr pr ch sh th br cl gr sp fl z'.split(
    ' ',
  );
const VOWELS = 'e e e e a a a i i i o o u ea ou io ai ee y'.split(' ');
const CODAS = [...Array<string>(10).fill(''), ...'n n r r s t l m nt st nd ck'.split(' ')];
const ENDINGS = [...Array<string>(6).fill(''), ...'s s ed ing er ly tion al ment'.split(' ')];
const ACCENTS: Record<string, string> = { a: 'ä', e: 'é', o: 'ø', u: 'ü' };
const SIZE = 50_000;

export const JAPANESE =
  '明日 東京 会議 資料 カメラ 学校 電車 友達 天気 予定 は に を が の で 行く 見る 書く 話した 新しい 。 、'.split(
    ' ',
  );

export interface Vocabulary {
  /** Commonest first. */
  words: string[];
  /** A word, as often as Zipf's law says. */
  draw(): string;
}

export function pickFrom<Item>(items: readonly Item[], random: () => number): Item {
  return items[Math.floor(random() * items.length)]!;
}

/** English's commonest words, then invented ones that are spelled like English. */
export function createVocabulary(random: () => number): Vocabulary {
  const syllable = (): string =>
    [ONSETS, VOWELS, CODAS].map((letters) => pickFrom(letters, random)).join('');
  const unique = new Set(COMMON);
  while (unique.size < SIZE) {
    const word =
      Array.from(
        { length: 1 + Math.floor(random() * (unique.size < 2000 ? 1.6 : 2.6)) },
        syllable,
      ).join('') + pickFrom(ENDINGS, random);
    unique.add(random() < 0.03 ? word.replace(/[aeou]/, (vowel) => ACCENTS[vowel]!) : word);
  }
  const words = [...unique];
  return { words, draw: () => words[Math.floor(SIZE ** random()) - 1]! };
}
