import { useEffect, useRef, useState } from 'react';
import { useApp } from '../../hooks';
import type { TranscriptionJob, TranscriptionResult } from '../../services';
import { explainObstacle, FAULT_MESSAGES, NOTE_FULL } from '../speechMessages';

/** Transcribes a note's memo. Leaving the editor ends that early and keeps the words so far. */
export function useTranscription(noteId: string): {
  job: TranscriptionJob | null;
  transcribe(): Promise<void>;
} {
  const app = useApp();
  const { overlays, notices } = app;
  const [job, setJob] = useState<TranscriptionJob | null>(null);
  const starting = useRef<ReturnType<typeof app.transcribe> | null>(null);

  useEffect(
    () => () =>
      void starting.current?.then(
        (started) => 'interrupt' in started && started.interrupt(),
        () => {},
      ),
    [],
  );

  function report({ saved, fault }: TranscriptionResult): void {
    if (fault)
      overlays.ask({
        title: 'Transcription stopped',
        message: `${FAULT_MESSAGES[fault]} The recording and any words so far are kept.`,
      });
    else if (!saved)
      overlays.ask({
        title: 'No speech was heard',
        message: 'Check that the language in Settings is the one in the recording.',
      });
    else if (saved.hasOverflowed) overlays.ask(NOTE_FULL);
    else notices.tell('Transcribed');
  }

  async function follow(started: Awaited<ReturnType<typeof app.transcribe>>): Promise<void> {
    if ('obstacle' in started)
      return overlays.ask(explainObstacle(app, started.obstacle, transcribe));
    setJob(started);
    const result = await started.finished;
    if (result) report(result);
  }

  async function transcribe(): Promise<void> {
    if (starting.current) return;
    starting.current = app.transcribe(noteId);
    await starting.current.then(follow).finally(() => {
      starting.current = null;
      setJob(null);
    });
  }

  return { job, transcribe };
}
