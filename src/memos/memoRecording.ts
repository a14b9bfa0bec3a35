import { createStore } from 'zustand/vanilla';
import type { Device, Observable } from '../types';
import { createQueue, until } from '../utils';
import type { Take } from './recordingFiles';

const POLL_MS = 100;

export interface RecordingState {
  /** `interrupted` is a pause that the system made, for a call, and may end by itself. */
  phase: 'starting' | 'refused' | 'recording' | 'paused' | 'interrupted' | 'ended';
  durationMs: number;
}

export interface MemoRecording extends Observable<RecordingState> {
  level: Observable<{ value: number }>;
  /** Null if the user cancelled or nothing began, and `failed` if no playable audio came of it. */
  finished: Promise<Take | 'failed' | null>;
  /** Starts recording, or carries on. */
  resume(): void;
  pause(): void;
  stop(): Promise<void>;
  cancel(): Promise<void>;
}

export function createMemoRecording(
  {
    recorder,
    recordings,
    speaker,
    presence,
    system,
  }: Pick<Device, 'recorder' | 'recordings' | 'speaker' | 'presence' | 'system'>,
  acquireAudioSession: () => Promise<void>,
): MemoRecording {
  const store = createStore<RecordingState>(() => ({ phase: 'starting', durationMs: 0 }));
  const level = createStore(() => ({ value: 0 }));
  const phase = (): RecordingState['phase'] => store.getState().phase;
  const inTurn = createQueue();
  let poller: ReturnType<typeof setInterval> | undefined;
  let finish: (result: Awaited<MemoRecording['finished']>) => void;

  function poll(): void {
    const { isRecording, hasFailed, durationMs, level: value } = recorder.read();
    if (hasFailed) return void end(true);
    // After a call, iOS may resume a recording that the user had paused.
    if (phase() === 'paused') return isRecording ? recorder.pause() : undefined;
    store.setState({
      phase: isRecording ? 'recording' : 'interrupted',
      durationMs: Math.max(durationMs, store.getState().durationMs),
    });
    if (isRecording) level.setState({ value });
  }

  async function closeFile(isWanted: boolean): Promise<Take | null> {
    // Stopping sets the recorder's duration to zero.
    const durationMs = Math.round(
      Math.max(recorder.read().durationMs, store.getState().durationMs),
    );
    const uri = await recorder.stop();
    if (!uri) return null;
    const filePath = await recordings.adopt(uri);
    const file = isWanted ? await recordings.find(filePath) : null;
    const isPlayable =
      file?.sizeBytes && (!recorder.read().hasFailed || (await speaker.measure(file.uri)));
    if (isPlayable) return { filePath, durationMs, sizeBytes: file.sizeBytes };
    await recordings.remove(filePath);
    return null;
  }

  async function openFile(): Promise<boolean> {
    if (!(await recorder.requestPermission())) return false;
    // Android's permission dialog puts the app in the background, where the microphone is mute.
    await until(presence, (now) => now !== 'background');
    await acquireAudioSession();
    if (phase() !== 'starting') return false;
    await recorder.start();
    return true;
  }

  async function start(): Promise<void> {
    if (phase() !== 'starting') return;
    const isOpen = await openFile().catch(() =>
      closeFile(false).then(
        () => false,
        () => false,
      ),
    );
    if (phase() !== 'starting') return;
    store.setState({ phase: isOpen ? 'recording' : 'refused' });
    system.vibrate(isOpen ? 'start' : 'error');
    if (isOpen) poller = setInterval(poll, POLL_MS);
  }

  async function end(keeps: boolean): Promise<void> {
    if (phase() === 'ended') return inTurn(async () => {});
    const isWanted = keeps && poller !== undefined;
    clearInterval(poller);
    store.setState({ phase: 'ended' });
    // A file that cannot be closed stays in the folder, where the next launch looks for it.
    const take = await inTurn(() => closeFile(isWanted)).catch(() => null);
    system.vibrate(isWanted && !take ? 'error' : 'stop');
    finish(isWanted ? (take ?? 'failed') : null);
  }

  /** A recorder that will not obey is stopped, which saves what it has. */
  function command(action: () => void, next: 'recording' | 'paused'): void {
    try {
      action();
      store.setState({ phase: next });
      system.vibrate(next === 'paused' ? 'pause' : 'start');
    } catch {
      void end(true);
    }
  }

  return {
    ...store,
    level,
    finished: new Promise((resolve) => (finish = resolve)),
    stop: () => end(true),
    cancel: () => end(false),
    pause() {
      if (phase() === 'recording') command(recorder.pause, 'paused');
    },
    resume() {
      if (phase() === 'paused' || phase() === 'interrupted')
        return command(recorder.resume, 'recording');
      if (phase() === 'refused') store.setState({ phase: 'starting' });
      void inTurn(start);
    },
  };
}
