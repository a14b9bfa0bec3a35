import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Conditions } from '../../dev/phone/conditions';

/** Someone using the app in Chromium. The tests, benchmarks and screenshots share it. */
export class User {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  get rows(): Locator {
    return this.page.getByTestId('note-row');
  }

  button = (name: string | RegExp): Locator =>
    this.page.getByRole('main').getByRole('button', { name, exact: true });
  field = (name: string): Locator => this.page.getByRole('textbox', { name, exact: true });
  text = (text: string | RegExp): Locator =>
    this.page.getByRole('main').getByText(text).filter({ visible: true }).first();
  tab = (name: string): Promise<void> => this.page.getByRole('tab', { name }).click();
  setPhone = (conditions: Partial<Conditions>): Promise<void> =>
    this.page.evaluate((given) => phone.set(given), conditions);

  async launch(): Promise<void> {
    await this.page.goto(this.url);
    await this.page.getByTestId('note-list').waitFor();
    await this.setPhone({ autoSpeak: false });
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async say(text: string, kind: 'partial' | 'final' = 'final'): Promise<void> {
    await this.page.waitForFunction(() => phone.listening);
    await this.page.evaluate((said) => phone[said.kind](said.text), { kind, text });
  }

  async swipe(row: Locator): Promise<void> {
    const { x, y, width } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 20, y + 30);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 40, y + 30, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Leaves the editor open. */
  async write(body: string, title = ''): Promise<void> {
    await this.tap('New note', 'Blank');
    await this.field('Note title').fill(title);
    await this.field('Note body').fill(body);
  }

  async receive(...taps: string[]): Promise<{ name: string; text: string }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(...taps)]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async pickBackup(content: string): Promise<void> {
    await this.tab('Settings');
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('Import backup'),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  }

  async restore(backup: object): Promise<void> {
    await this.pickBackup(JSON.stringify(backup));
    await this.tap('Replace');
    await this.text('Backup imported').waitFor({ timeout: 300_000 });
    await this.tab('Notes');
  }
}
