import type { ReactElement } from 'react';
import { AppText, Card, Header, Page, Screen } from '../../components';
import { NetworkConsents } from './NetworkConsents';

const FACTS = {
  'Your notes':
    'Notes and recordings are stored on this phone only. Sayleaf has no account, server, analytics or advertising, and keeps its data out of iCloud and Google backups. If you lose the phone, a backup that you exported is the only other copy.',
  'Your voice':
    'Your phone’s own speech service turns speech into text. When the banner says On-device, that happens on the phone. Otherwise the service may send the audio, and your vocabulary, to its maker. With Prefer on-device on, Sayleaf asks before that can first happen in each language.',
  'Locked notes':
    'A lock is a gate that opens with your face, fingerprint or passcode. It relies on the phone’s own storage encryption, and is not a second encryption. A locked note’s title, folder, date and word count stay visible.',
  'What you send':
    'Copy, Share, Translate and Export hand text or audio to the clipboard or to the app that you choose. A backup is a readable file, and includes locked notes.',
  Deleting:
    'A deleted note is erased, with its recording, the first time you open Sayleaf after 30 days. Delete forever and Delete all data erase at once. Daily word counts stay in Insights until you delete all data.',
};

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <Header kind="page" title="Privacy" />
      <Page>
        <AppText kind="headline">Sayleaf itself sends nothing anywhere.</AppText>
        {Object.entries(FACTS).map(([heading, text]) => (
          <Card key={heading} heading={heading}>
            <AppText>{text}</AppText>
          </Card>
        ))}
        <NetworkConsents />
      </Page>
    </Screen>
  );
}
