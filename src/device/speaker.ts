import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import type { Speaker } from '../types';
import { orAfter } from '../utils';

const LOAD_TIMEOUT_MS = 3000;

function disposePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  player.pause();
  // `release` alone leaves the player in the native module's registry.
  player.remove();
  player.release();
}

/** Null if the player rejects the file. */
async function load(uri: string): Promise<AudioPlayer | null> {
  // Otherwise iOS ends the audio session just after a pause, and with it a dictation that has begun.
  const player = createAudioPlayer({ uri }, { updateInterval: 200, keepAudioSessionActive: true });
  const settled = new Promise<AudioStatus | null>((resolve) => {
    player.addListener(
      'playbackStatusUpdate',
      (status) => (status.isLoaded || status.error) && resolve(status),
    );
  });
  const status = await orAfter(LOAD_TIMEOUT_MS, null, settled);
  if (player.isLoaded && !status?.error) return player;
  disposePlayer(player);
  if (!status) throw new Error('The audio player did not answer.');
  return null;
}

export const speaker: Speaker = {
  async measure(uri) {
    const player = await load(uri);
    if (!player) return null;
    const durationMs = Math.round(player.duration * 1000);
    disposePlayer(player);
    return durationMs;
  },
  async play(uri, fromMs, onReading) {
    // Dictation leaves iOS in a mode in which playback is quiet.
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    const player = await load(uri);
    if (!player) throw new Error('This recording cannot be played.');
    const seek = (positionMs: number): Promise<void> => player.seekTo(positionMs / 1000, 0, 0);
    await seek(fromMs);
    player.addListener('playbackStatusUpdate', (status) =>
      onReading({
        // After a seek, each of these flags can briefly report a pause, so all three are checked.
        isPlaying: status.playing || status.isBuffering || !player.paused,
        hasEnded: status.didJustFinish,
        hasFailed: !!status.error,
        positionMs: status.currentTime * 1000,
      }),
    );
    player.play();
    return { seek, close: () => disposePlayer(player) };
  },
};
