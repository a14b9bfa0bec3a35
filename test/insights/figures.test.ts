import * as fc from 'fast-check';
import { bestBandOf, bestWeekdayOf } from '../../src/insights';
import { shiftDay } from '../../src/utils';
import { discardPhones, launch, skipDays, wait } from '../support/app';
import { backup, hour } from '../support/backups';

const TODAY = '2027-03-12';

async function insightsOf(activity) {
  const app = await launch();
  await app.importBackup(backup({ activity }), 'merge');
  return app.insights();
}

async function streakAfterWriting(times, viewedAt = times.at(-1)) {
  const app = await launch();
  for (const time of times) {
    jest.setSystemTime(new Date(time));
    await app.write('word');
    await app.insights();
  }
  jest.setSystemTime(new Date(viewedAt));
  const { streak, tally } = await app.insights();
  return [streak, tally.longestStreak];
}

test.each([
  [0, 0],
  [1, 1],
  [99, 1],
  [100, 2],
  [499, 2],
  [500, 3],
  [999, 3],
  [1000, 4],
])('%i words are level %i', async (words, level) => {
  const { weeks } = await insightsOf([hour(TODAY, { words, dictationMs: 5 })]);
  expect(weeks.at(-1).days.at(-1)).toMatchObject({ day: TODAY, level });
});

test('a day with a note but no words is filled', async () => {
  expect((await insightsOf([hour(TODAY, { notes: 1 })])).weeks.at(-1).days.at(-1).level).toBe(1);
});

test.each([
  ['ends yesterday', ['2027-03-10T12:00', '2027-03-11T12:00'], '2027-03-12T23:59', [2, 2]],
  ['ended before that', ['2027-03-10T12:00', '2027-03-11T12:00'], '2027-03-13T00:00', [0, 2]],
  ['has a gap', ['2027-03-08T12:00', '2027-03-09T12:00', '2027-03-11T12:00'], undefined, [1, 2]],
  [
    'crosses the spring clock change',
    ['2027-03-27T23:30', '2027-03-28T23:30', '2027-03-29T00:10'],
    undefined,
    [3, 3],
  ],
  [
    'crosses the autumn clock change',
    ['2027-10-30T00:10', '2027-10-31T00:10', '2027-10-31T23:50', '2027-11-01T23:50'],
    undefined,
    [3, 3],
  ],
  ['crosses New Year', ['2026-12-31T23:59', '2027-01-01T00:01'], undefined, [2, 2]],
  [
    'has its gap filled after the date went back',
    ['2027-03-09T12:00', '2027-03-11T12:00', '2027-03-12T12:00', '2027-03-10T12:00'],
    '2027-03-12T13:00',
    [4, 4],
  ],
])('a streak that %s', async (_, times, viewedAt, expected) => {
  expect(await streakAfterWriting(times, viewedAt)).toEqual(expected);
});

test('a note written at 23:30 in Los Angeles stays on that day in New York', async () => {
  globalThis.setTimeZone('America/Los_Angeles');
  jest.setSystemTime(new Date('2027-03-09T23:30:00-08:00'));
  const app = await launch();
  await app.write('late words');
  globalThis.setTimeZone('America/New_York');
  const { weeks, tally, streak } = await app.insights();
  expect(weeks.at(-1).days.slice(-2)).toMatchObject([
    { day: '2027-03-09', words: 2 },
    { day: '2027-03-10', words: 0 },
  ]);
  expect([streak, bestWeekdayOf(tally), bestBandOf(tally).name]).toEqual([1, 2, 'Night']);
});

test.each([
  [0, '2027-03-07', [1, 6]],
  [1, '2027-03-08', [3, 4]],
])('with weekday %i first, this week starts on %s', async (firstWeekday, start, words) => {
  const app = await launch();
  app.phone.device.system.firstWeekday = () => firstWeekday;
  await app.importBackup(
    backup({
      activity: [1, 2, 4].map((count, index) =>
        hour(shiftDay('2027-03-06', index), { words: count }),
      ),
    }),
    'merge',
  );
  const { weeks } = await app.insights();
  expect([weeks.length, weeks.at(-1).start, weeks.slice(-2).map((week) => week.words)]).toEqual([
    26,
    start,
    words,
  ]);
});

test.each([
  [4, 'Night'],
  [5, 'Morning'],
  [11, 'Morning'],
  [12, 'Afternoon'],
  [16, 'Afternoon'],
  [17, 'Evening'],
  [21, 'Evening'],
  [22, 'Night'],
])('hour %i is in the %s', async (at, band) => {
  expect(bestBandOf((await insightsOf([hour(TODAY, { hour: at, words: 1 })])).tally).name).toBe(
    band,
  );
});

test('a save adds its growth, and only growth makes a day count', async () => {
  const app = await launch();
  const id = await app.write('one two three 東京');
  const after = async (body) => {
    skipDays(1);
    await app.edit(id, { body });
    const { tally } = await app.insights();
    return [tally.words, tally.countedDays];
  };
  expect([
    await after('one 東京'),
    await after('one more 東京'),
    await after('one more 東京に行く'),
  ]).toEqual([
    [4, 1],
    [5, 2],
    [5, 3],
  ]);
});

test('export, Delete all data and import bring back the same insights', async () => {
  const app = await launch();
  for (const words of ['one', 'two words', 'three more words']) {
    skipDays(1);
    const dictation = await app.dictate();
    await wait(5000);
    await app.say(words);
    await dictation.finish();
  }
  await app.notes.deleteForever((await app.list())[1].id);
  const file = await app.exportBackup();
  await wait(1000);
  const before = await app.insights();
  expect(before).toMatchObject({ streak: 3, longestSessionMs: 5000, tally: { words: 6 } });
  await app.library.deleteEverything(() => {});
  expect((await app.insights()).standings.filter(({ earnedAt }) => earnedAt)).toEqual([]);
  await app.importBackup(file, 'replace');
  expect(await app.insights()).toEqual(before);
});

const history = fc.uniqueArray(
  fc.record({ ago: fc.nat(14), hour: fc.nat(2), words: fc.nat(3), notes: fc.nat(1) }),
  {
    selector: (row) => `${row.ago} ${row.hour}`,
    maxLength: 30,
    size: 'max',
  },
);

test('the streak and records equal a naive count, however the history arrived', () =>
  fc.assert(
    fc
      .asyncProperty(history, fc.nat(30), async (rows, split) => {
        const app = await launch();
        const activity = rows.map(({ ago, ...fields }) => hour(shiftDay(TODAY, -ago), fields));
        for (const part of [activity.slice(0, split), activity.slice(split)])
          await app.importBackup(backup({ activity: part }), 'merge');

        const days = Array.from({ length: 15 }, (_, ago) => rows.filter((row) => row.ago === ago));
        const marks = days
          .map((day) => (day.some((row) => row.words || row.notes) ? 'x' : ' '))
          .join('');
        expect(await app.insights()).toMatchObject({
          streak: /^ ?(x*)/.exec(marks)[1].length,
          tally: {
            longestStreak: Math.max(...marks.split(' ').map((run) => run.length)),
            mostWordsInDay: Math.max(
              ...days.map((day) => day.reduce((sum, row) => sum + row.words, 0)),
            ),
          },
        });
      })
      .afterEach(discardPhones),
    { numRuns: 50 },
  ));
