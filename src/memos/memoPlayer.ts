import { createStore } from 'zustand/vanilla';
import type { Observable, Sound, SoundReading, Speaker } from '../types';

export interface PlayerState {
  isPlaying: boolean;
  positionMs: number;
  hasFailed: boolean;
}

export interface MemoPlayer extends Observable<PlayerState> {
  play(): Promise<void>;
  pause(): void;
  seek(positionMs: number): Promise<void>;
}

/** One stretch of playing, from Play to the next pause. */
interface Turn {
  sound?: Sound;
  hasBegun?: boolean;
}

/** It holds the speaker only while it plays. `prepare` gives the address of the audio. */
export function createMemoPlayer(speaker: Speaker, prepare: () => Promise<string>): MemoPlayer {
  const store = createStore<PlayerState>(() => ({
    isPlaying: false,
    positionMs: 0,
    hasFailed: false,
  }));
  let turn: Turn | null = null;

  function pause(): void {
    const sound = turn?.sound;
    turn = null;
    sound?.close();
    store.setState({ isPlaying: false });
  }

  function follow(
    current: Turn,
    { isPlaying, hasEnded, hasFailed, positionMs }: SoundReading,
  ): void {
    if (current !== turn) return;
    current.hasBegun ||= isPlaying;
    if (!current.hasBegun && !hasEnded && !hasFailed) return;
    store.setState({ positionMs: hasEnded ? 0 : positionMs, hasFailed });
    // The system pauses it too, for a call or when headphones come out.
    if (!isPlaying || hasEnded || hasFailed) pause();
  }

  return {
    ...store,
    pause,
    async play() {
      if (turn) return;
      const current: Turn = (turn = {});
      store.setState({ isPlaying: true, hasFailed: false });
      try {
        const uri = await prepare();
        if (current !== turn) return;
        current.sound = await speaker.play(uri, store.getState().positionMs, (reading) =>
          follow(current, reading),
        );
        if (current !== turn) current.sound.close();
      } catch (error) {
        pause();
        throw error;
      }
    },
    async seek(positionMs) {
      store.setState({ positionMs });
      await turn?.sound?.seek(positionMs);
    },
  };
}
