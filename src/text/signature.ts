/*
 * A signature is a Bloom filter over every run of one to four characters within a text's words.
 * It can say that a term is certainly absent without reading the text. Signatures are stored,
 * so a change to the hash needs a migration that rebuilds them.
 */
const LONGEST_RUN = 4;
const SPACE_CODE = 32;
const CHARACTERS_PER_BYTE = 2;
const SMALLEST_BYTES = 16;

function hashRuns(words: string, visit: (hash: number) => void): void {
  for (let start = 0; start < words.length; start += 1) {
    const end = Math.min(start + LONGEST_RUN, words.length);
    let hash = 0;
    for (let at = start; at < end; at += 1) {
      const code = words.charCodeAt(at);
      if (code === SPACE_CODE) break;
      hash = Math.imul(hash ^ code, 0x9e3779b1);
      hash ^= hash >>> 15;
      visit(hash >>> 2);
    }
  }
}

/** `words` is folded and separated by spaces. */
export function signatureOf(words: string): Uint8Array {
  const signature = new Uint8Array(SMALLEST_BYTES + Math.ceil(words.length / CHARACTERS_PER_BYTE));
  hashRuns(words, (hash) => {
    signature[(hash >>> 3) % signature.length]! |= 1 << (hash & 7);
  });
  return signature;
}

/** A test that passes every signature whose text holds all the terms, and few others. */
export function signatureTest(terms: readonly string[]): (signature: Uint8Array) => boolean {
  const hashes: number[] = [];
  hashRuns(terms.join(' '), (hash) => hashes.push(hash));
  // The run that ruled out the last note is the likeliest to rule out the next.
  let rarest = hashes[0] ?? 0;
  const lacks = (signature: Uint8Array, hash: number): boolean =>
    (signature[(hash >>> 3) % signature.length]! & (1 << (hash & 7))) === 0;
  return (signature) => {
    if (lacks(signature, rarest)) return false;
    const missing = hashes.find((hash) => lacks(signature, hash));
    rarest = missing ?? rarest;
    return missing === undefined;
  };
}
