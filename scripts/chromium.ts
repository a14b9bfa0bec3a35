import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import sirv from 'sirv';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function getLaunchOptions(): LaunchOptions {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
  };
}

/** Serves what `npm run build:web` made, on a free port of this machine. */
export async function serveWebBuild(): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv('dev/dist'));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
