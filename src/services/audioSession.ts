import type { PhoneSystem } from '../types';
import { createAlarm } from '../utils';

/** iOS rejects deactivation while the audio engine is still stopping. */
const DEACTIVATION_DELAY_MS = 500;

/** Stops the owner's use of audio. The function's identity also identifies the owner. */
type InterruptHandler = () => Promise<unknown> | void;

/** Exclusive access to audio for dictation, recording, playback and transcription. */
export interface AudioSession {
  /** Interrupts the current owner, and resolves when it has stopped. */
  acquire(onInterrupt: InterruptHandler): Promise<void>;
  /** Has no effect unless `onInterrupt` is the handler of the current owner. */
  release(onInterrupt: InterruptHandler): void;
}

export function createAudioSession(system: PhoneSystem): AudioSession {
  const deactivationTimer = createAlarm();
  let interruptOwner: InterruptHandler | undefined;

  return {
    async acquire(onInterrupt) {
      deactivationTimer.clear();
      const interruptPreviousOwner = interruptOwner;
      interruptOwner = onInterrupt;
      if (interruptPreviousOwner !== onInterrupt) await interruptPreviousOwner?.();
    },
    release(onInterrupt) {
      if (interruptOwner !== onInterrupt) return;
      interruptOwner = undefined;
      deactivationTimer.set(DEACTIVATION_DELAY_MS, system.deactivateAudioSession);
    },
  };
}
