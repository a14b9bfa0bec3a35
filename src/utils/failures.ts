import { formatNumber } from './format';

/** Something that the app declines to do, with a message written for the user. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly heading?: string,
  ) {
    super(message);
  }
}

// SQLite, iOS and Android each word it differently.
const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|no space|enough space/i;

export function explainFailure(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof Refusal) return message;
  if (FULL_DISK.test(message))
    return 'This phone is out of storage. Free some space and try again.';
  return `Please try again. The phone reported: ${message}`;
}

export function requireLength(text: { length: number }, limit: number, what: string): void {
  if (text.length > limit) {
    throw new Refusal(`A ${what} can have at most ${formatNumber(limit)} characters.`);
  }
}
