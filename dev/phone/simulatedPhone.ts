import { createStore } from 'zustand/vanilla';
import { createRecognizer } from '../../src/device/recognizer';
import type { SpeechLibrary } from '../../src/device/speechLibrary';
import type { Cue, Device, Observable, PhoneSystem, Presence, Sharing } from '../../src/types';
import { createConditions, type Conditions, type ConditionStore } from './conditions';
import { createRecorderStandIn } from './recorderStandIn';
import { createSpeechStandIn, type SpeechStandIn } from './speechStandIn';

/** What the simulated phone borrows from the place where it runs: a browser, or Node. */
export interface Host extends Pick<
  Device,
  'openDatabase' | 'speaker' | 'recordings' | 'transfers'
> {
  sharing: Omit<Sharing, 'canShareFiles'>;
  system: Pick<PhoneSystem, 'newId' | 'languageTags' | 'firstWeekday'>;
  storeRecording(wave: Uint8Array<ArrayBuffer>): string;
  /** Lets a real speech library take the stand-in's place. */
  wrapSpeech?(standIn: SpeechLibrary, conditions: ConditionStore): SpeechLibrary;
}

/** What the app has done to the phone. */
export interface Effects {
  cues: Cue[];
  isAwake: boolean;
  isShielded: boolean;
  audioDeactivationCount: number;
  settingsOpened: number;
  unlockPrompts: number;
  prompt: { reason: string; answer(passes: boolean): void } | null;
}

/** The handle that the dev panel and the tests share. In a browser it is `globalThis.phone`. */
export interface Phone extends Omit<SpeechStandIn, 'library'> {
  readonly listening: boolean;
  set(conditions: Partial<Conditions>): void;
  conditions: Observable<Conditions>;
  effects: Observable<Effects>;
  speechLibrary: SpeechLibrary;
  device: Device;
}

export function createSimulatedPhone(host: Host): Phone {
  const conditions = createConditions();
  const now = conditions.getState;
  const { library, ...speech } = createSpeechStandIn(conditions);
  const effects = createStore<Effects>(() => ({
    cues: [],
    isAwake: false,
    isShielded: false,
    audioDeactivationCount: 0,
    settingsOpened: 0,
    unlockPrompts: 0,
    prompt: null,
  }));

  const presence = createStore<Presence>(() => 'active');
  conditions.subscribe(({ foreground, inactive }) => {
    const shown = inactive ? 'inactive' : 'active';
    presence.setState(foreground ? shown : 'background');
  });

  async function prompt(reason: string): Promise<boolean> {
    effects.setState(({ unlockPrompts }) => ({ unlockPrompts: unlockPrompts + 1 }));
    if (now().unlock !== 'ask') return now().unlock === 'pass';
    const passes = await new Promise<boolean>((answer) =>
      effects.setState({ prompt: { reason, answer } }),
    );
    effects.setState({ prompt: null });
    return passes;
  }

  const device: Device = {
    ...host,
    presence,
    recognizer: createRecognizer(host.wrapSpeech?.(library, conditions) ?? library, {
      iosHearsOnDevice: async () => now().onDevice && !now().realMicrophone,
      system() {
        const { os } = now();
        return os === 'ios17' || os === 'ios18' ? 'ios' : os;
      },
    }),
    recorder: createRecorderStandIn(conditions, host.storeRecording),
    sharing: { ...host.sharing, canShareFiles: async () => now().canShare },
    authenticator: { prompt, hasPasscode: async () => now().passcode },
    system: {
      ...host.system,
      isOnline: async () => now().online,
      openSettings: async () =>
        effects.setState(({ settingsOpened }) => ({ settingsOpened: settingsOpened + 1 })),
      vibrate: (cue) => effects.setState(({ cues }) => ({ cues: [...cues, cue] })),
      keepAwake: (isAwake) => effects.setState({ isAwake }),
      deactivateAudioSession: () =>
        effects.setState((state) => ({ audioDeactivationCount: state.audioDeactivationCount + 1 })),
      shieldScreen: (isShielded) => effects.setState({ isShielded }),
    },
  };

  // Assigned, not spread: the compiled spread would read the getter once.
  const live = {
    get listening() {
      return speech.run() !== null;
    },
  };
  const set: Phone['set'] = (changes) => conditions.setState(changes);
  return Object.assign(live, speech, { conditions, effects, device, set, speechLibrary: library });
}
