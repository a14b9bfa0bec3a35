import * as fc from 'fast-check';
import fs from 'node:fs';
import { writeBackup } from '../../src/backup';
import { cleanText } from '../../src/text';
import { discardPhones, launch } from '../support/app';
import { backup, folder, note, T1, T2 } from '../support/backups';

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.string({ unit: fc.constantFrom(...'\ufeff\0\r\n"\\\u2028 a', '\ud800') }),
);
const check = (property) => fc.assert(property.afterEach(discardPhones), { numRuns: 25 });

test('export then replace gives back the same data, for any text', () =>
  check(
    fc.asyncProperty(
      fc.array(fc.tuple(anyText, anyText, anyText), { minLength: 1, maxLength: 4 }),
      async (texts) => {
        const app = await launch();
        for (const [title, body, name] of texts) {
          const folderId = await app.folders.save({ name, color: '#123456' }).catch(() => null);
          const id = await app.write(`${body}.`, { title, folderId });
          await Promise.allSettled([
            app.notes.addTag(id, name),
            app.preferences.addTerm(name),
            app.templates.save({ name, titlePattern: title, body }),
          ]);
        }
        const file = await app.exportBackup();
        const other = await launch();
        await other.importBackup(file, 'replace');
        expect(await other.exportBackup()).toEqual(file);
        expect((await other.bodies()).reverse()).toEqual(
          texts.map(([, body]) => cleanText(`${body}.`)),
        );
      },
    ),
  ));

const library = fc
  .uniqueArray(
    fc.record({
      id: fc.constantFrom(...'abcd'),
      body: fc.constantFrom('one', 'two', 'three'),
      title: fc.constantFrom('', 'Title'),
      updatedAt: fc.constantFrom(T1, T2),
      deletedAt: fc.constantFrom(null, T2),
      isLocked: fc.boolean(),
      folderId: fc.constantFrom(null, 'f', 'g'),
    }),
    { selector: ({ id }) => id, minLength: 1, maxLength: 4 },
  )
  .map((notes) =>
    backup({
      notes: notes.map((fields) => note(fields.id, fields)),
      folders: [folder('f', notes[0].body), folder('g', notes.at(-1).body)],
      tags: notes.map(({ id, body }) => ({ id, name: body })),
      noteTags: notes.map(({ id }) => ({ noteId: id, tagId: id })),
    }),
  );

test('a merge loses no text that was on the phone, and a second one changes nothing', () =>
  check(
    fc.asyncProperty(library, library, async (onPhone, inFile) => {
      const app = await launch();
      await app.importBackup(onPhone, 'replace');
      await app.importBackup(inFile, 'merge');
      const texts = await app.rows('SELECT title, body FROM notes JOIN noteBodies USING (seq)');
      expect(texts).toEqual(
        expect.arrayContaining(onPhone.notes.map(({ title, body }) => ({ title, body }))),
      );
      const once = await app.dump();
      expect(await app.importBackup(inFile, 'merge')).toMatchObject({
        unchanged: inFile.notes.length,
      });
      expect(await app.dump()).toEqual(once);
    }),
  ));

test('a library too large for one file becomes several, which Merge joins', async () => {
  const app = await launch();
  for (let count = 0; count < 12; count += 1)
    await app.write(`${count} ${'東'.repeat(500)}`, { tags: ['long'] });
  const [createFile, largestBytes] = [app.host.transfers.create, 9000];
  const files = await writeBackup(app.host.sql, {
    exportedAt: T2,
    settings: backup().settings,
    achievements: [],
    onProgress() {},
    createFile,
    largestBytes,
  });
  expect(files.slice(0, 2).map(({ name }) => name)).toEqual([
    'Sayleaf backup 2027-03-02.json',
    'Sayleaf backup 2027-03-02 part 2.json',
  ]);
  const other = await launch();
  for (const { uri } of files) {
    expect(fs.statSync(uri).size).toBeLessThanOrEqual(largestBytes);
    await other.importBackup(fs.readFileSync(uri), 'merge');
  }
  expect(await other.bodies('long')).toEqual(await app.bodies());
});
