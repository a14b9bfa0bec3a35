import {
  forgetPurgedRecording,
  listPurgedRecordings,
  unownedRecordings,
  type Database,
} from '../database';
import type { AudioMemo, Device, RecordingFiles } from '../types';

/** A finished recording in the memo folder. */
export type Take = Pick<AudioMemo, 'filePath' | 'durationMs' | 'sizeBytes'>;

/** Removes the audio of notes that have been purged. */
export async function removePurgedRecordings(
  db: Database,
  recordings: RecordingFiles,
): Promise<void> {
  for (const path of await db.read(listPurgedRecordings)) {
    await recordings.remove(path);
    await db.writeQuietly((sql) => forgetPurgedRecording(sql, path));
  }
}

/** Playable recordings that no note owns. One that the player rejects was never finished, and goes. */
export async function findStrayTakes(
  db: Database,
  { recordings, speaker }: Pick<Device, 'recordings' | 'speaker'>,
): Promise<Take[]> {
  const paths = await recordings.list();
  const takes: Take[] = [];
  for (const filePath of paths.length
    ? await db.read((sql) => unownedRecordings(sql, paths))
    : []) {
    const file = await recordings.find(filePath);
    // A player that gives no answer proves nothing, so that file waits for the next launch.
    const durationMs = file && (await speaker.measure(file.uri).catch(() => undefined));
    if (durationMs === null) await recordings.remove(filePath);
    else if (file && durationMs) takes.push({ filePath, durationMs, sizeBytes: file.sizeBytes });
  }
  return takes;
}
