import { daysLeft } from '../../src/notes';
import { filesHolding, launch, skipDays } from '../support/app';

const color = '#4f7cac';
const deleted = { kind: 'deleted' };

test('pinned notes come first, and only text changes the order', async () => {
  const app = await launch();
  const [a, b] = [await app.write('a'), await app.write('b'), await app.write('c')];
  skipDays(1);
  await app.notes.arrange(b, {
    isFavorite: true,
    folderId: await app.folders.save({ name: 'Work', color }),
  });
  await app.notes.addTag(b, 'tag');
  await app.notes.arrange(a, { isPinned: true });
  expect(await app.bodies()).toEqual(['a', 'c', 'b']);
  await app.edit(b, { title: 'Title' });
  expect(await app.bodies()).toEqual(['a', 'b', 'c']);
  expect(await app.bodies('', { kind: 'favorites' })).toEqual(['b']);
});

test.each([[[]], [['note']]])(
  'pages join up without gaps or repeats (terms: %j)',
  async (terms) => {
    const app = await launch();
    for (let count = 0; count < 11; count += 1)
      await app.notes.arrange(await app.write(`note ${count}`), { isPinned: count % 3 === 0 });
    const seen = [];
    for (let page = 0; page < 5; page += 1)
      seen.push(
        ...(await app.reader.page({ shelf: { kind: 'all' }, terms, limit: 3, after: seen.at(-1) })),
      );
    expect(seen.map(({ opening }) => Number(opening.slice(5)))).toEqual([
      9, 6, 3, 0, 10, 8, 7, 5, 4, 2, 1,
    ]);
  },
);

test('deleting a folder keeps its notes', async () => {
  const app = await launch();
  const folderId = await app.folders.save({ name: 'Work', color });
  for (const body of ['a', 'b', 'c']) await app.write(body, { folderId });
  expect(await app.folders.listWithCounts()).toMatchObject([{ noteCount: 3 }]);
  await app.folders.remove(folderId);
  expect((await app.list()).map((note) => note.folderId)).toEqual([null, null, null]);
});

test.each([
  ['  ', 'Enter a folder name.'],
  ['x'.repeat(41), 'at most 40 characters'],
  [' üBUNG ', 'already exists'],
])('the folder name %j is refused', async (name, message) => {
  const { folders } = await launch();
  const id = await folders.save({ name: 'übung', color });
  await folders.save({ id, name: 'Übung', color });
  await expect(folders.save({ name, color })).rejects.toThrow(message);
});

test('a tag is tidied, checked, and goes with its last note', async () => {
  const app = await launch();
  const id = await app.write('text', { tags: [' #Work '] });
  expect(await app.reader.tagNames()).toEqual(['work']);
  await expect(app.notes.addTag(id, 'WORK')).rejects.toThrow('already has');
  await expect(app.notes.addTag(id, '#')).rejects.toThrow('Enter a tag.');
  await expect(app.notes.addTag(id, 'x'.repeat(31))).rejects.toThrow('at most 30');
  await app.notes.removeTag(id, 'work');
  expect([await app.rows('SELECT * FROM tags'), await app.list('work')]).toEqual([[], []]);
});

test('a template gives a dated title, and its text is not words written', async () => {
  const app = await launch();
  const templates = await app.templates.list();
  expect(templates.map(({ name }) => name)).toEqual([
    'Meeting',
    'Idea',
    'Journal',
    'To-do list',
    'Interview',
  ]);
  const id = await app.notes.create(null, templates[0]);
  expect(await app.list()).toMatchObject([
    { title: 'Meeting — 12 Mar', templateId: templates[0].id },
  ]);
  expect(await app.body(id)).toBe(templates[0].body);
  expect(await app.insights()).toMatchObject({ streak: 1, tally: { words: 0, notes: 1 } });
});

test('own templates can be edited and deleted, and built-in ones cannot', async () => {
  const app = await launch();
  const builtIn = await app.templates.list();
  await app.templates.save({ name: 'Lecture', titlePattern: '', body: 'Topic' });
  const own = (await app.templates.list()).at(-1);
  await app.notes.create(null, own);
  for (const template of [own, builtIn[0]])
    await app.templates.save({ ...template, body: 'Changed' });
  expect(await app.templates.list()).toEqual([...builtIn, { ...own, body: 'Changed' }]);
  for (const { id } of [own, builtIn[0]]) await app.templates.remove(id);
  expect([await app.templates.list(), await app.bodies()]).toEqual([builtIn, ['Topic']]);
});

test('a deleted note can be restored for 30 days, and then goes without a trace', async () => {
  let app = await launch();
  const [kept, lost] = [
    await app.write('kept'),
    await app.write('quokka', { tags: ['quokkatag'] }),
  ];
  for (const id of [kept, lost]) await app.notes.trash(id);
  skipDays(29.5);
  app = await app.relaunch();
  expect((await app.list('', deleted)).map((note) => daysLeft(note.deletedAt))).toEqual([1, 1]);
  await app.notes.restore(kept);
  skipDays(0.5);
  await app.leaveFor(1);
  expect([await app.bodies(), await app.list('', deleted), filesHolding(app, 'quokka')]).toEqual([
    ['kept'],
    [],
    [],
  ]);
});

test.each([
  ['Delete forever', (app, id) => app.notes.deleteForever(id)],
  ['Delete all data', (app) => app.library.deleteEverything(() => {})],
])('%s leaves no text or audio in any file', async (_, remove) => {
  const app = await launch();
  const id = await app.recordMemo();
  await app.edit(id, { title: 'quokka title', body: 'a quokka '.repeat(5000) });
  await app.notes.addTag(id, 'quokka');
  const dictation = await app.dictate(id);
  await app.say('spoken quokka');
  await dictation.finish();
  await app.write('another note');
  await app.sharing.exportText(id);
  await app.sharing.shareMemo(id);
  await app.exportBackup();
  expect(filesHolding(app, 'quokka')).toContain('sayleaf.db-wal');
  await remove(app, id);
  expect([filesHolding(app, 'quokka'), filesHolding(app, 'RIFF')]).toEqual([[], []]);
});

test('when sharing is unavailable the file is kept, until a launch a day later', async () => {
  const app = await launch({ canShare: false });
  await expect(app.sharing.exportText(await app.write('wombat'))).rejects.toMatchObject({
    heading: 'Sharing is unavailable',
  });
  const exports = (phone) =>
    filesHolding(phone, 'wombat').filter((name) => name.startsWith('Cache'));
  expect(exports(await app.relaunch())).toHaveLength(1);
  skipDays(2);
  expect(exports(await app.relaunch())).toEqual([]);
});
