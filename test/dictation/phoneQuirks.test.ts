import { launch, wait } from '../support/app';

const P = (text) => (app) => app.phone.partial(text);
const F = (text) => (app) => app.phone.final(text);
const error = (code) => (app) => app.phone.error(code);
const quiet = (ms) => () => wait(ms);
const end = (app) => app.phone.end();
const nomatch = (app) => app.phone.emit('nomatch', null);
const stop = (_, dictation) => dictation.live.stop();

/** A phone that answers a stop only with what the test scripts. */
async function scripted(os = 'ios18') {
  const app = await launch({ os });
  await app.preferences.change({ spokenPunctuation: false, networkConsents: ['en-US'] });
  const calls = Object.fromEntries(
    ['start', 'stop', 'abort'].map((name) => [name, jest.spyOn(app.phone.speechLibrary, name)]),
  );
  calls.stop.mockImplementation(() => {});
  return { app, calls };
}

async function play(app, dictation, steps) {
  for (const step of steps) await step(app, dictation);
}

describe.each(['ios18', 'ios17', 'android13'])('on %s', (os) => {
  test.each([
    ['one two', [F('one'), P('two'), stop, error('client'), end]],
    ['yes', [P('yes'), F('')]],
    ['call the bank today then', [P('call the bank today'), quiet(2000), P('then')]],
    [
      'call the bank today call mum',
      [P('call the bank today'), quiet(2000), P('call'), P('call mum')],
    ],
    ['yes tomorrow', [P('yes'), quiet(2000), P('tomorrow')]],
    ['call the bank thanks', [P('call the bank'), quiet(2200), F('thanks')]],
    ['call the bank then', [P('call the bank'), quiet(1200), P('then')]],
    ['25 dollars', [P('twenty'), quiet(1200), P('25 dollars')]],
    ['$25', [P('twenty five dollars'), quiet(2200), F('$25')]],
    ['hello world', [P('hello were old'), quiet(2200), F('hello world')]],
    ['no nobody', [P('no'), quiet(2000), P('nobody')]],
    ['call the bank today', [P('call the bank'), quiet(2000), P('call the bank today')]],
    ['Call the bank, today', [P('call the bank'), quiet(2000), P('Call the bank, today')]],
    ['one two', [F('one'), P(' two'), F(' two'), stop, F(''), end]],
    ['no no', [P('no'), F('no'), P('no'), F('no')]],
    ['two', [P('two'), stop]],
    ['a b c', [P('a'), P('a b'), stop, F('a b c'), end]],
    [
      'recognize speech',
      [P('wreck a nice beach'), quiet(400), P('recognize'), quiet(400), P('recognize speech')],
    ],
    ['one two', [P('one'), nomatch, P('two')]],
    ['one two', [P('one'), end, end, P('two')]],
    [
      '明日は東京に行くそれから',
      [P('明日は東京'), quiet(2000), P('明日は東京に行く'), quiet(2000), P('それから')],
    ],
  ])('the note reads "%s" (%#)', async (expected, steps) => {
    const { app } = await scripted(os);
    const dictation = await app.dictate();
    await play(app, dictation, steps);
    expect(await dictation.finish()).toBe(expected);
    expect(await app.rows('SELECT state FROM sessions')).toEqual([{ state: 'stopped' }]);
  });
});

test('a phone that ends after every utterance keeps listening', async () => {
  const { app } = await scripted('android12');
  const dictation = await app.dictate();
  await app.say(...Array(5).fill('word'));
  expect([dictation.phase().kind, app.phone.listening]).toEqual(['listening', true]);
  expect(await dictation.finish()).toBe('word word word word word');
});

test('a start that gets no answer is aborted and tried again', async () => {
  const { app, calls } = await scripted();
  calls.start.mockImplementationOnce(() => {});
  const dictation = await app.dictate();
  await wait(4000);
  expect(calls.abort).toHaveBeenCalledTimes(1);
  await app.say('there');
  expect(await dictation.finish()).toBe('there');
});

test('a second end does not end the next run', async () => {
  const { app, calls } = await scripted();
  const dictation = await app.dictate();
  calls.start.mockImplementation(() => {});
  await play(app, dictation, [end, end]);
  expect(calls.start).toHaveBeenCalledTimes(2);
});

test('the library is told to stop once, and is not started again until it has ended', async () => {
  const { app, calls } = await scripted();
  const dictation = await app.dictate();
  dictation.live.pause();
  dictation.live.pause();
  dictation.live.resume();
  await wait(500);
  expect([calls.stop.mock.calls.length, calls.start.mock.calls.length]).toEqual([1, 1]);
  await play(app, dictation, [end, quiet(0)]);
  expect(calls.start).toHaveBeenCalledTimes(2);
});

test.each([
  ['no-speech', 'silence'],
  ['speech-timeout', 'silence'],
  ['busy', 'busy'],
  ['network', 'network'],
  ['audio-capture', 'microphone'],
])('%s is retried three times, then fails and keeps the text', async (code, fault) => {
  const { app, calls } = await scripted();
  const dictation = await app.dictate();
  await app.say('kept');
  for (let run = 1; run <= 4; run += 1) {
    expect(dictation.phase().kind).toBe('listening');
    await play(app, dictation, [error(code), end, quiet(1500)]);
  }
  expect(dictation.phase()).toEqual({ kind: 'failed', fault });
  expect(calls.start).toHaveBeenCalledTimes(4);
  expect(app.phone.effects.getState()).toMatchObject({ cues: ['start', 'error'], isAwake: false });
  dictation.live.resume();
  await wait();
  await app.say('more');
  expect(await dictation.finish()).toBe('kept more');
});

test('any text gives three fresh retries', async () => {
  const { app } = await scripted();
  const dictation = await app.dictate();
  await play(app, dictation, [end, end, end, P('still here'), end, end, end]);
  expect(dictation.phase().kind).toBe('listening');
});

test('a restart after busy waits', async () => {
  const { app } = await scripted();
  await play(app, await app.dictate(), [error('busy'), end, quiet(100)]);
  expect(app.phone.listening).toBe(false);
  await wait(300);
  expect(app.phone.listening).toBe(true);
});

test.each([
  ['not-allowed', { kind: 'failed', fault: 'permission' }],
  ['service-not-allowed', { kind: 'failed', fault: 'service-off' }],
  ['language-not-supported', { kind: 'failed', fault: 'language' }],
  ['interrupted', { kind: 'paused' }],
])('%s is not retried, even when no end follows', async (code, phase) => {
  const { app, calls } = await scripted();
  const dictation = await app.dictate();
  await play(app, dictation, [P('so far'), error(code), quiet(2000)]);
  expect(dictation.phase()).toEqual(phase);
  expect(calls.start).toHaveBeenCalledTimes(1);
  expect(await dictation.finish()).toBe('so far');
});

test('events from a run that is over are ignored', async () => {
  const { app } = await scripted();
  const dictation = await app.dictate();
  await play(app, dictation, [
    P('once'),
    () => void dictation.live.pause(),
    quiet(2000),
    F('once'),
  ]);
  expect(await dictation.finish()).toBe('once');
});
