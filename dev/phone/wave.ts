const SAMPLES_PER_MS = 8;
const HEADER_BYTES = 44;

/** A soft hum of this length, as 8-bit mono WAV. */
export function humAsWave(durationMs: number): Uint8Array<ArrayBuffer> {
  const samples = Math.max(1, Math.round(durationMs)) * SAMPLES_PER_MS;
  const bytes = Uint8Array.from(
    { length: HEADER_BYTES + samples },
    (_, index) => 128 + 12 * Math.sin(index / 6) * Math.sin(index / 2500),
  );
  const view = new DataView(bytes.buffer);
  const rate = SAMPLES_PER_MS * 1000;
  // The two hex values are pairs of 16-bit fields: PCM and one channel, then 1 byte and 8 bits a sample.
  const header = [
    'RIFF',
    bytes.length - 8,
    'WAVE',
    'fmt ',
    16,
    0x10001,
    rate,
    rate,
    0x80001,
    'data',
    samples,
  ];
  header.forEach((field, index) => {
    if (typeof field === 'number') view.setUint32(index * 4, field, true);
    else bytes.set(new TextEncoder().encode(field), index * 4);
  });
  return bytes;
}

export function waveDurationMs(sizeBytes: number): number {
  return (sizeBytes - HEADER_BYTES) / SAMPLES_PER_MS;
}
