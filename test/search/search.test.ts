import * as fc from 'fast-check';
import { fold, foldedTerms, markTerms } from '../../src/text';
import { discardPhones, launch } from '../support/app';

test.each([
  ['cafe', 'Meet at the Café', 'Café'],
  ['café', 'Meet at the Cafe\u0301 later', 'Cafe\u0301'],
  ['übung', 'Eine Übung', 'Übung'],
  ['ubung', 'Große Übung', 'Übung'],
  ['strasse', 'Die Straße dort', 'Straße'],
  ['бабушка', 'Моя Бабушка', 'Бабушка'],
  ['東京', '明日は東京に行く', '東京'],
  ['カメラ', 'ｶﾞｽとｶﾒﾗ', 'ｶﾒﾗ'],
  ["don't", 'I don’t know', 'don’t'],
  ['16-3', 'Won 16-3 today', '16-3'],
  ['100%', 'It is 100% done', '100%'],
  ['soren lodz', 'Søren', null],
  ['lodz', '👍 Łódź', 'Łódź'],
  ['soren', 'Søren', 'Søren'],
  ['kirmizi', 'kırmızı', 'kırmızı'],
  ['needle', `${'hay 👍 '.repeat(9000)}a **Needle** here`, 'Needle'],
  ['16-3', '16 3 and 163', null],
  ['100%', '1000 things', null],
  ['a_c', 'abc', null],
  ['" OR 1', 'anything', null],
  ['かっこう', 'がっこう', null],
])('%j (%#)', async (query, body, highlighted) => {
  const app = await launch();
  await app.write(body);
  const marked = (await app.list(query)).map(({ excerpt }) =>
    markTerms(excerpt, foldedTerms(query)),
  );
  expect(marked.map(({ text, marks }) => text.slice(marks[0].start, marks[0].end))).toEqual(
    highlighted ? [highlighted] : [],
  );
});

test('each term may be in the title, the body or a tag', async () => {
  const app = await launch();
  await app.write('red apple');
  await app.write('green pear', { title: 'Market', tags: ['fruit'] });
  expect(await app.bodies(' FRUIT  ear mark')).toEqual(['green pear']);
  expect(await app.bodies('pear apple')).toEqual([]);
});

test('a term with a leading # matches the tag, but not the plain word', async () => {
  const app = await launch();
  await app.write('exam on Monday');
  await app.write('revise verbs', { tags: ['exam'] });
  expect(await app.bodies('#Exam')).toEqual(['revise verbs']);
});

const text = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'abAB éßs%_"\'\\東がか\n', '👍'), maxLength, size: 'max' });
const edit = fc.record({
  note: fc.nat(7),
  body: text(30),
  tag: fc.constantFrom('ab', 'é東', 'ss'),
  action: fc.constantFrom('edit', 'tag', 'pin', 'trash', 'purge', 'add'),
});

test('typed a letter at a time with edits in between, it equals a plain filter', () =>
  fc.assert(
    fc
      .asyncProperty(
        fc.array(fc.record({ title: text(4), body: text(40) }), { minLength: 8, maxLength: 8 }),
        fc.array(
          fc.record({ key: fc.option(text(1), { freq: 4 }), edit: fc.option(edit, { freq: 2 }) }),
          { minLength: 4, maxLength: 10 },
        ),
        async (notes, strokes) => {
          const app = await launch();
          for (const { title, body } of notes) await app.write(`${body}.`, { title });
          const typed = [];
          for (const { key, edit: change } of strokes) {
            if (key === null) typed.pop();
            else typed.push(key);
            const id = (await app.list())[change?.note]?.id;
            const actions = {
              edit: () => app.edit(id, { body: change.body }),
              tag: () =>
                app.notes.addTag(id, change.tag).catch(() => app.notes.removeTag(id, change.tag)),
              pin: () => app.notes.arrange(id, { isPinned: true }),
              trash: () => app.notes.trash(id),
              purge: () => app.notes.deleteForever(id),
              add: () => app.write(change.body),
            };
            if (id) await actions[change.action]();

            const query = typed.join('');
            const expected = [];
            for (const note of await app.list()) {
              const whole = fold([note.title, await app.body(note.id), ...note.tags].join('\n'));
              if (
                fold(query)
                  .split(/\s+/)
                  .every((term) => whole.includes(term))
              )
                expected.push(note.id);
            }
            expect((await app.list(query)).map((note) => note.id)).toEqual(expected);
          }
        },
      )
      .afterEach(discardPhones),
    { numRuns: 40 },
  ));
