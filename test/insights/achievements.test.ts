import { ACHIEVEMENTS } from '../../src/insights';
import { shiftDay } from '../../src/utils';
import { launch, wait } from '../support/app';
import { backup, folder, hour, note, session, T1 } from '../support/backups';

const DAY = '2027-03-01';
const many = (count, make) =>
  Array.from({ length: count }, (_, index) => make(`id${index}`, index));
const ledger = (fields) => ({ activity: [hour(DAY, fields)] });
const notesWith = (flag) => (count) => ({ notes: many(count, (id) => note(id, { [flag]: true })) });

/** For each measure, the part of a backup that brings it to a count. */
const HISTORIES = {
  notes: (notes) => ledger({ notes }),
  words: (words) => ledger({ words }),
  dayWords: (words) => ledger({ words }),
  morningWords: (words) => ledger({ words, hour: 6 }),
  nightWords: (words) => ledger({ words, hour: 23 }),
  minutes: (count) => ledger({ dictationMs: count * 60_000 }),
  hours: (count) => ledger({ dictationMs: count * 3_600_000 }),
  streak: (count) => ({
    activity: many(count, (_, index) => hour(shiftDay(DAY, -index), { words: 1 })),
  }),
  days: (count) => ({
    activity: many(count, (_, index) => hour(shiftDay(DAY, -2 * index), { words: 1 })),
  }),
  sessions: (count) => ({ sessions: many(count, (id) => session(id)) }),
  sessionMinutes: (count) => ({ sessions: [session('s', { activeMs: count * 60_000 })] }),
  folders: (count) => ({ folders: many(count, (id) => folder(id)) }),
  tags: (count) => ({ tags: many(count, (id) => ({ id, name: id })) }),
  favoriteNotes: notesWith('isFavorite'),
  pinnedNotes: notesWith('isPinned'),
  lockedNotes: notesWith('isLocked'),
  ownTemplates: (count) => ({
    templates: many(count, (id) => ({ id, name: id, titlePattern: '', body: '', builtIn: false })),
  }),
  backups: (count) => ({ settings: { ...backup().settings, lastBackupAt: count ? T1 : null } }),
};

test('there are 40, each with its own code, name and description', () => {
  for (const field of ['code', 'name', 'description'])
    expect(new Set(ACHIEVEMENTS.map((each) => each[field])).size).toBe(40);
  expect(ACHIEVEMENTS.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'First note',
      '7-day streak',
      '10,000 words',
      '10 hours',
      '5 folders',
      'First backup',
    ]),
  );
});

test.each(ACHIEVEMENTS)(
  '$name is earned at its target, not below, and never revoked',
  async ({ code, measure, target }) => {
    const app = await launch();
    async function standingAt(count) {
      await app.importBackup(backup(HISTORIES[measure]?.(count)), 'replace');
      if (measure === 'memos' && count) await app.recordMemo().then(() => wait(1000));
      const { earnedAt, progress } = (await app.insights()).standings.find(
        (each) => each.code === code,
      );
      return [earnedAt !== null, progress];
    }
    expect([await standingAt(target - 1), await standingAt(target), await standingAt(0)]).toEqual([
      [false, target - 1],
      [true, target],
      [true, target],
    ]);
  },
);

test('a save announces what it earned once, and an import announces nothing', async () => {
  const app = await launch();
  const announced = [];
  app.habits.news.subscribe(({ earned }) => announced.push(earned.map(({ name }) => name)));
  for (const body of ['one', 'two']) await app.write(body).then(() => wait(1000));
  await app.importBackup(backup(ledger({ words: 600_000, notes: 2000 })), 'merge');
  await wait(1000);
  expect(announced).toEqual([['First note']]);
});

test('a save and its evaluation read as few rows after a year as after a day', async () => {
  async function rowsRead(days) {
    const app = await launch();
    const achievements = ACHIEVEMENTS.map(({ code }) => ({
      code,
      earnedAt: T1,
      progress: 1,
      target: 1,
    }));
    await app.importBackup(
      backup({ ...HISTORIES.streak(days), ...notesWith('isFavorite')(days), achievements }),
      'merge',
    );
    const all = jest.spyOn(app.host.sql, 'all');
    await app.write('one more').then(() => wait(1000));
    return (await Promise.all(all.mock.results.map(({ value }) => value))).flat().length;
  }
  expect(await rowsRead(365)).toBe(await rowsRead(1));
});
