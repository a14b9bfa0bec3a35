import { nearestLanguage } from '../../src/settings';
import { launch, wait } from '../support/app';

async function outcome(conditions, settings = {}) {
  const app = await launch(conditions);
  await app.preferences.change(settings);
  const { phase, privacy } = (await app.dictate()).live.getState();
  return [
    privacy,
    phase.obstacle?.kind ?? (app.phone.run().requiresOnDeviceRecognition ? 'local' : 'remote'),
  ];
}

const agreed = { networkConsents: ['en-US'] };
const toggleOff = { preferOnDevice: false };

test.each([
  [{}, {}, 'on-device', 'local'],
  [{ os: 'android13' }, {}, 'on-device', 'local'],
  [{}, toggleOff, 'not-preferred', 'remote'],
  [{ online: false }, toggleOff, 'on-device', 'local'],
  [{ onDevice: false }, {}, 'unavailable', 'consent'],
  [{ onDevice: false }, agreed, 'unavailable', 'remote'],
  [{ onDevice: false }, { ...agreed, locale: 'de-DE' }, 'unavailable', 'consent'],
  [{ onDevice: false, online: false }, agreed, 'unavailable', 'offline'],
  [{ os: 'android12' }, {}, 'unavailable', 'consent'],
  [{ os: 'android12', online: false }, {}, 'unavailable', 'consent'],
  [{ os: 'android12', online: false }, agreed, 'unavailable', 'local'],
  [{ micAllowed: false }, {}, 'on-device', 'permission'],
])('phone %j, settings %j: %s, %s', async (conditions, settings, ...expected) => {
  expect(await outcome(conditions, settings)).toEqual(expected);
});

test('where support is unknown, being offline blocks only after a try has failed', async () => {
  const app = await launch({ os: 'android12', online: false, onDevice: false });
  await app.dictations.allowNetwork();
  const dictation = await app.dictate();
  await wait(5000);
  expect(dictation.phase()).toEqual({ kind: 'blocked', obstacle: { kind: 'offline' } });
});

test.each([
  ['hangs', () => new Promise(() => {})],
  ['rejects', () => Promise.reject(new Error('error_14'))],
])('an Android query that %s promises nothing', async (_, query) => {
  const app = await launch({ os: 'android13' });
  app.phone.speechLibrary.getSupportedLocales = query;
  const dictation = await app.dictate();
  await wait(2000);
  expect(dictation.phase().obstacle).toEqual({ kind: 'consent', canDownload: false });
});

test('Android offers its model, and is on-device once it has it', async () => {
  const app = await launch({ os: 'android13', onDevice: false });
  const dictation = await app.dictate();
  expect(dictation.phase().obstacle).toEqual({ kind: 'consent', canDownload: true });
  await app.dictations.downloadModel();
  dictation.live.resume();
  await wait();
  expect(dictation.live.getState().privacy).toBe('on-device');
});

test('on-device dictation asks for the microphone alone', async () => {
  const app = await launch();
  const askForSpeech = jest.spyOn(app.phone.speechLibrary, 'requestPermissionsAsync');
  await app.dictate();
  expect([app.phone.listening, askForSpeech.mock.calls]).toEqual([true, []]);
});

test('a granted permission is not requested again', async () => {
  const app = await launch({ os: 'android13' });
  const requestSpy = jest.spyOn(app.phone.speechLibrary, 'requestMicrophonePermissionsAsync');
  await (await app.dictate()).finish();
  await app.dictate();
  expect(app.phone.listening).toBe(true);
  expect(requestSpy).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios18', 'zh-CN', undefined],
  ['android13', 'cmn-Hans-CN', { EXTRA_MASK_OFFENSIVE_WORDS: false }],
  ['android12', 'cmn-Hans-CN', undefined],
])('%s gets its own tag and options, and the vocabulary', async (os, lang, intentOptions) => {
  const app = await launch({ os });
  await app.preferences.change({ locale: 'zh-CN', networkConsents: ['zh-CN'] });
  await app.preferences.addTerm(' Siobhán ');
  await app.dictate();
  expect(app.phone.run()).toMatchObject({
    lang,
    contextualStrings: ['Siobhán'],
    addsPunctuation: false,
    continuous: true,
    interimResults: true,
  });
  expect(app.phone.run().androidIntentOptions).toEqual(intentOptions);
});

test('the vocabulary holds 100 different entries', async () => {
  const { preferences } = await launch();
  for (let count = 0; count < 99; count += 1) await preferences.addTerm(`Term ${count}`);
  await expect(preferences.addTerm('term 5')).rejects.toThrow('already');
  await preferences.addTerm('Last');
  await expect(preferences.addTerm('One more')).rejects.toThrow('up to 100');
});

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
  ['de-LU', 'de-DE'],
  ['zh-Hans-CN', 'zh-CN'],
  ['zh-Hant', 'zh-TW'],
  ['sw-KE', 'en-US'],
])('a phone set to %s dictates in %s', (phone, expected) => {
  expect(nearestLanguage([phone])).toBe(expected);
});
