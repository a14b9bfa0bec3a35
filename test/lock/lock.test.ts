import { launch, wait } from '../support/app';

async function withLockedNote() {
  const app = await launch();
  const id = await app.recordMemo();
  await app.notes.addTag(id, 'secrettag');
  await app.notes.addLock(id);
  await app.edit(id, { title: 'Diary', body: 'secret words' });
  return { app, id, isOpen: async () => !(await app.list())[0].isConcealed };
}

test('a locked note shows its title and count, and matches by title alone', async () => {
  const { app, id } = await withLockedNote();
  const everything = [
    await app.list(),
    await app.list('r'),
    await app.reader.detail(id),
    await app.reader.tagNames(),
  ];
  expect(JSON.stringify(everything)).not.toMatch(/secret|Audio/);
  expect(await app.list('diary')).toMatchObject([{ title: 'Diary', wordCount: 2, memoMs: null }]);
  for (const query of ['words', 'secrettag', 'diary secret'])
    expect(await app.list(query)).toEqual([]);
});

test.each([
  ['opened', (app, id) => app.reader.draft(id)],
  ['copied', (app, id) => app.sharing.copy(id)],
  ['shared', (app, id) => app.sharing.share(id)],
  ['exported', (app, id) => app.sharing.exportText(id)],
  ['appended to', (app, id) => app.dictate(id)],
  ['played', (app, id) => app.memos.playerFor(id).play()],
  ['shared as audio', (app, id) => app.sharing.shareMemo(id)],
  ['transcribed', (app, id) => app.transcribe(id)],
])('it cannot be %s until unlocked', async (_, act) => {
  const { app, id } = await withLockedNote();
  await expect(act(app, id)).rejects.toThrow('Unlock this note first.');
  expect(app.host.sent).toEqual([]);
  await app.lock.unlock('');
  await act(app, id);
});

test.each([
  ['Export backup', (app) => app.backups.exportAll(() => {})],
  ['Import backup', (app) => app.pickBackup('{}')],
  ['Delete all data', (app) => app.library.deleteEverything(() => {})],
  ['changing the timeout', (app) => app.library.changeLockTimeout(900)],
  ['removing the lock', (app, id) => app.notes.removeLock(id)],
  ['deleting', (app, id) => app.notes.trash(id)],
  ['deleting forever', (app, id) => app.notes.deleteForever(id)],
])('%s does nothing after a cancelled prompt', async (_, act) => {
  const { app, id } = await withLockedNote();
  app.phone.set({ unlock: 'cancel' });
  const before = await app.dump();
  expect(await act(app, id)).toBeFalsy();
  expect([await app.dump(), app.host.sent, app.phone.effects.getState().unlockPrompts]).toEqual([
    before,
    [],
    1,
  ]);
});

test('with no locked notes, nothing prompts', async () => {
  const app = await launch({ unlock: 'cancel' });
  await app.write('open');
  expect((await app.exportBackup()).notes).toHaveLength(1);
});

test('one unlock opens them all, until Lock now or a restart', async () => {
  const { app, isOpen } = await withLockedNote();
  await app.write('more words', { isLocked: true });
  await app.lock.unlock('');
  expect(await app.bodies('words')).toEqual(['more words', 'secret words']);
  expect(app.phone.effects.getState()).toMatchObject({ unlockPrompts: 1, isShielded: true });
  expect(await (await app.relaunch()).list('words')).toEqual([]);
  app.lock.lockNow();
  expect([await isOpen(), app.phone.effects.getState().isShielded]).toEqual([false, false]);
});

test.each([
  ['59 s away', true, () => wait(59_000)],
  ['60 s away', false, () => wait(60_000)],
  ['a sleep in which uptime stood still', false, () => jest.setSystemTime(Date.now() + 60_000)],
  ['the date set back', false, () => jest.setSystemTime(Date.now() - 1)],
  [
    'an hour away with the date set back to hide it',
    false,
    () => wait(3_600_000).then(() => jest.setSystemTime(Date.now() - 3_599_000)),
  ],
])('after %s, open is %s', async (_, expected, passTime) => {
  const { app, isOpen } = await withLockedNote();
  await app.lock.unlock('');
  app.phone.set({ foreground: false });
  await passTime();
  app.phone.set({ foreground: true });
  expect(await isOpen()).toBe(expected);
});

test('a system prompt is not time away', async () => {
  const { app, isOpen } = await withLockedNote();
  await app.preferences.change({ lockTimeoutSec: 0 });
  app.phone.set({ unlock: 'ask' });
  const unlocking = app.lock.unlock('');
  await wait();
  app.phone.set({ foreground: false });
  app.phone.effects.getState().prompt.answer(true);
  await unlocking;
  app.phone.set({ foreground: true, inactive: true });
  await wait(120_000);
  app.phone.set({ inactive: false });
  expect(await isOpen()).toBe(true);
});

test('a new lock is stored at once, and closing its editor ends any unlock', async () => {
  const { app, isOpen } = await withLockedNote();
  const id = await app.write('fresh');
  await app.notes.addLock(id);
  expect([await app.body(id), await app.list('secret')]).toEqual(['fresh', []]);
  expect(await app.rows('SELECT isLocked FROM notes')).toEqual([{ isLocked: 1 }, { isLocked: 1 }]);
  await app.lock.unlock('');
  await app.notes.closeEditor(id);
  expect(await isOpen()).toBe(false);
});

test('relocking saves what was typed and stops playback', async () => {
  const { app, id } = await withLockedNote();
  await app.lock.unlock('');
  await app.memos.playerFor(id).play();
  (await app.reader.draft(id)).edit({ body: 'typed' });
  app.lock.lockNow();
  await wait();
  expect([await app.rows('SELECT body FROM noteBodies'), app.host.playing.size]).toEqual([
    [{ body: 'typed' }],
    0,
  ]);
});

test('relocking ends a dictation on a locked note, and keeps its words', async () => {
  const { app, id } = await withLockedNote();
  await app.lock.unlock('');
  const dictation = await app.dictate(id);
  app.phone.partial('and more');
  await app.leaveFor(60_000);
  expect([dictation.isReadable(), dictation.phase().kind]).toEqual([false, 'ended']);
  expect(await app.rows('SELECT body FROM noteBodies')).toEqual([
    { body: 'secret words and more' },
  ]);
});

test('a search that is under way when the lock closes gives nothing away', async () => {
  const { app } = await withLockedNote();
  await app.lock.unlock('');
  const searching = app.list('secret');
  app.lock.lockNow();
  expect(await searching).toEqual([]);
});

test('without a passcode nothing can be locked, and locked notes stay so', async () => {
  const { app, isOpen } = await withLockedNote();
  app.phone.set({ passcode: false });
  await expect(app.lock.unlock('')).rejects.toThrow('Set one');
  expect(await isOpen()).toBe(false);
  await expect(app.notes.addLock(await app.write('x'))).rejects.toThrow('Set one');
});
