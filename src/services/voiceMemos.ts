import { addMemos } from '../database';
import {
  createMemoPlayer,
  createMemoRecording,
  type MemoPlayer,
  type MemoRecording,
  type Take,
} from '../memos';
import { addNote, datedTitle, newNote } from '../notes';
import type { AudioMemo, Unsubscribe } from '../types';
import { Refusal } from '../utils';
import type { Core } from './core';
import { saveAfter, type PendingSave } from './pendingSave';

export interface MemoJob {
  recording: MemoRecording;
  save: PendingSave<{ noteId: string } | 'failed' | null>;
}

export interface VoiceMemos {
  record(folderId: string | null): MemoJob;
  hasAudio(filePath: string): Promise<boolean>;
  playerFor(noteId: string): MemoPlayer;
}

export async function saveTake(
  { db, device }: Core,
  take: Take,
  folderId: string | null,
): Promise<{ noteId: string }> {
  const { newId } = device.system;
  const note = newNote({ id: newId(), title: datedTitle('Voice memo', new Date()), folderId });
  await db.write(async (sql) => {
    await addNote(sql, note);
    await addMemos(sql, [{ ...take, id: newId(), noteId: note.id, createdAt: note.createdAt }]);
  });
  return { noteId: note.id };
}

/** A note's audio, by way of the reader, so that a locked note gives none. */
export async function locateAudio(
  { reader, device }: Core,
  noteId: string,
): Promise<AudioMemo & { uri: string }> {
  const memo = (await reader.detail(noteId))?.memo;
  if (!memo) throw new Refusal('Unlock this note first.');
  const file = await device.recordings.find(memo.filePath);
  if (!file) throw new Refusal('This recording is no longer on the phone.');
  return { ...memo, uri: file.uri };
}

export function createVoiceMemos(core: Core): VoiceMemos {
  const { device, audioSession, lock } = core;

  return {
    hasAudio: async (filePath) => (await device.recordings.find(filePath)) !== null,

    record(folderId) {
      const recording: MemoRecording = createMemoRecording(device, () =>
        audioSession.acquire(recording.stop),
      );
      // A paused file is unfinished too, and a phone that slept would end it.
      const hasOpenFile = (): boolean =>
        ['recording', 'paused', 'interrupted'].includes(recording.getState().phase);
      recording.subscribe(
        ({ phase }, previous) => phase === previous.phase || device.system.keepAwake(hasOpenFile()),
      );
      const unsubscribe = device.presence.subscribe((now) => {
        if (now === 'background' && hasOpenFile()) void recording.stop();
      });
      const finished = recording.finished.finally(() => {
        unsubscribe();
        audioSession.release(recording.stop);
      });
      recording.resume();
      return {
        recording,
        save: saveAfter(finished, async (take) =>
          take && take !== 'failed' ? saveTake(core, take, folderId) : take,
        ),
      };
    },

    playerFor(noteId) {
      const player: MemoPlayer = createMemoPlayer(device.speaker, async () => {
        await audioSession.acquire(player.pause);
        return (await locateAudio(core, noteId)).uri;
      });
      let subscriptions: Unsubscribe[] = [];
      player.subscribe(({ isPlaying }, previous) => {
        if (isPlaying === previous.isPlaying) return;
        if (!isPlaying) audioSession.release(player.pause);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        subscriptions = isPlaying
          ? [
              lock.subscribe(player.pause),
              device.presence.subscribe((now) => now === 'background' && player.pause()),
            ]
          : [];
      });
      return player;
    },
  };
}
