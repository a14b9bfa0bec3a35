import {
  continueList,
  findMatches,
  headingOf,
  replaceMatches,
  toggleBox,
  toggleEmphasis,
  toggleList,
} from '../../src/notes';
import { countWords, fileNameFor, plainText } from '../../src/text';

/** Angle quotes stand around the selection. */
function field(marked) {
  return {
    text: marked.replace(/[‹›]/g, ''),
    selection: { start: marked.indexOf('‹'), end: marked.indexOf('›') - 1 },
  };
}

const shown = ({ text, selection: { start, end } }) =>
  `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;

test.each([
  ['', 0],
  ['Hello, world.', 2],
  ['- one — two ... 3', 3],
  ['**bold**\n\tcafé\u00a0бабушка', 3],
  ['明日は東京に行く', 1],
  ['👍 !', 0],
])('%j has %i words', (text, count) => expect(countWords(text)).toBe(count));

test.each([
  ['**bold** and _italic_', 'bold and italic'],
  ['**_both_**, (_here_)', 'both, (here)'],
  ['- [ ] **milk**\n1. eggs', '- [ ] milk\n1. eggs'],
  ['明日は**東京**に行く', '明日は東京に行く'],
  ...[
    '2*3*4',
    '2**3**4',
    'snake_case_name',
    '__init__',
    '**across\nlines**',
    '** loose **',
    '<b>x</b> ![a](http://b)',
  ].map((same) => [same, same]),
])('the plain text of %j is %j', (body, plain) => expect(plainText(body)).toBe(plain));

test.each([
  ['a ‹big› cat', 'bold', 'a **‹big›** cat'],
  ['a **‹big›** cat', 'bold', 'a ‹big› cat'],
  ['a ‹**big**› cat', 'bold', 'a ‹big› cat'],
  ['a b‹›ig cat', 'italic', 'a _b‹›ig_ cat'],
  ['a ‹big ›cat', 'italic', 'a _‹big_ ›cat'],
  ['a ‹›', 'bold', 'a **‹›**'],
  ['a **‹›**', 'bold', 'a ‹›'],
  ['**‹big›**', 'italic', '**_‹big›_**'],
  ['‹- one\n\n- two›', 'bold', '‹- **one**\n\n- **two›**'],
])('%j with %s → %j', (before, kind, after) =>
  expect(shown(toggleEmphasis(field(before), kind))).toBe(after),
);

test.each([
  ['‹›', 'bullet', '- ‹›'],
  ['o‹ne\ntw›o', 'numbered', '1. o‹ne\n2. tw›o'],
  ['- o‹ne\n- tw›o', 'bullet', 'o‹ne\ntw›o'],
  ['- milk‹›', 'todo', '- [ ] milk‹›'],
])('%j as a %s list → %j', (before, kind, after) =>
  expect(shown(toggleList(field(before), kind))).toBe(after),
);

test.each([
  ['- milk‹›', '- milk\n- ‹›'],
  ['  9. nine‹›\nend', '  9. nine\n  10. ‹›\nend'],
  ['- [x] done‹›', '- [x] done\n- [ ] ‹›'],
  ['- milk\n- ‹›', '- milk\n‹›'],
  ['plain‹›', null],
  ['‹›- milk', null],
])('Return in %j → %j', (before, after) => {
  const result = continueList(field(before), before.replace('‹›', '\n'));
  expect(result && shown(result)).toBe(after);
});

test('a box is ticked and cleared in place', () => {
  expect(toggleBox('a\n- [ ] b', 2)).toBe('a\n- [x] b');
  expect(toggleBox('a\n- [x] b', 2)).toBe('a\n- [ ] b');
});

test.each([
  ['Cat cat CAT', 'cat', false, 'dog', 'dog dog dog'],
  ['Cat cat CAT', 'cat', true, 'dog', 'Cat dog CAT'],
  ['a.b axb', '.', false, '$&', 'a$&b axb'],
  ['f(x) 16-3', '(', false, '[', 'f[x) 16-3'],
  ['16-3', '-', false, '$1', '16$13'],
  ['İ cat', 'cat', false, 'cat cat', 'İ cat cat'],
])(
  'in %j, %j (match case: %s) replaced by %j',
  (text, wanted, matchCase, replacement, expected) => {
    expect(replaceMatches(text, findMatches(text, wanted, matchCase), replacement)).toBe(expected);
  },
);

test.each([
  ['Plans', 'First line\nSecond', 'Plans', 'First line'],
  ['', 'Milk\nEggs', 'Milk', 'Eggs'],
  [
    '',
    'The crossing took longer than anyone had promised.',
    'The crossing took longer than',
    'anyone had promised.',
  ],
  ['', '明日は東京に行く予定があるので、早く寝る', '明日は東京に行く予定があるの', 'で、早く寝る'],
  ['', '', 'Note — 12 Mar', ''],
])('title %j over %j is shown as %j, %j', (title, opening, heading, line) => {
  expect(headingOf({ title, opening, createdAt: new Date().toISOString() })).toEqual({
    heading,
    line,
  });
});

test.each([
  ['Q1/Q2: why? [draft]', 'Q1 Q2 why draft.txt'],
  ['../..', 'Note.txt'],
  ['東'.repeat(200), `${'東'.repeat(60)}.txt`],
])('a file for %j has a name that any phone accepts', (title, name) =>
  expect(fileNameFor(title, 'txt')).toBe(name),
);
