import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { PendingSave } from '../services';
import { useApp } from './useApp';
import { useStack } from './useStack';

/**
 * Holds a dictation or recording screen open until its work is saved: the system's Back stops and
 * saves too. Gives the reason if the save has failed.
 */
export function useCaptureExit<Result>(
  save: PendingSave<Result>,
  stop: () => unknown,
  onSaved: (result: Result) => unknown,
): string | null {
  const { overlays } = useApp();
  const navigation = useStack();
  const state = useStore(save);

  usePreventRemove(state.kind !== 'saved', ({ data }) => {
    if (state.kind === 'waiting') return void stop();
    overlays.ask({
      title: 'Leave without saving?',
      message:
        'Whatever reached this phone’s storage is recovered the next time Sayleaf starts. The rest is lost.',
      commands: [{ label: 'Leave', isDanger: true, run: () => navigation.dispatch(data.action) }],
    });
  });

  const leave = useEffectEvent((result: Result) => void overlays.attempt(() => onSaved(result)));
  useEffect(() => {
    if (state.kind !== 'saved') return;
    // A voice command or the length limit can end it beneath a sheet or a question.
    overlays.dismissAll();
    leave(state.result);
  }, [state, overlays]);

  return state.kind === 'failed' ? state.reason : null;
}
