import { expect, test } from './support/test';

test('the toolbar formats the selection, and a list carries on', async ({ user, page }) => {
  await user.write('');
  await user.tap('Bold');
  await page.keyboard.type('Buy');
  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  await user.tap('List');
  await page.keyboard.type('milk\neggs\n\nsoon');
  await page.keyboard.press('Shift+Home');
  await user.tap('Italic');
  await expect(user.field('Note body')).toHaveValue('**Buy**\n- milk\n- eggs\n_soon_');
  await user.tap('Italic', 'More actions', 'To-do list', 'Preview');
  await page.getByRole('checkbox', { name: 'soon' }).click();
  await expect(page.getByTestId('preview')).toHaveText('Buy•  milk•  eggssoon');
  await user.tap('Edit text');
  await expect(user.field('Note body')).toHaveValue('**Buy**\n- milk\n- eggs\n- [x] soon');
});

test('a list carries on in the middle of a note', async ({ user, page }) => {
  await user.write('1. one\nThe end');
  await page.keyboard.press('Control+Home');
  await page.keyboard.press('End');
  await page.keyboard.type('\ntwo');
  await expect(user.field('Note body')).toHaveValue('1. one\n2. two\nThe end');
});

test('images, links, HTML and a flood of asterisks preview as text', async ({ user, page }) => {
  const lines = [
    '![x](https://example.invalid/x.png)',
    '<img src="https://example.invalid/y.png"> &amp;',
    '[todo]: buy',
    '    # `code`',
    '*'.repeat(40_000),
  ];
  await user.write(lines.join('\n'));
  await user.tap('Preview');
  await expect(page.getByTestId('preview')).toHaveText(lines.join(''));
  await expect(page.getByTestId('preview').locator('img, a')).toHaveCount(0);
});

test('Find keeps the current match in view, and Undo takes replacements back', async ({
  user,
  page,
}) => {
  const body = `a cat ${'filler words '.repeat(900)} the Cat${'\nline'.repeat(300)} last cat`;
  await user.write(body);
  await user.tap('Find & Replace');
  await user.field('Find').fill('cat');
  for (const [step, place] of [
    ['Next match', '2 of 3'],
    ['Next match', '3 of 3'],
    ['Next match', '1 of 3'],
    ['Previous match', '3 of 3'],
    ['Match case', '2 of 2'],
  ]) {
    await user.tap(step);
    await expect(user.text(place)).toBeVisible();
    await expect(page.getByTestId('current-match')).toBeInViewport();
  }
  await user.field('Replace with').fill('$& cat');
  await user.tap('Replace');
  await expect(user.text('1 of 2')).toBeVisible();
  await user.tap('Replace all', 'Undo', 'Close');
  await expect(user.field('Note body')).toHaveValue(`${body.slice(0, -3)}$& cat`);
});

test('a paste past the limit is refused whole', async ({ user }) => {
  await user.write('Kept');
  await user.field('Note body').fill('many words '.repeat(20_000));
  await expect(user.text('at most 200,000 characters')).toBeVisible();
  await expect(user.field('Note body')).toHaveValue('Kept');
});

test('dictation onto a long note follows the newest words, and draws only its end', async ({
  user,
  page,
}) => {
  await user.write('A sentence of text. '.repeat(9600));
  await user.tap('Append dictation');
  for (let count = 0; count < 20; count += 1)
    await user.say('and then some more words were spoken '.repeat(5));
  await user.say('the newest', 'partial');
  await expect(page.getByTestId('partial')).toBeInViewport();
  await expect(user.text('Nearly full')).toBeVisible();
  const drawn = async () => (await page.getByTestId('transcript').textContent()).length;
  expect(await drawn()).toBeLessThan(3000);
  await user.tap('Show earlier text');
  await expect.poll(drawn).toBeGreaterThan(6000);
});
