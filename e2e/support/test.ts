import { test as base, expect } from '@playwright/test';
import { User } from './user';

export { expect };

/** Every test starts on a fresh install, and fails on a stray request or anything in the console. */
export const test = base.extend<{ user: User }>({
  async user({ page, context }, run) {
    const url = process.env.SAYLEAF_URL;
    const faults = [];
    await context.route(
      (address) => address.origin !== url,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
      'console',
      (message) => ['warning', 'error'].includes(message.type()) && faults.push(message.text()),
    );

    const user = new User(page, url);
    await user.launch();
    await run(user);
    expect(faults).toEqual([]);
  },
});
