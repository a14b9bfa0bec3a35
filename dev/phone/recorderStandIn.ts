import type { Recorder } from '../../src/types';
import type { ConditionStore } from './conditions';
import { speechLoudness } from './voice';
import { humAsWave } from './wave';

/** Records a hum as long as the memo. `store` keeps the file and gives its address. */
export function createRecorderStandIn(
  conditions: ConditionStore,
  store: (wave: Uint8Array<ArrayBuffer>) => string,
): Recorder {
  let isOpen = false;
  let since: number | null = null;
  let bankedMs = 0;
  const durationMs = (): number => bankedMs + (since === null ? 0 : performance.now() - since);

  function pause(): void {
    bankedMs = durationMs();
    since = null;
  }

  function resume(): void {
    since ??= performance.now();
  }

  return {
    pause,
    resume,
    requestPermission: async () => conditions.getState().micAllowed,
    read: () => ({
      isRecording: since !== null,
      hasFailed: false,
      durationMs: durationMs(),
      level: speechLoudness(durationMs()),
    }),
    async start() {
      isOpen = true;
      resume();
    },
    async stop() {
      if (!isOpen) return null;
      pause();
      const uri = store(humAsWave(bankedMs));
      isOpen = false;
      bankedMs = 0;
      return uri;
    },
  };
}
