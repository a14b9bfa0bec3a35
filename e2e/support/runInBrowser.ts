import { chromium, type BrowserContextOptions } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getLaunchOptions, serveWebBuild } from '../../scripts/chromium';
import { User } from './user';

/** Runs `task` against the web build in a new Chromium profile, outside the test runner. */
export async function runInBrowser<Result>(
  task: (user: User) => Promise<Result>,
  contextOptions: BrowserContextOptions = {},
): Promise<Result> {
  const server = await serveWebBuild();
  const profileDirectory = mkdtempSync(path.join(os.tmpdir(), 'sayleaf-profile-'));
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...contextOptions,
  });
  try {
    const user = new User(await context.newPage(), server.url);
    await user.launch();
    return await task(user);
  } finally {
    await context.close();
    server.close();
    rmSync(profileDirectory, { recursive: true });
  }
}
