import { useState } from 'react';
import type { Obstacle } from '../../dictation';
import { useApp, useCaptureExit, useStack } from '../../hooks';
import type { DictationJob } from '../../services';
import type { Command } from '../../stores';
import type { DictationTarget } from '../../types';
import { NOTE_FULL } from '../speechMessages';

interface DictationExit {
  saveFailure: string | null;
  /** Other ways to take the note when dictation is blocked. Each first saves any words so far. */
  detours: Record<Obstacle['kind'], Command[]>;
}

/** Where the user goes when a dictation has ended. */
export function useDictationExit(
  { live, save }: DictationJob,
  target: DictationTarget,
): DictationExit {
  const { notes, overlays } = useApp();
  const navigation = useStack();
  const [detour, setDetour] = useState<'memo' | 'keyboard'>();
  const folderId = target.mode === 'new' ? target.folderId : null;

  const saveFailure = useCaptureExit(save, live.stop, async (saved) => {
    if (saved?.hasOverflowed) overlays.ask(NOTE_FULL);
    if (detour === 'memo') return navigation.replace('VoiceMemo', { folderId });
    if (saved && target.mode === 'new')
      return navigation.replace('Editor', { noteId: saved.noteId });
    navigation.goBack();
    if (detour === 'keyboard' && target.mode === 'new')
      navigation.navigate('Editor', { noteId: await notes.create(folderId) });
  });

  const by = (label: string, way: typeof detour): Command[] => [
    {
      label,
      run() {
        setDetour(way);
        live.stop();
      },
    },
  ];
  const memo = by('Record voice memo', 'memo');
  return {
    saveFailure,
    detours: { permission: by('Type instead', 'keyboard'), offline: memo, consent: memo },
  };
}
