/** Whether a language is recognized on the phone itself. Only `certain` is a promise. */
export type OnDeviceSupport = 'certain' | 'downloadable' | 'absent' | 'unknown';

export type SpeechFault =
  | 'silence'
  | 'network'
  | 'busy'
  | 'microphone'
  | 'unresponsive'
  | 'interrupted'
  | 'permission'
  | 'service-off'
  | 'language';

/**
 * A partial replaces the one before it, and a final closes it. No partial is left open: a run
 * that dies still gives its words as a final. `end` comes exactly once, with the error if any.
 */
export type SpeechEvent =
  | { type: 'partial'; text: string }
  | { type: 'final'; text: string }
  | { type: 'end'; error: SpeechFault | null };

export interface SpeechRequest {
  locale: string;
  onDevice: boolean;
  /** Whether the recognizer should guess punctuation by itself. */
  addsPunctuation: boolean;
  hints: string[];
  /** A recording to hear in place of the microphone. */
  fileUri?: string;
}

export interface SpeechListener {
  onEvent(event: SpeechEvent): void;
  /** Loudness, from 0 to 1. */
  onLevel?(level: number): void;
}

export interface SpeechRun {
  /** Waits briefly for the last final, then ends. */
  stop(): void;
  /** Ends at once. */
  abort(): void;
}

export interface Recognizer {
  canHearFiles(): boolean;
  onDeviceSupport(locale: string): Promise<OnDeviceSupport>;
  downloadModel(locale: string): Promise<void>;
  requestPermission(onDevice: boolean): Promise<boolean>;
  start(request: SpeechRequest, listener: SpeechListener): SpeechRun;
}
