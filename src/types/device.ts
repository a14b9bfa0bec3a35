import type { Recorder, RecordingFiles, Speaker } from './audio';
import type { Recognizer } from './speech';

export type Unsubscribe = () => void;

/** `fraction` is the completed share of the operation, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** State that can be read and watched. A zustand store is one. */
export interface Observable<State> {
  getState(): State;
  getInitialState(): State;
  subscribe(listener: (state: State, previous: State) => void): Unsubscribe;
}

export type SqlValue = string | number | null;

export interface Sql {
  /** Runs several statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface OutgoingFile {
  name: string;
  uri: string;
}

export interface PickedFile {
  sizeBytes: number;
  bytes(): Promise<Uint8Array>;
  /** Removes the picker's copy, never the user's own file. */
  release(): void;
}

/** Files on their way into and out of the app. They live in its cache. */
export interface Transfers {
  create(name: string): OutgoingFile & { append(text: string): void };
  copy(uri: string, name: string): Promise<OutgoingFile>;
  pick(): Promise<PickedFile | null>;
  /** Removes the files made before `time`. */
  sweep(time: number): void;
}

export type FileKind = 'text' | 'backup' | 'audio';

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  canShareFiles(): Promise<boolean>;
  shareFile(file: OutgoingFile, kind: FileKind): Promise<void>;
}

export interface Authenticator {
  hasPasscode(): Promise<boolean>;
  /** Face or fingerprint, with the passcode as the fallback. */
  prompt(reason: string): Promise<boolean>;
}

export type Presence = 'active' | 'inactive' | 'background';

export type Cue = 'start' | 'pause' | 'stop' | 'error';

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface PhoneSystem {
  newId(): string;
  languageTags(): string[];
  firstWeekday(): Weekday;
  isOnline(): Promise<boolean>;
  openSettings(): Promise<void>;
  vibrate(cue: Cue): void;
  keepAwake(isOn: boolean): void;
  /** Lets other apps resume the playback that this app interrupted. */
  deactivateAudioSession(): void;
  /** Keeps the window out of Android's app switcher and screenshots. */
  shieldScreen(isOn: boolean): void;
}

/** Everything that the app asks of the phone. Each entry point builds one. */
export interface Device {
  openDatabase(): Promise<Sql>;
  recognizer: Recognizer;
  recorder: Recorder;
  speaker: Speaker;
  recordings: RecordingFiles;
  transfers: Transfers;
  sharing: Sharing;
  authenticator: Authenticator;
  presence: Observable<Presence>;
  system: PhoneSystem;
}
