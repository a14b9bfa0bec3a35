import { generateLibrary } from '../dev/samples/generatedLibrary';
import { expect, test } from './support/test';

test('a swipe and a long press offer the same actions', async ({ user, page }) => {
  for (const body of ['older', 'newer']) {
    await user.write(body);
    await user.tap('Back');
  }
  await expect(user.rows).toHaveCount(2);
  await user.swipe(user.rows.last());
  await user.tap('Pin');
  await expect(user.rows).toHaveText([/older/, /newer/]);
  await user.rows.last().click({ delay: 800 });
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    '',
    'Pin',
    'Favorite',
    'Move',
    'Delete',
  ]);
  await user.tap('Delete', 'Delete', 'Recently Deleted');
  await expect(user.rows).toHaveText([/newer.*30 days left/]);
});

test('a long list mounts few rows, and keeps its place', async ({ user, page }) => {
  await user.restore(generateLibrary(300, 1));
  const list = page.getByTestId('note-list');
  const scrollOn = () => list.evaluate((element) => (element.scrollTop += 900));
  await expect.poll(scrollOn, { intervals: [50], timeout: 60_000 }).toBeGreaterThan(12_000);
  expect(await user.rows.count()).toBeLessThan(70);

  const row = user.rows.filter({ hasNotText: 'Locked' }).nth(20);
  const title = await row.locator('[dir]').first().textContent();
  const chosen = user.rows.filter({ hasText: title }).first();
  await chosen.click();
  await user.tap('Favorite note', 'Back');
  await expect(chosen).toBeInViewport();
  expect(await list.evaluate((element) => element.scrollTop)).toBeGreaterThan(9000);
});

test('the real audio adapter records, meters and plays', async ({ user, page }) => {
  await user.setPhone({ realMicrophone: true });
  await user.tap('Record voice memo');
  // A bar of ten points or more.
  await expect(page.getByTestId('level-meter').locator('path')).toHaveAttribute('d', /v\d\d/);
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]|0:[1-5]/);
  await user.tap('Stop', 'Play');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await expect(user.button('Play')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
  await page.getByRole('slider').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^(99|100)$/);
  expect((await user.receive('More actions', 'Share recording')).name).toMatch(
    /^Voice memo — .*\.webm$/,
  );
});

test('by default the simulated phone speaks, so the main job needs no microphone', async ({
  user,
  page,
}) => {
  await page.reload();
  await user.tap('Start dictation');
  await expect(page.getByTestId('transcript')).toContainText(
    'The crossing took longer than anyone had promised.',
  );
});
