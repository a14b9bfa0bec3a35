import { headingOf } from '../notes';
import { fileNameFor, plainText } from '../text';
import type { FileKind, OutgoingFile, Sharing } from '../types';
import { Refusal } from '../utils';
import type { Core } from './core';
import { locateAudio } from './voiceMemos';

/** Android's share sheet fails on text from about 128 KB. */
const LONGEST_SHARED_TEXT = 50_000;

/** Each sends the plain body. */
export interface NoteSharing {
  copy(noteId: string): Promise<void>;
  share(noteId: string): Promise<void>;
  exportText(noteId: string): Promise<void>;
  shareMemo(noteId: string): Promise<void>;
}

export async function offerFile(
  sharing: Sharing,
  file: OutgoingFile,
  kind: FileKind,
): Promise<void> {
  if (!(await sharing.canShareFiles())) {
    throw new Refusal(
      `“${file.name}” was created and is kept in Sayleaf’s own storage, but this phone offers no way to send it.`,
      'Sharing is unavailable',
    );
  }
  await sharing.shareFile(file, kind);
}

export function createNoteSharing(core: Core): NoteSharing {
  const { reader, device } = core;
  const { sharing, transfers } = device;

  /** From the draft, so that words which cannot be saved can still be sent somewhere safe. */
  async function contentOf(noteId: string): Promise<{ name: string; text: string }> {
    const draft = await reader.draft(noteId);
    await draft.flush();
    const { title, body } = draft.getState().text;
    const text = plainText(body);
    const { createdAt } = (await reader.detail(noteId))!;
    return { name: headingOf({ title, opening: text, createdAt }).heading, text };
  }

  async function textOf(noteId: string): Promise<string> {
    const { text } = await contentOf(noteId);
    if (!text.trim())
      throw new Refusal('Write or dictate something first.', 'This note has no text');
    return text;
  }

  async function exportText(noteId: string): Promise<void> {
    const { name, text } = await contentOf(noteId);
    const file = transfers.create(fileNameFor(name, 'txt'));
    file.append(text);
    await offerFile(sharing, file, 'text');
  }

  return {
    exportText,
    copy: async (noteId) => sharing.copyText(await textOf(noteId)),
    async share(noteId) {
      const text = await textOf(noteId);
      await (text.length > LONGEST_SHARED_TEXT ? exportText(noteId) : sharing.shareText(text));
    },
    async shareMemo(noteId) {
      const { uri, filePath } = await locateAudio(core, noteId);
      const name = fileNameFor((await contentOf(noteId)).name, filePath.split('.').at(-1)!);
      await offerFile(sharing, await transfers.copy(uri, name), 'audio');
    },
  };
}
