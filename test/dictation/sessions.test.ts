import { failWrites, filesHolding, launch, wait } from '../support/app';

const words = (count) => Array(count).fill('word').join(' ');

test('paused time is not dictation time, and each step has its own vibration', async () => {
  const app = await launch();
  const dictation = await app.dictate();
  app.phone.partial('before');
  await wait(3000);
  expect(app.phone.effects.getState().isAwake).toBe(true);
  await dictation.live.pause();
  await wait(10_000);
  dictation.live.resume();
  await wait(2000);
  await app.say('after');
  expect(await dictation.finish()).toBe('Before after');
  expect(await app.list()).toMatchObject([{ dictationMs: 5000, wordCount: 2, title: '' }]);
  expect(app.phone.effects.getState()).toMatchObject({
    cues: ['start', 'pause', 'start', 'stop'],
    isAwake: false,
  });
});

test('an append adds to the count and is recorded as one', async () => {
  const app = await launch();
  const noteId = await app.write(words(50));
  const dictation = await app.dictate(noteId);
  await wait(4000);
  await app.say(words(10));
  await dictation.finish();
  expect(await app.list()).toMatchObject([{ wordCount: 60 }]);
  expect(await app.rows('SELECT * FROM sessions')).toMatchObject([
    {
      noteId,
      mode: 'append',
      wordsAdded: 10,
      activeMs: 4000,
      onDevice: 1,
      locale: 'en-US',
      state: 'stopped',
    },
  ]);
  expect((await app.insights()).tally).toMatchObject({ words: 60, notes: 1, dictationMs: 4000 });
});

test('Stop with no words leaves no note', async () => {
  const app = await launch();
  const dictation = await app.dictate();
  await app.say('period');
  expect(await dictation.finish()).toBeNull();
  expect(await app.dump()).toMatchObject({ notes: [], sessions: [], activity: [], journals: [] });
});

test('Cancel discards only the new words, without a trace', async () => {
  const app = await launch();
  for (const noteId of [null, await app.write('Old text')]) {
    const dictation = await app.dictate(noteId);
    await app.say('regrettable');
    await wait(1000);
    dictation.live.cancel();
    await wait(1000);
  }
  expect(filesHolding(app, 'egrettable')).toEqual([]);
  const again = await app.relaunch();
  expect(await again.bodies()).toEqual(['Old text']);
  expect((await again.insights()).tally).toMatchObject({ words: 2, notes: 1, dictationMs: 0 });
});

test('leaving the app saves the grey line and pauses', async () => {
  const app = await launch({ os: 'android13' });
  const dictation = await app.dictate();
  app.phone.partial('half a thought');
  app.phone.set({ inactive: true });
  expect(dictation.phase().kind).toBe('listening');
  app.phone.set({ foreground: false });
  await wait();
  expect(dictation.phase().kind).toBe('paused');
  const again = await app.relaunch();
  expect(again.recovery.dictations).toBe(1);
  expect(await again.bodies()).toEqual(['Half a thought']);
  expect((await again.relaunch()).recovery.dictations).toBe(0);
});

test('a journal that missed writes catches up', async () => {
  const app = await launch();
  const dictation = await app.dictate();
  const mend = failWrites(app);
  await app.say('one', 'two');
  expect(dictation.journalFailure.getState()).toMatch(/out of storage/);
  mend();
  await app.say('three');
  expect(dictation.journalFailure.getState()).toBeNull();
  expect(await (await app.relaunch()).bodies()).toEqual(['One two three']);
});

test('a save that fails on Stop can be tried again', async () => {
  const app = await launch();
  const dictation = await app.dictate();
  await app.say('precious');
  const mend = failWrites(app);
  await dictation.finish();
  expect(dictation.save.getState()).toMatchObject({ kind: 'failed' });
  mend();
  dictation.save.retry();
  dictation.save.retry();
  await wait();
  expect(await (await app.relaunch()).bodies()).toEqual(['Precious']);
});

test('at the limit it stops, and the rest goes to a note with the same folder and lock', async () => {
  const app = await launch();
  const folderId = await app.folders.save({ name: 'Book', color: '#000000' });
  const full = 'x'.repeat(199_990);
  const noteId = await app.write(full, { folderId, isLocked: true });
  await app.lock.unlock('');
  const dictation = await app.dictate(noteId);
  await app.say('one two three four');
  expect(dictation.save.getState().result).toEqual({ noteId, hasOverflowed: true });
  expect(await app.bodies()).toEqual(['three four', `${full} one two`]);
  expect((await app.list())[0]).toMatchObject({ folderId, isLocked: true });
});

test('speech writes as little after 190,000 characters as after 100', async () => {
  async function bytesWritten(length) {
    const app = await launch();
    await app.dictate(await app.write(words(length / 5)));
    await wait(1000);
    const run = jest.spyOn(app.host.sql, 'run');
    app.phone.partial('and then');
    await wait(1000);
    await app.say('and then some');
    return JSON.stringify(run.mock.calls).length;
  }
  expect(await bytesWritten(190_000)).toBe(await bytesWritten(100));
});

test('words are dated to the hour in which they were spoken', async () => {
  jest.setSystemTime(new Date(2027, 2, 12, 23, 59, 55));
  const app = await launch();
  await app.dictate();
  await app.say('late words');
  await wait(10_000);
  await app.say('early');
  jest.setSystemTime(new Date(2027, 2, 20));
  expect(await (await app.relaunch()).rows('SELECT day, hour, words, notes FROM activity')).toEqual(
    [
      { day: '2027-03-12', hour: 23, words: 2, notes: 1 },
      { day: '2027-03-13', hour: 0, words: 1, notes: 0 },
    ],
  );
});
