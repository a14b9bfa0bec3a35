import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../phone/simulatedPhone';
import { Panel } from './Panel';
import './workbench.css';

function UnlockPrompt({ phone }: { phone: Phone }): ReactElement | null {
  const prompt = useStore(phone.effects, (effects) => effects.prompt);
  if (!prompt) return null;
  return (
    <div className="prompt">
      <div role="alertdialog" aria-label="Simulated unlock prompt" className="tools">
        <h2>Simulated face or fingerprint</h2>
        <p>{prompt.reason}</p>
        <button onClick={() => prompt.answer(true)}>Pass</button>
        <button onClick={() => prompt.answer(false)}>Cancel</button>
      </div>
    </div>
  );
}

/** A phone-sized frame for the app, with the panel beside it. In a narrow window the panel folds away. */
export function Workbench({ phone, children }: PropsWithChildren<{ phone: Phone }>): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <div className="workbench">
      <main className="frame">
        {children}
        <UnlockPrompt phone={phone} />
      </main>
      <aside aria-label="Simulated phone" className={isUnfolded ? 'unfolded' : undefined}>
        <button
          className="handle"
          aria-label="Simulator panel"
          aria-expanded={isUnfolded}
          onClick={() => setIsUnfolded(!isUnfolded)}
        />
        <Panel phone={phone} />
      </aside>
    </div>
  );
}
