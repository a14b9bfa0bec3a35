import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { restoreBackup, type Backup } from '../../src/backup';
import { openDatabase } from '../../src/database';
import { awardAchievements } from '../../src/insights';
import type { Conditions } from '../phone/conditions';
import type { Phone } from '../phone/simulatedPhone';
import { generateLibrary } from '../samples/generatedLibrary';
import { sampleLibrary } from '../samples/sampleLibrary';

const SWITCHES = {
  autoSpeak: 'Speak the script when the mic is tapped',
  realMicrophone: 'Real microphone (the browser may send audio to its maker)',
  micAllowed: 'Microphone allowed',
  onDevice: 'Language installed on the phone',
  online: 'Online',
  foreground: 'App in front',
  passcode: 'Passcode set',
  canShare: 'Can send files',
} satisfies Partial<Record<keyof Conditions, string>>;

const CHOICES = [
  {
    key: 'os',
    label: 'System',
    options: { ios18: 'iOS 18', ios17: 'iOS 17', android13: 'Android 13', android12: 'Android 12' },
  },
  {
    key: 'unlock',
    label: 'Biometrics',
    options: { ask: 'Show a prompt', pass: 'Always pass', cancel: 'Always fail' },
  },
] as const;

/** Writes behind the app's back, so the page starts again afterwards. */
async function load(
  { device }: Phone,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<void> {
  onProgress(0);
  const db = await openDatabase(await device.openDatabase());
  await db.write(async (sql) => {
    await restoreBackup(sql, backup, { mode: 'merge', newId: device.system.newId, onProgress });
    await awardAchievements(sql, backup.exportedAt);
  });
  location.reload();
}

export function Panel({ phone }: { phone: Phone }): ReactElement {
  const conditions = useStore(phone.conditions);
  const [progress, setProgress] = useState<number>();
  return (
    <div className="tools">
      <h2>Simulated phone</h2>
      <p>
        The app and its database are real. Speech, recording, biometrics and sharing are stand-ins,
        and a shared file becomes a download.
      </p>
      <label className="stacked">
        What to say
        <textarea
          rows={5}
          value={conditions.script}
          onChange={({ target }) => phone.set({ script: target.value })}
        />
      </label>
      <button onClick={() => phone.say(conditions.script)}>Say it now</button>
      {CHOICES.map(({ key, label, options }) => (
        <label key={key}>
          {label}
          <select
            value={conditions[key]}
            onChange={({ target }) => phone.set({ [key]: target.value })}
          >
            {Object.entries(options).map(([value, name]) => (
              <option key={value} value={value}>
                {name}
              </option>
            ))}
          </select>
        </label>
      ))}
      {(Object.keys(SWITCHES) as (keyof typeof SWITCHES)[]).map((key) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={conditions[key]}
            onChange={({ target }) => phone.set({ [key]: target.checked })}
          />
          {SWITCHES[key]}
        </label>
      ))}
      {progress === undefined ? (
        <>
          <button onClick={() => load(phone, sampleLibrary(), setProgress)}>Load samples</button>
          <button onClick={() => load(phone, generateLibrary(10_000, 1), setProgress)}>
            Load 10,000 generated samples
          </button>
        </>
      ) : (
        <progress value={progress} aria-label="Loading samples" />
      )}
    </div>
  );
}
