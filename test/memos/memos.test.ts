import fs from 'node:fs';
import path from 'node:path';
import { failWrites, launch, wait } from '../support/app';

const files = (app) => app.host.recordings.list();

describe('recording', () => {
  test('two memos in a row are two files on two notes, offline too', async () => {
    const app = await launch({ online: false, onDevice: false });
    await app.recordMemo(1000);
    await app.recordMemo(3000);
    expect(await app.list()).toMatchObject([
      { title: 'Voice memo — 12 Mar', memoMs: 3000 },
      { memoMs: 1000 },
    ]);
    expect(await files(app)).toHaveLength(2);
  });

  test('leaving the app keeps the memo, without its paused time', async () => {
    const app = await launch();
    const { recording } = app.memos.record(null);
    await wait(1000);
    recording.pause();
    await wait(5000);
    recording.resume();
    await wait(500);
    expect(app.phone.effects.getState().isAwake).toBe(true);
    await app.leaveFor(0);
    expect(app.phone.effects.getState().isAwake).toBe(false);
    expect(await app.list()).toMatchObject([{ memoMs: 1500 }]);
  });

  test('it follows a call, but a pause of the user’s own holds', async () => {
    const app = await launch();
    const { recorder } = app.phone.device;
    const { recording } = app.memos.record(null);
    const phaseAfter = async (act) => {
      act();
      await wait(200);
      return [recording.getState().phase, recorder.read().isRecording];
    };
    await wait(500);
    expect(await phaseAfter(recorder.pause)).toEqual(['interrupted', false]);
    expect(await phaseAfter(recorder.resume)).toEqual(['recording', true]);
    recording.pause();
    expect(await phaseAfter(recorder.resume)).toEqual(['paused', false]);
  });

  test.each([
    ['a denied microphone', 'refused', (phone) => phone.set({ micAllowed: false })],
    [
      'a failed start',
      'refused',
      ({ device: { recorder } }) => {
        const { start } = recorder;
        recorder.start = () => start().then(() => Promise.reject(new Error('in use')));
      },
    ],
    ['Cancel', 'recording', () => {}],
  ])('%s leaves no row or file', async (_, phase, arrange) => {
    const app = await launch();
    arrange(app.phone);
    const { recording } = app.memos.record(null);
    await wait(500);
    expect(recording.getState().phase).toBe(phase);
    await recording.cancel();
    await wait();
    expect([await app.list(), await files(app)]).toEqual([[], []]);
  });

  test('a recording whose save was cut short is recovered, and an unplayable one is not', async () => {
    const app = await launch();
    const { recording, save } = app.memos.record(null);
    await wait(2000);
    failWrites(app);
    await recording.stop();
    await wait();
    expect(save.getState().kind).toBe('failed');
    fs.writeFileSync(path.join(app.folder, 'Audio', 'unfinished.m4a'), 'no header');
    const again = await app.relaunch();
    expect([again.recovery.memos, (await files(again)).length]).toEqual([1, 1]);
    expect(await again.list()).toMatchObject([{ memoMs: 2000 }]);
  });

  test('a purged memo never comes back, even if its file would not go at first', async () => {
    const app = await launch();
    const id = await app.recordMemo();
    app.host.recordings.remove = () => Promise.reject(new Error('busy'));
    await app.notes.deleteForever(id);
    const again = await app.relaunch();
    expect([await again.list(), await files(again)]).toEqual([[], []]);
  });
});

describe('playback', () => {
  test('it plays, seeks, pauses and returns to the start at the end', async () => {
    const app = await launch();
    const player = app.memos.playerFor(await app.recordMemo(5000));
    await player.play();
    await player.seek(3000);
    await wait(1000);
    player.pause();
    await wait(1000);
    expect(player.getState()).toMatchObject({ isPlaying: false, positionMs: 4000 });
    await player.play();
    await wait(1000);
    expect([player.getState().positionMs, app.host.playing.size]).toEqual([0, 0]);
  });

  test('it is shared under its note’s name, and says when its file is missing', async () => {
    const app = await launch();
    const id = await app.recordMemo();
    await app.sharing.shareMemo(id);
    expect(app.lastFile().name).toBe('Voice memo — 12 Mar.wav');
    await app.host.recordings.remove((await files(app))[0]);
    await expect(app.memos.playerFor(id).play()).rejects.toThrow('no longer on the phone');
  });
});

describe('transcription', () => {
  async function transcribing(conditions) {
    const app = await launch(conditions);
    const id = await app.recordMemo();
    return { app, id, job: await app.transcribe(id) };
  }

  test.each(['ios18', 'ios17', 'android13'])(
    'on %s it goes past a long silence, and adds no dictation time',
    async (os) => {
      const { app, id } = await transcribing({ os, autoSpeak: true });
      await wait(20_000);
      expect(await app.body(id)).toBe(
        'This is what the simulated phone hears in a recording. It carries on after a long silence.',
      );
      expect(await app.list()).toMatchObject([{ dictationMs: 0, memoMs: 2000 }]);
      expect((await app.insights()).tally).toMatchObject({ words: 17, dictationMs: 0, notes: 1 });
    },
  );

  test('a short utterance is kept when the recognizer resets without a final', async () => {
    const { app, id, job } = await transcribing({ os: 'ios17' });
    for (const text of ['he', 'he took bribes', 'then', 'then he left']) app.phone.partial(text);
    app.phone.end();
    await job.finished;
    expect(await app.body(id)).toBe('He took bribes then he left');
  });

  test('a recording of nothing adds nothing', async () => {
    const { app, job } = await transcribing();
    app.phone.error('no-speech');
    app.phone.end();
    expect(await job.finished).toEqual({ saved: null, fault: null });
  });

  test.each([
    ['cancel', ''],
    ['interrupt', 'Stop dictation and so'],
  ])('after %s the note reads %j', async (action, body) => {
    const { app, id, job } = await transcribing();
    await app.say('stop dictation');
    app.phone.partial('and so');
    job[action]();
    await job.finished;
    expect([await app.body(id), app.phone.listening, app.phone.effects.getState().isAwake]).toEqual(
      [body, false, false],
    );
  });

  test('it asks before audio can leave the phone', async () => {
    const { app, job } = await transcribing({ onDevice: false });
    expect([job.obstacle.kind, app.phone.listening]).toEqual(['consent', false]);
  });

  test('an older Android says that it cannot', async () => {
    await expect(transcribing({ os: 'android12' })).rejects.toThrow('Android 13 or later');
  });
});

describe('one audio user at a time', () => {
  const users = {
    dictation: (app) => app.dictate(),
    recording: (app) => app.memos.record(null),
    playback: (app, id) => app.memos.playerFor(id).play(),
    transcription: (app, id) => app.transcribe(id),
  };
  const names = Object.keys(users);

  test.each(names.flatMap((first) => names.map((second) => [second, first])))(
    '%s ends %s',
    async (second, first) => {
      const app = await launch();
      const id = await app.recordMemo(9000);
      for (const name of [first, second]) {
        await users[name](app, id);
        await wait(1000);
      }
      const running = {
        dictation: app.phone.listening && !app.phone.run().audioSource,
        recording: app.phone.device.recorder.read().isRecording,
        playback: app.host.playing.size > 0,
        transcription: !!app.phone.run()?.audioSource,
      };
      expect(names.filter((name) => running[name])).toEqual([second]);
      expect(app.phone.effects.getState().isAwake).toBe(second !== 'playback');
    },
  );
});
