import * as fc from 'fast-check';
import { discardPhones, launch, wait } from '../support/app';

const step = fc.oneof(
  { weight: 8, arbitrary: fc.constant(['word']) },
  { weight: 3, arbitrary: fc.constant(['breath']) },
  { weight: 3, arbitrary: fc.constant(['resume']) },
  fc.constantFrom(['pause'], ['leave'], ['kill']),
  fc.tuple(fc.constant('idle'), fc.integer({ min: 1, max: 5000 })),
  fc.tuple(
    fc.constant('error'),
    fc.constantFrom(
      'no-speech',
      'busy',
      'network',
      'audio-capture',
      'interrupted',
      'service-not-allowed',
    ),
  ),
);

/** Plays the steps, and keeps its own account of what was said and for how long. */
async function play(app, dictation, os, steps) {
  const { phone } = app;
  const account = { said: [], settled: 0, listenedMs: 0, wasKilled: false };
  const open = () =>
    account.said
      .slice(account.settled)
      .map(({ word }) => word)
      .join(' ');
  const settle = () => (account.settled = account.said.length);
  const lead = () => (os === 'ios18' && account.settled ? ' ' : '');

  async function pass(ms) {
    if (dictation.phase().kind === 'listening') account.listenedMs += ms;
    await wait(ms);
  }

  for (const [kind, detail] of steps) {
    if (kind === 'kill') return { ...account, wasKilled: true };
    if (kind === 'idle') await pass(detail);
    if (kind === 'resume') dictation.live.resume();
    if (kind === 'pause') await dictation.live.pause().then(settle);
    if (kind === 'leave') await app.leaveFor(700).then(settle);
    if (kind === 'word' && phone.listening) {
      account.said.push({ word: `w${account.said.length}x`, at: Date.now() });
      phone.partial(lead() + open());
      await pass(250);
    }
    if (kind === 'breath' && phone.listening && open()) {
      if (os === 'ios17') await pass(2000);
      else settle(phone.final(lead() + open()));
    }
    if (kind === 'error' && phone.listening) {
      phone.error(detail);
      settle(phone.end());
    }
    await wait();
  }
  return account;
}

test.each(['ios18', 'ios17', 'android13', 'android12'])(
  'whatever happens on %s, each word lands once and in order',
  (os) =>
    fc.assert(
      fc
        .asyncProperty(
          fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }),
          fc.boolean(),
          async (steps, isAppend) => {
            let app = await launch({ os });
            await app.preferences.change({ spokenPunctuation: false, networkConsents: ['en-US'] });
            const dictation = await app.dictate(isAppend ? await app.write('before') : null);
            const { said, settled, listenedMs, wasKilled } = await play(app, dictation, os, [
              ['word'],
              ...steps,
            ]);
            expect(said).not.toEqual([]);
            const olderThanASecond = said.filter(({ at }) => Date.now() - at >= 1000).length;
            if (!wasKilled) await dictation.finish();
            app = await app.relaunch();

            const [body = ''] = await app.bodies();
            const kept = body.match(/w\d+x/g) ?? [];
            expect(body).toBe(
              [
                ...(isAppend ? ['before'] : []),
                ...said.slice(0, kept.length).map(({ word }) => word),
              ].join(' '),
            );
            expect(kept.length).toBeGreaterThanOrEqual(
              wasKilled ? Math.max(settled, olderThanASecond) : said.length,
            );
            for (const { dictationMs } of await app.list()) {
              expect(dictationMs).toBeLessThanOrEqual(listenedMs);
              expect(dictationMs).toBeGreaterThanOrEqual(listenedMs - (wasKilled ? 1000 : 0));
            }
          },
        )
        .afterEach(() => {
          jest.clearAllTimers();
          discardPhones();
        }),
      { numRuns: 30 },
    ),
);
