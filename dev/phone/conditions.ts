import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Conditions {
  os: 'ios18' | 'ios17' | 'android13' | 'android12';
  /** When false, only `phone.partial` and its kin make speech. */
  autoSpeak: boolean;
  /** What is spoken when a dictation starts, an utterance to a line. */
  script: string;
  realMicrophone: boolean;
  micAllowed: boolean;
  onDevice: boolean;
  online: boolean;
  foreground: boolean;
  /** iOS with the app switcher or a system prompt over the app. */
  inactive: boolean;
  passcode: boolean;
  canShare: boolean;
  unlock: 'ask' | 'pass' | 'cancel';
}

export type ConditionStore = StoreApi<Conditions>;

const SCRIPT = [
  'the crossing took longer than anyone had promised period',
  'by noon the coast was a pencil line comma and by two it was gone period',
  'new paragraph did she regret leaving question mark',
].join('\n');

export function createConditions(): ConditionStore {
  return createStore<Conditions>(() => ({
    os: 'ios18',
    autoSpeak: true,
    script: SCRIPT,
    realMicrophone: false,
    micAllowed: true,
    onDevice: true,
    online: true,
    foreground: true,
    inactive: false,
    passcode: true,
    canShare: true,
    unlock: 'ask',
  }));
}
