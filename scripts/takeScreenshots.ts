import { sampleLibrary } from '../dev/samples/sampleLibrary';
import { runInBrowser } from '../e2e/support/runInBrowser';
import type { User } from '../e2e/support/user';

async function saveScreenshot(user: User, fileName: string, expectedText: string): Promise<void> {
  await user.text(expectedText).waitFor();
  await user.page.screenshot({
    path: `docs/screenshots/${fileName}`,
    style: 'aside { display: none !important }',
  });
}

async function takeScreenshots(user: User): Promise<void> {
  await user.restore(sampleLibrary());
  await user.launch();
  await saveScreenshot(user, 'notes.png', 'Launch meeting');

  await user.setPhone({ autoSpeak: true });
  await user.tap('Start dictation');
  await saveScreenshot(user, 'dictation.png', 'Did she regret');
  await user.tap('Cancel', 'Discard');

  await user.page.emulateMedia({ colorScheme: 'dark' });
  await user.rows.first().click();
  await user.tap('Preview');
  await saveScreenshot(user, 'editor.png', 'Action items');

  await user.tap('Back');
  await user.tab('Insights');
  await saveScreenshot(user, 'insights.png', '12-day streak');
}

void runInBrowser(takeScreenshots, { deviceScaleFactor: 2 });
