import type { core } from 'zod/mini';
import type { PickedFile } from '../types';
import { Refusal } from '../utils';
import { backupSchema, FORMAT_VERSION, LARGEST_BACKUP_BYTES, type Backup } from './format';

function refuse(cause: string): never {
  throw new Refusal(`${cause} Nothing was changed.`, 'Backup file not recognized');
}

function decode(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut inside a character is reported as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return refuse('The file is not UTF-8 text.');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const [first] = /\S/.exec(text) ?? refuse('The file is empty.');
    return refuse(first === '{' ? 'The file is cut short or damaged.' : 'The file is not JSON.');
  }
}

function causeOf(issue: core.$ZodIssue): string {
  const { path, input } = issue;
  if (path[0] === 'formatVersion' && typeof input === 'number' && input > FORMAT_VERSION) {
    return 'It was made by a newer version of Sayleaf. Update the app to import it.';
  }
  if (path.length === 0) return 'The file holds something other than a backup.';
  const field = path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('');
  const ownFault =
    issue.code === 'custom' && (issue.params?.fault ?? (input ? 'is too long' : 'is empty'));
  return `The field ${field.slice(1)} ${ownFault || (input === undefined ? 'is missing' : 'is not valid')}.`;
}

/** The whole file, validated, or a refusal that names the cause. */
export async function readBackup(file: Pick<PickedFile, 'sizeBytes' | 'bytes'>): Promise<Backup> {
  if (file.sizeBytes > LARGEST_BACKUP_BYTES)
    refuse(`The file is over ${LARGEST_BACKUP_BYTES / 1e6} MB.`);
  const result = backupSchema.safeParse(parseJson(decode(await file.bytes())), {
    reportInput: true,
  });
  return result.success ? result.data : refuse(causeOf(result.error.issues[0]!));
}
