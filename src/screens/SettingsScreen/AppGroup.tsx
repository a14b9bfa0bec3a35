import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { OptionRow, RowGroup } from '../../components';
import { useApp } from '../../hooks';
import type { Appearance } from '../../types';
import { counted } from '../../utils';

const TIMEOUTS_SEC = [0, 30, 60, 300, 900];
const APPEARANCES: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

function timeoutName(seconds: number): string {
  if (seconds === 0) return 'At once';
  return seconds % 60 ? counted(seconds, 'second') : counted(seconds / 60, 'minute');
}

export function AppGroup(): ReactElement {
  const { preferences, library, lock, overlays } = useApp();
  const { lockTimeoutSec, appearance } = useStore(preferences);
  const isUnlocked = useStore(lock, (state) => state.isUnlocked);

  const offerTimeouts = (): void =>
    overlays.offer({
      title: 'Lock after leaving the app',
      commands: TIMEOUTS_SEC.map((seconds) => ({
        label: timeoutName(seconds),
        isSelected: seconds === lockTimeoutSec,
        run: () => library.changeLockTimeout(seconds),
      })),
    });

  const offerAppearances = (): void =>
    overlays.offer({
      title: 'Appearance',
      commands: (Object.keys(APPEARANCES) as Appearance[]).map((choice) => ({
        label: APPEARANCES[choice],
        isSelected: choice === appearance,
        run: () => preferences.change({ appearance: choice }),
      })),
    });

  return (
    <RowGroup heading="App">
      <OptionRow
        icon="lock"
        label="Lock timeout"
        value={timeoutName(lockTimeoutSec)}
        onPress={offerTimeouts}
      />
      {isUnlocked && (
        <OptionRow icon="unlocked" label="Lock now" trailing={null} onPress={lock.lockNow} />
      )}
      <OptionRow
        icon="appearance"
        label="Appearance"
        value={APPEARANCES[appearance]}
        onPress={offerAppearances}
      />
    </RowGroup>
  );
}
