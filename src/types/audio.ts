export interface RecorderReading {
  isRecording: boolean;
  /** The system has ended the recording, so it cannot be resumed. */
  hasFailed: boolean;
  durationMs: number;
  /** Loudness, from 0 to 1. */
  level: number;
}

export interface Recorder {
  requestPermission(): Promise<boolean>;
  /** Starts a new file. */
  start(): Promise<void>;
  pause(): void;
  resume(): void;
  read(): RecorderReading;
  /** Finishes the file and gives its address. */
  stop(): Promise<string | null>;
}

export interface SoundReading {
  isPlaying: boolean;
  hasEnded: boolean;
  hasFailed: boolean;
  positionMs: number;
}

export interface Sound {
  seek(positionMs: number): Promise<void>;
  close(): void;
}

export interface Speaker {
  play(uri: string, fromMs: number, onReading: (reading: SoundReading) => void): Promise<Sound>;
  /** A recording's length, or null if it cannot be played. Rejects if the player gives no answer. */
  measure(uri: string): Promise<number | null>;
}

/** The memo folder. Paths are relative to the document folder. */
export interface RecordingFiles {
  /** Takes in a finished recording and gives its path. */
  adopt(uri: string): Promise<string>;
  list(): Promise<string[]>;
  find(path: string): Promise<{ uri: string; sizeBytes: number } | null>;
  remove(path: string): Promise<void>;
}
