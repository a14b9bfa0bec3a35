/** Mono AAC. Android's recognizer does not resample, so there it is recorded at the rate it hears. */
export const MEMO_FORMATS = {
  android: { sampleRate: 16_000, bitRate: 32_000 },
  ios: { sampleRate: 44_100, bitRate: 64_000 },
} as const;
