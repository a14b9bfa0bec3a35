import { launch, wait } from '../support/app';

const getDeactivationCount = (app) => app.phone.effects.getState().audioDeactivationCount;

async function launchWithMemo() {
  const app = await launch();
  const noteId = await app.recordMemo(2000);
  return { app: await app.relaunch(), noteId };
}

describe('the audio session is deactivated, so that other apps resume playback', () => {
  test.each(['pause', 'stop', 'cancel'])('after dictation.%s()', async (method) => {
    const app = await launch();
    const { live } = await app.dictate();
    void live[method]();
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(1);
  });

  test('after a fatal recognizer error', async () => {
    const app = await launch();
    await app.dictate();
    app.phone.error('service-not-allowed');
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(1);
  });

  test('after a recording', async () => {
    const app = await launch();
    await app.recordMemo();
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(1);
  });

  test('after playback', async () => {
    const { app, noteId } = await launchWithMemo();
    await app.memos.playerFor(noteId).play();
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(1);
  });

  test('after a transcription', async () => {
    const { app, noteId } = await launchWithMemo();
    await app.transcribe(noteId);
    app.phone.end();
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(1);
  });
});

describe('the audio session stays active', () => {
  test('across an automatic recognizer restart', async () => {
    const app = await launch();
    await app.dictate();
    app.phone.end();
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(0);
  });

  test('when dictation resumes immediately after a pause', async () => {
    const app = await launch();
    const { live } = await app.dictate();
    await live.pause();
    live.resume();
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(0);
  });

  test('when dictation interrupts playback', async () => {
    const { app, noteId } = await launchWithMemo();
    await app.memos.playerFor(noteId).play();
    await app.dictate();
    await wait(3000);
    expect(getDeactivationCount(app)).toBe(0);
  });
});
