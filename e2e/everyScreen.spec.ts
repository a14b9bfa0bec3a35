import { AxeBuilder } from '@axe-core/playwright';
import { sampleLibrary } from '../dev/samples/sampleLibrary';
import { expect, test } from './support/test';

/** Runs in the page. Controls that are too small, and anything that runs off the side of the screen. */
function findLayoutFaults() {
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [
    ...document.querySelectorAll(
      'main :is([dir], button, input, textarea, [role=switch], [role=tab], [role=slider])',
    ),
  ]
    .filter((element) => element.checkVisibility() && !element.closest('[inert]'))
    .flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const isSmall =
        element.matches('button, [role=switch], [role=tab], [role=slider]') &&
        Math.min(width, height) < 43.5;
      const isOutside = (left < -0.5 || right > innerWidth + 0.5) && !scrollsSideways(element);
      return isSmall || isOutside ? [element.ariaLabel ?? element.textContent] : [];
    });
}

function withLongNames() {
  const library = sampleLibrary();
  library.notes[1].title =
    'Chapter four, in which the ferry is late and nobody on the island has been told why';
  library.folders[1].name = 'Donaudampfschifffahrtsgesellschaftsroman';
  library.tags[1].name = 'second-draft-for-the-publisher';
  library.noteTags.push(
    ...['home', 'idea'].map((tagId) => ({ noteId: library.notes[1].id, tagId })),
  );
  return library;
}

const TOURS = {
  async capture(user, look) {
    await look('empty');
    await user.tab('Insights');
    await look('first-insights', 'streak');
    await user.tab('Notes');
    await user.tap('Start dictation');
    await user.say(
      'the crossing took longer than anyone had promised period new paragraph did she regret leaving question mark',
    );
    await user.say('now with the engine humming under her feet she', 'partial');
    await look('dictation');
    await user.tap('All commands');
    await look('commands');
    await user.tap('Close', /^Language/);
    await look('languages');
    await user.tap('Close', 'Pause', 'Cancel');
    await look('discard');
    await user.tap('Keep dictating', 'Resume');
    await user.say('scratch that');
    await user.page.evaluate(() => [1, 2, 3, 4].forEach(() => phone.end()));
    await look('failed', 'No speech was heard');
    await user.tap('Cancel', 'Discard');
    for (const [name, conditions, text] of [
      ['denied', { micAllowed: false }, 'Open settings'],
      ['consent', { micAllowed: true, onDevice: false, os: 'android13' }, 'Download language'],
      ['offline', { online: false }, 'needs a connection'],
    ]) {
      await user.setPhone(conditions);
      await user.tap('Start dictation');
      await look(name, text);
      await user.tap('Cancel');
    }
    await user.setPhone({ onDevice: true });
    await user.tap('Record voice memo');
    await look('memo', /0:0[3-9]/);
    await user.tap('Stop', 'Transcribe');
    await user.say('remember the tide tables', 'partial');
    await look('transcribing');
    await user.page.evaluate(() => phone.end());
    await look('memo-note', 'Transcribed');
  },

  async notes(user, look) {
    await user.restore(withLongNames());
    await look('list', 'Launch meeting');
    await user.field('Search notes and tags').fill('the');
    await look('search');
    await user.field('Search notes and tags').fill('zebra');
    await look('no-match', 'No notes match');
    await user.tap('Clear search');
    await user.rows.first().click();
    await look('editor', 'dictated');
    await user.tap('Preview');
    await look('preview');
    await user.tap('Find & Replace');
    await user.field('Find').fill('launch');
    await user.field('Replace with').fill('release');
    await user.tap('Replace');
    await look('find');
    await user.tap('Close', 'More actions');
    await look('more');
    await user.tap('Close', 'Back');
    await user.rows.filter({ hasText: 'Chapter four' }).click();
    await look('long-names', 'dictated');
    await user.tap('Add tag', 'Add');
    await look('tags', 'Enter a tag.');
    await user.tap('Close', /^Folder:/);
    await look('move', 'New folder');
    await user.tap('Close', 'More actions', 'Delete', 'Delete', 'Recently Deleted');
    await look('deleted', 'days left');
    await user.tap('All');
    await user.setPhone({ unlock: 'cancel' });
    await user.rows.filter({ hasText: 'Locked' }).click();
    await look('locked', 'This note is locked');
  },

  async settings(user, look) {
    await user.write('Topic\n- ', 'Lecture');
    await user.tap('More actions', 'Save as template', 'Save', 'Back', 'New note', 'Template');
    await look('templates', 'Lecture');
    await user.tap('Edit Lecture');
    await look('template-editor');
    await user.tap('Back', 'Back');
    await user.pickBackup('{"formatVersion": 1');
    await look('bad-backup', 'Backup file not recognized');
    await user.tap('OK');
    await user.pickBackup(JSON.stringify(withLongNames()));
    await look('import', 'Import this backup?');
    await user.tap('Merge');
    await look('settings', 'Backup imported');
    await user.tap(/^Vocabulary/);
    await user.field('Name or term').fill('Siobhán Ní Dhomhnaill');
    await user.tap('Add');
    await look('vocabulary', '1 of 100');
    for (const name of ['Privacy', 'Licences']) {
      await user.tap('Back', name);
      await look(name.toLowerCase());
    }
    await user.tap('Back');
    await user.tab('Insights');
    await look('insights', '12-day streak');
    await user.page
      .getByRole('heading', { name: 'Records' })
      .evaluate((heading) => heading.scrollIntoView());
    await look('achievements');
    await user.tab('Notes');
    await user.tap('Folders');
    await look('folders', 'Classes');
    await user.tap(/^Work/);
    await user.field('Folder name').fill('journal');
    await user.tap('Save');
    await look('folder-form', 'already exists');
  },
};

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 320, 568],
  ['light', 430, 932],
  ['dark', 430, 932],
]) {
  test.describe(`${colorScheme} at ${width}`, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ user, page }, info) => {
        test.slow();
        let count = 0;
        await tour(user, async (state, awaitedText) => {
          if (awaitedText) await expect(user.text(awaitedText)).toBeVisible();
          const { violations } = await new AxeBuilder({ page })
            .include('main')
            .setLegacyMode()
            .options({ resultTypes: ['violations'] })
            .analyze();
          await page.screenshot({
            path: info.outputPath(`${String((count += 1)).padStart(2, '0')}-${state}.png`),
          });
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              state,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(findLayoutFaults), state).toEqual([]);
        });
      });
    }
  });
}
