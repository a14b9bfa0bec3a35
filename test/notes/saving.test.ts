import { startServices } from '../../src/services';
import { failWrites, launch, wait } from '../support/app';

async function typing() {
  const app = await launch();
  const id = await app.write('old');
  const draft = await app.reader.draft(id);
  draft.edit({ body: 'old and new' });
  return {
    app,
    id,
    draft,
    stored: async () => (await app.rows('SELECT body FROM noteBodies'))[0].body,
  };
}

test('the database is in WAL mode, with foreign keys and secure delete', async () => {
  const { rows } = await launch();
  expect(
    await rows('SELECT * FROM pragma_journal_mode, pragma_foreign_keys, pragma_secure_delete'),
  ).toEqual([{ journal_mode: 'wal', foreign_keys: 1, secure_delete: 1 }]);
});

test('a database from a newer version is refused and left whole', async () => {
  const { app, stored } = await typing();
  await app.host.sql.exec('PRAGMA user_version = 999');
  await expect(startServices(app.phone.device)).rejects.toThrow('newer version');
  expect(await stored()).toBe('old');
});

test('a keystroke touches no storage, and is saved 800 ms after the last', async () => {
  const { draft, stored } = await typing();
  await wait(700);
  draft.edit({ body: 'old and newer' });
  await wait(799);
  expect(await stored()).toBe('old');
  await wait(1);
  expect(await stored()).toBe('old and newer');
});

test('someone who never pauses is saved too', async () => {
  const { draft, stored } = await typing();
  for (let stroke = 0; stroke < 25; stroke += 1) {
    draft.edit({ body: `stroke ${stroke}` });
    await wait(500);
  }
  expect(await stored()).toMatch(/^stroke/);
});

test.each([
  ['going back', (app, id) => app.notes.closeEditor(id)],
  ['leaving the app', (app) => app.phone.set({ foreground: false })],
  ['opening the app switcher', (app) => app.phone.set({ inactive: true })],
  ['appending', (app, id) => app.dictate(id)],
  ['sharing', (app, id) => app.sharing.share(id)],
  ['exporting', (app) => app.exportBackup()],
])('%s saves at once', async (_, act) => {
  const { app, id, stored } = await typing();
  await act(app, id);
  await wait();
  expect(await stored()).toBe('old and new');
});

test('a failed save says so, outlives its editor and tries again', async () => {
  const { app, id, draft, stored } = await typing();
  const mend = failWrites(app);
  await expect(app.notes.closeEditor(id)).rejects.toThrow('out of storage');
  expect(await app.body(id)).toBe('old and new');
  mend();
  await wait(2000);
  expect([await stored(), draft.getState().failure]).toEqual(['old and new', null]);
});

test('an append after a failed save keeps the typed and the spoken words', async () => {
  const { app, id, stored } = await typing();
  let failures = 1;
  failWrites(app, () => failures-- > 0);
  const dictation = await app.dictate(id);
  await app.say('and spoken');
  await dictation.finish();
  expect(await stored()).toBe('old and new and spoken');
});

test('an edit past a limit is refused whole', async () => {
  const { draft } = await typing();
  expect(() => draft.edit({ body: 'x'.repeat(200_001) })).toThrow('at most 200,000 characters');
  expect(() => draft.edit({ title: 'x'.repeat(201) })).toThrow('at most 200 characters');
  expect(draft.getState().text).toEqual({ title: '', body: 'old and new' });
});

test('a NUL or a lone surrogate cuts nothing short', async () => {
  const app = await launch();
  await app.write('a\0b \ud800 end');
  expect(await (await app.relaunch()).bodies('end')).toEqual(['ab \ufffd end']);
});

test('a blank note left untouched is discarded, after a kill too', async () => {
  const app = await launch();
  await app.write('');
  expect(await app.rows('SELECT * FROM notes')).toEqual([]);
  await app.notes.create(null);
  expect(await (await app.relaunch()).dump()).toMatchObject({ notes: [], activity: [] });
});

describe('sharing', () => {
  test('Copy, Share and Export give the plain body', async () => {
    const app = await launch();
    const id = await app.write('**Buy**\n- 2*3*4', { title: 'Q1/Q2: why? [draft]' });
    await app.sharing.copy(id);
    await app.sharing.share(id);
    await app.sharing.exportText(id);
    const text = 'Buy\n- 2*3*4';
    expect(app.host.sent).toMatchObject([
      { via: 'clipboard', text },
      { via: 'text', text },
      { via: 'file' },
    ]);
    expect(app.lastFile()).toEqual({ name: 'Q1 Q2 why draft.txt', text });
  });

  test('a long untitled note is shared as a file, under its opening words', async () => {
    const app = await launch();
    await app.sharing.share(await app.write(`Chapter one\n${'x'.repeat(50_000)}`));
    expect(app.lastFile().name).toBe('Chapter one.txt');
  });
});
