import type { Obstacle } from '../dictation';
import type { RunningApp } from '../hooks';
import { languageName } from '../settings';
import type { Command } from '../stores';
import type { IconName } from '../theme';
import type { SpeechFault } from '../types';
import { formatNumber, LIMITS } from '../utils';

export const FAULT_MESSAGES: Record<SpeechFault, string> = {
  silence: 'No speech was heard for a while.',
  network: 'The speech service could not be reached. Check your connection.',
  busy: 'The speech service is busy. Another app may be using it.',
  microphone:
    'The microphone could not be used. Check your headset, and close other apps that record.',
  unresponsive: 'The speech service stopped answering.',
  interrupted: 'It was interrupted before the end.',
  permission: 'Sayleaf is not allowed to use the microphone or speech recognition.',
  'service-off':
    'Speech recognition is turned off on this phone. Turn on Dictation or voice input in its settings.',
  language: 'This phone cannot recognize the chosen language.',
};

export const NOTE_FULL = {
  title: 'This note is full',
  message: `A note holds up to ${formatNumber(LIMITS.body)} characters. The words that did not fit are in a new note.`,
};

export interface ObstacleMessage {
  icon: IconName;
  title: string;
  message: string;
  commands: Command[];
}

/** What keeps the phone from listening, and the ways past it. They end in `retry`. */
export function explainObstacle(
  { dictations, preferences, openPhoneSettings }: RunningApp,
  obstacle: Obstacle,
  retry: () => unknown,
): ObstacleMessage {
  const language = languageName(preferences.getState().locale);
  const tryAgain = { label: 'Try again', run: retry };
  switch (obstacle.kind) {
    case 'permission':
      return {
        icon: 'micOff',
        title: 'Sayleaf cannot hear you',
        message:
          'It needs permission to use the microphone, and speech recognition if your phone lists that. You can allow it in the phone’s settings.',
        commands: [{ label: 'Open settings', run: openPhoneSettings }, tryAgain],
      };
    case 'offline':
      return {
        icon: 'offline',
        title: 'This language needs a connection on this device.',
        message: 'A voice memo works offline, and can be transcribed once you are connected.',
        commands: [tryAgain],
      };
    case 'consent': {
      const download = {
        label: 'Download language',
        run: () => dictations.downloadModel().then(retry),
      };
      const aboutDownload = obstacle.canDownload
        ? ' Downloading the language keeps it on the phone, and can take a few minutes.'
        : '';
      return {
        icon: 'cloud',
        title: 'Let audio leave this phone?',
        message: `This phone cannot promise to recognize ${language} by itself, so what you say may go to Apple, Google or the phone’s maker.${aboutDownload}`,
        commands: [
          ...(obstacle.canDownload ? [download] : []),
          { label: 'Allow for this language', run: () => dictations.allowNetwork().then(retry) },
        ],
      };
    }
  }
}
