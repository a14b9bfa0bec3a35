import type { ReactElement } from 'react';
import type { SpeechPrivacy } from '../../dictation';
import { Callout } from '../Callout';

export function PrivacyBanner({ privacy }: { privacy: SpeechPrivacy }): ReactElement {
  if (privacy === 'on-device')
    return (
      <Callout tone="good" icon="shield" lead="On-device" text="Your voice stays on this phone." />
    );
  const lead = privacy === 'unavailable' ? 'Offline unavailable' : 'Prefer on-device is off';
  return (
    <Callout
      tone="caution"
      icon="cloud"
      lead={lead}
      text="This phone’s speech service may send audio to its maker."
    />
  );
}
