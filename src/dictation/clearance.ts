import type { Device, Settings, SpeechRequest } from '../types';
import { until } from '../utils';
import { compileSpokenTable, type SpokenLanguage } from './spokenLanguage';
import { spokenTableFor } from './spokenLanguages';

/** What the banner may say. Only `on-device` promises that no audio leaves the phone. */
export type SpeechPrivacy = 'on-device' | 'unavailable' | 'not-preferred';

export type Obstacle =
  { kind: 'permission' | 'offline' } | { kind: 'consent'; canDownload: boolean };

export interface SpeechPlan {
  request: SpeechRequest;
  language: SpokenLanguage | null;
  /** Offline, on a phone that cannot say whether that will work. */
  isOfflineAttempt: boolean;
}

export type Clearance = { privacy: SpeechPrivacy } & (
  { obstacle: Obstacle } | { plan: SpeechPlan }
);

/** The one rule for where speech may be recognized, for the microphone and for memos alike. */
export async function clearSpeech(
  { recognizer, system, presence }: Pick<Device, 'recognizer' | 'system' | 'presence'>,
  settings: Settings,
): Promise<Clearance> {
  const { locale, preferOnDevice, spokenPunctuation } = settings;
  const [support, isOnline] = await Promise.all([
    recognizer.onDeviceSupport(locale),
    system.isOnline(),
  ]);
  const isCertain = support === 'certain' && (preferOnDevice || !isOnline);
  const isOfflineAttempt = !isOnline && support === 'unknown';
  const doubt = preferOnDevice || !isOnline ? 'unavailable' : 'not-preferred';
  const privacy = isCertain ? 'on-device' : doubt;

  if (!isCertain && !isOnline && !isOfflineAttempt)
    return { privacy, obstacle: { kind: 'offline' } };
  if (!isCertain && preferOnDevice && !settings.networkConsents.includes(locale)) {
    return { privacy, obstacle: { kind: 'consent', canDownload: support === 'downloadable' } };
  }
  const onDevice = isCertain || isOfflineAttempt;
  if (!(await recognizer.requestPermission(onDevice)))
    return { privacy, obstacle: { kind: 'permission' } };
  // Android's permission dialog puts the app in the background, where the microphone is mute.
  await until(presence, (now) => now !== 'background');

  return {
    privacy,
    plan: {
      request: {
        locale,
        onDevice,
        addsPunctuation: !spokenPunctuation,
        hints: settings.vocabulary,
      },
      language: spokenPunctuation ? compileSpokenTable(spokenTableFor(locale)) : null,
      isOfflineAttempt,
    },
  };
}
