import { expect, test } from './support/test';

const words = (count) => Array(count).fill('word').join(' ');

test('1. a fresh install shows the empty state, with no sign-in', async ({ user }) => {
  await expect(user.text('No notes yet — tap the mic and start talking.')).toBeVisible();
  await expect(user.text(/sign.?in|log.?in/i)).toHaveCount(0);
});

test('2. speech is punctuated live, saved on Stop, and there after a restart', async ({
  user,
  page,
}) => {
  await user.tap('Start dictation');
  await expect(user.text('On-device')).toBeVisible();
  await user.say('hello comma world period', 'partial');
  await expect(page.getByTestId('partial')).toHaveText('Hello, world.');
  await user.tap('Stop');
  await expect(user.field('Note body')).toHaveValue('Hello, world.');
  await expect(user.text(/^2 words/)).toBeVisible();
  await user.launch();
  await expect(user.rows).toHaveText([/Hello, world\.2 words/]);
});

test('3. a pause is not dictation time', async ({ user, page }) => {
  await page.clock.install();
  await user.launch();
  await page.clock.pauseAt(Date.now() + 60_000);
  await user.tap('Start dictation');
  await user.say('before');
  await page.clock.runFor(3000);
  await user.tap('Pause');
  await page.clock.runFor(10_000);
  await user.tap('Resume');
  await user.say('after');
  await page.clock.runFor(2000);
  await user.tap('Stop');
  await expect(user.field('Note body')).toHaveValue('Before after');
  await expect(user.text('2 words · 5 s dictated')).toBeVisible();
});

test('4. an append adds to the count and is recorded', async ({ user }) => {
  await user.write(words(50));
  await user.tap('Append dictation');
  await user.say(words(10));
  await user.tap('Stop');
  await expect(user.text(/^60 words/)).toBeVisible();
  await expect(user.field('Note body')).toHaveValue(words(60));
  await user.tap('Back');
  await user.tab('Settings');
  expect(JSON.parse((await user.receive('Export backup')).text).sessions).toMatchObject([
    { mode: 'append', wordsAdded: 10 },
  ]);
});

test('5. search lists only the notes that match', async ({ user, page }) => {
  for (const body of ['red apple', 'green pear']) {
    await user.write(body);
    await user.tap('Back');
  }
  await user.field('Search notes and tags').pressSequentially('pear');
  await expect(user.rows).toHaveText([/green pear/]);
  await expect(page.getByTestId('match')).toHaveText(['pear']);
});

test('6. a locked note stays hidden after a cancelled prompt', async ({ user, page }) => {
  await user.write('The source is Quokka');
  await user.tap('Lock note', 'Back');
  await user.rows.filter({ hasText: 'Locked' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await user.tap('Cancel');
  await expect(user.text('This note is locked')).toBeVisible();
  expect(await page.content()).not.toContain('Quokka');
  await user.tap('Unlock', 'Pass');
  await expect(user.field('Note body')).toHaveValue('The source is Quokka');
});

test('7. deleting a folder moves its notes to "No folder"', async ({ user }) => {
  await user.tap('Folders', 'New folder');
  await user.field('Folder name').fill('Work');
  await user.tap('Create folder', 'Back', 'Work');
  for (const body of ['one', 'two', 'three']) {
    await user.write(body);
    await user.tap('Back');
  }
  await user.tap('Folders', /Work 3 notes/, 'Delete folder', 'Delete', 'Back');
  await expect(user.rows).toHaveCount(3);
  for (const row of await user.rows.all()) {
    await row.click();
    await expect(user.button('Folder: No folder')).toBeVisible();
    await user.tap('Back');
  }
});

test('8. Replace all reports its count and changes the body', async ({ user }) => {
  await user.write('cat, Cat, cat and cat');
  await user.tap('Find & Replace');
  await user.field('Find').fill('cat');
  await user.field('Replace with').fill('dog');
  await user.tap('Replace all');
  await expect(user.text('4 replaced')).toBeVisible();
  await user.tap('Close');
  await expect(user.field('Note body')).toHaveValue('dog, dog, dog and dog');
});

test('9. notes today and yesterday make a streak of 2', async ({ user, page }) => {
  for (const day of ['2027-03-11', '2027-03-12']) {
    await page.clock.setSystemTime(new Date(`${day}T10:00`));
    await user.write(`written on ${day}`);
    await user.tap('Back');
    await expect(user.rows.first()).toContainText(day);
  }
  await user.tab('Insights');
  await expect(page.getByTestId('streak')).toHaveText('2-day streak');
  await expect(page.getByTestId('heat-1')).toHaveCount(2);
  await page.getByTestId('heat-1').first().click({ force: true });
  await expect(user.text('Thu 11 Mar: 3 words')).toBeVisible();
});

test('10. a backup brings back notes, folders and tags', async ({ user }) => {
  await user.write('Café 東京', 'Trip');
  await user.tap('Folder: No folder', 'New folder');
  await user.field('Folder name').fill('Travel');
  await user.tap('Create folder', 'Add tag');
  await user.field('New tag').fill(' #Japan ');
  await user.tap('Add', 'Close', 'Back');
  await user.tab('Settings');
  const { text } = await user.receive('Export backup');
  await user.tap('Delete all data', 'Delete all data');
  await user.tab('Notes');
  await expect(user.text('No notes yet')).toBeVisible();
  await user.restore(JSON.parse(text));
  await expect(user.rows).toHaveText([/^TripCafé 東京Traveljapan/]);
});

test('11. offline, an unsupported language is blocked and a voice memo still records', async ({
  user,
  page,
}) => {
  await user.setPhone({ online: false, onDevice: false });
  await user.tap('Start dictation');
  await expect(user.text('This language needs a connection on this device.')).toBeVisible();
  await user.tap('Record voice memo');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await user.tap('Stop');
  await expect(user.field('Note title')).toHaveValue(/^Voice memo — /);
  await user.launch();
  await user.rows.click();
  await user.tap('Play');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('12. Export .txt offers the plain body under the title', async ({ user }) => {
  await user.write('**Buy** milk\n- eggs', 'Shopping list');
  expect(await user.receive('More actions', 'Export .txt')).toEqual({
    name: 'Shopping list.txt',
    text: 'Buy milk\n- eggs',
  });
});
