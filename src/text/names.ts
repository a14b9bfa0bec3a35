import { Refusal, requireLength } from '../utils';
import { cleanText, countUtf8Bytes } from './clean';

export function tidyName(typed: string): string {
  return cleanText(typed).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names with the same key are the same name. */
export function nameKey(name: string): string {
  return tidyName(name).toLowerCase();
}

export function tagNameOf(typed: string): string {
  return nameKey(typed).replace(/^[# ]+/, '');
}

export interface NameRule {
  /** What the messages call it: "folder name". */
  what: string;
  limit: number;
  taken: readonly string[];
  whenTaken: string;
}

/** The tidied name, or a refusal that says what is wrong with it. */
export function acceptName(typed: string, rule: NameRule): string {
  const name = tidyName(typed);
  if (!name) throw new Refusal(`Enter a ${rule.what}.`);
  requireLength(name, rule.limit, rule.what);
  if (rule.taken.map(nameKey).includes(nameKey(name))) throw new Refusal(rule.whenTaken);
  return name;
}

// File systems allow 255 bytes, and the receiving app may add a suffix of its own.
const FILE_NAME_BYTES = 180;
const UNSAFE_IN_FILE_NAMES = /[\p{Cc}/\\:*?"<>|[\]{}^`#%]/gu;

export function fileNameFor(title: string, extension: string): string {
  const characters = [...tidyName(title.replace(UNSAFE_IN_FILE_NAMES, ' '))];
  while (countUtf8Bytes(characters.join('')) > FILE_NAME_BYTES) characters.pop();
  const stem = characters.join('').replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Note'}.${extension}`;
}
