type GiveUp = () => Promise<unknown> | void;

/** Dictation, recording, playback and transcription share one audio session, so they take turns. */
export interface AudioFloor {
  /** Resolves when the last holder has let go. `giveUp` is how this one will be asked to. */
  take(giveUp: GiveUp): Promise<void>;
}

export function createAudioFloor(): AudioFloor {
  let holder: GiveUp | undefined;
  return {
    async take(giveUp) {
      const previous = holder;
      holder = giveUp;
      if (previous !== giveUp) await previous?.();
    },
  };
}
