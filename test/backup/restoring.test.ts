import { failWrites, launch, skipDays, wait } from '../support/app';
import { backup, folder, fullBackup, hour, note, session, T1, T2 } from '../support/backups';

const deleted = { kind: 'deleted' };

async function merged(onPhone, inFile) {
  const app = await launch();
  await app.importBackup(backup(onPhone), 'replace');
  return { app, report: await app.importBackup(backup(inFile), 'merge') };
}

describe('Merge', () => {
  test.each([
    ['a newer file wins and leaves a copy', {}, { updatedAt: T2 }, ['file'], ['phone']],
    ['a newer phone wins', { updatedAt: T2 }, {}, ['phone'], []],
    ['a tie keeps the phone’s', {}, {}, ['phone'], []],
    ['a tie restores what only the phone had deleted', { deletedAt: T2 }, {}, ['phone'], []],
    ['a tie deletes nothing', {}, { deletedAt: T2 }, ['phone'], []],
    ['an older file restores nothing', { updatedAt: T2, deletedAt: T2 }, {}, [], ['phone']],
    ['the same text leaves no copy', {}, { updatedAt: T2, body: 'phone' }, ['phone'], []],
  ])('%s', async (_, onPhone, inFile, listed, inBin) => {
    const { app } = await merged(
      { notes: [note('a', { body: 'phone', ...onPhone })] },
      { notes: [note('a', { body: 'file', ...inFile })] },
    );
    expect([await app.bodies(), await app.bodies('', deleted)]).toEqual([listed, inBin]);
  });

  test.each([
    [{ isLocked: true }, { updatedAt: T2 }, 2],
    [{}, { isLocked: true, updatedAt: T2 }, 2],
    [{ updatedAt: T2 }, { isLocked: true }, 1],
  ])('a lock on either side stays, on the copy too (%#)', async (onPhone, inFile, count) => {
    const { app } = await merged(
      { notes: [note('a', onPhone)] },
      { notes: [note('a', { body: 'other', ...inFile })] },
    );
    expect(await app.rows('SELECT isLocked FROM notes')).toEqual(
      Array(count).fill({ isLocked: 1 }),
    );
  });

  test('folders and tags match by id, then by name, and a link to nothing is dropped', async () => {
    const { app, report } = await merged(
      {
        folders: [folder('f1', 'Work'), folder('f2', 'Home')],
        tags: [
          { id: 't1', name: 'old' },
          { id: 't2', name: 'draft' },
        ],
      },
      {
        folders: [folder('f1', 'Renamed'), folder('f3', ' HOME ')],
        tags: [
          { id: 't1', name: 'renamed' },
          { id: 't3', name: 'Draft' },
        ],
        notes: [
          note('c', { folderId: 'gone', templateId: 'gone' }),
          note('b', { folderId: 'f3' }),
          note('a', { folderId: 'f1', wordCount: 99 }),
        ],
        noteTags: [
          ['a', 't1'],
          ['b', 't3'],
          ['c', 'gone'],
          ['gone', 't1'],
        ].map(([noteId, tagId]) => ({ noteId, tagId })),
      },
    );
    expect(report).toMatchObject({ added: 3, updated: 0 });
    expect((await app.folders.list()).map(({ name }) => name)).toEqual(['Work', 'Home']);
    expect(await app.list()).toMatchObject([
      { folderId: 'f1', tags: ['old'], wordCount: 3 },
      { folderId: 'f2', tags: ['draft'] },
      { folderId: null, templateId: null, tags: [] },
    ]);
  });

  test('sessions join by id, the ledger takes the larger figure, and settings stay', async () => {
    const { app } = await merged(
      { sessions: [session('s1')], activity: [hour('2027-03-01', { words: 10, notes: 1 })] },
      {
        sessions: [session('s1'), session('s2')],
        activity: [hour('2027-03-01', { words: 4, notes: 2 })],
        settings: { ...backup().settings, locale: 'de-DE' },
      },
    );
    expect(await app.dump()).toMatchObject({
      sessions: [{ id: 's1' }, { id: 's2' }],
      activity: [{ words: 10, notes: 2 }],
    });
    expect(app.preferences.getState().locale).toBe('en-US');
  });
});

test('a pending import counts the notes that were edited after the backup', async () => {
  const app = await launch();
  await app.write('Unchanged');
  const editedNoteId = await app.write('Original');
  const backup = await app.exportBackup();
  jest.setSystemTime(Date.now() + 1000);
  await app.edit(editedNoteId, { body: 'Edited' });
  expect((await app.pickBackup(backup)).newerNoteCount).toBe(1);
});

test('Replace says what will go, and keeps surviving memos and earned achievements', async () => {
  const app = await launch();
  const survivor = await app.recordMemo();
  const file = await app.exportBackup();
  await app.recordMemo();
  await app.notes.arrange(await app.write('later'), { isPinned: true });
  await wait(1000);
  const pending = await app.pickBackup(file);
  expect(pending).toMatchObject({ holds: { notes: 1 }, wouldRemove: { notes: 2, memos: 1 } });
  await pending.restore('replace', () => {});
  const again = await app.relaunch();
  expect(await again.list()).toMatchObject([{ id: survivor, memoMs: 2000 }]);
  expect(await again.host.recordings.list()).toHaveLength(1);
  expect(await again.rows("SELECT 1 FROM achievements WHERE code = 'pinned-1'")).toHaveLength(1);
});

test('a file with no ledger gets one from its sessions and creation dates', async () => {
  const { app } = await merged(
    {},
    { notes: [note('a')], sessions: [session('s'), session('x', { state: 'cancelled' })] },
  );
  expect(await app.rows('SELECT day, words, notes, dictationMs FROM activity')).toEqual([
    { day: '2027-03-01', words: 1, notes: 1, dictationMs: 0 },
    { day: '2027-03-02', words: 2, notes: 0, dictationMs: 1000 },
  ]);
});

test.each(['merge', 'replace'])(
  'a full disk at any write of a %s changes nothing',
  async (mode) => {
    const app = await launch();
    await app.importBackup(
      backup({ notes: [note('a', { updatedAt: '2020-01-01T00:00:00Z' })] }),
      'merge',
    );
    await app.recordMemo();
    const before = await app.dump();
    const pending = await app.pickBackup(fullBackup());
    let failures = 0;
    for (let nth = 1; ; nth += 1) {
      let writes = 0;
      const mend = failWrites(app, () => (writes += 1) === nth);
      const failure = await pending
        .restore(mode, () => {})
        .then(
          () => null,
          (error) => error,
        );
      mend();
      if (!failure) break;
      failures += 1;
      expect([
        failure.message,
        await app.dump(),
        (await app.host.recordings.list()).length,
      ]).toEqual(['database or disk is full', before, 1]);
    }
    expect(failures).toBeGreaterThan(10);
  },
);

test('the reminder comes when changed notes have gone 30 days without an export', async () => {
  const app = await launch();
  const dueAfter = (days) => {
    skipDays(days);
    return app.backups.isReminderDue();
  };
  expect(await dueAfter(40)).toBe(false);
  await app.write('first');
  expect([await dueAfter(29), await dueAfter(1)]).toEqual([false, true]);
  await app.backups.dismissReminder();
  expect([await dueAfter(29), await dueAfter(1)]).toEqual([false, true]);
  await app.exportBackup();
  expect(await dueAfter(90)).toBe(false);
  await app.write('second');
  expect(await dueAfter(0)).toBe(true);
});

test('settings and the vocabulary travel, and consent does not', async () => {
  const app = await launch();
  await app.preferences.change({
    locale: 'de-DE',
    appearance: 'dark',
    vocabulary: ['Siobhán'],
    networkConsents: ['de-DE'],
    reminderDismissedAt: T1,
  });
  const file = await app.exportBackup();
  expect(file.settings).not.toHaveProperty('networkConsents');
  const other = await launch();
  await other.importBackup(
    { ...file, settings: { ...file.settings, networkConsents: ['de-DE'] } },
    'replace',
  );
  expect(other.preferences.getState()).toEqual({
    ...app.preferences.getState(),
    networkConsents: [],
    reminderDismissedAt: null,
  });
});
