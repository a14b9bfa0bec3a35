import { fireEvent, screen } from '@testing-library/react-native';
import { launch } from '../support/app';
import {
  everythingRendered,
  field,
  happen,
  open,
  rows,
  settle,
  tap,
  type,
} from '../support/screens';

const SECRET = /quokka/i;

async function openWithLockedNote(conditions) {
  const before = await launch();
  await before.write('Quokka is the source', { tags: ['quokkatag'], isLocked: true });
  await before.notes.trash(
    await before.write('Quokka deleted', { tags: ['quokkabin'], isLocked: true }),
  );
  return open(conditions, before.folder);
}

async function stayAway(phone) {
  await happen(() => phone.set({ foreground: false }));
  await settle(60_000);
  await happen(() => phone.set({ foreground: true }));
}

test('no screen holds a locked note’s words', async () => {
  await openWithLockedNote({ unlock: 'cancel' });
  expect(rows()[0]).toHaveTextContent(/^Note — 12 MarLocked4 words/);
  for (const step of [
    () => type('Search notes and tags', 'source').then(() => expect(rows()).toEqual([])),
    () => tap('Clear search', 'Recently Deleted').then(() => tap(rows()[0])),
    () => tap('Close', 'All').then(() => happen(() => fireEvent(rows()[0], 'longPress'))),
    () => tap('Close').then(() => tap(rows()[0], 'Unlock')),
    () => tap('Back', 'New note', 'Blank', 'Add tag'),
  ]) {
    await step();
    expect(everythingRendered()).not.toMatch(SECRET);
  }
});

test.each([
  ['the editor', []],
  ['the preview', ['Preview']],
  ['Find & Replace', ['Find & Replace']],
  ['the tags sheet', ['Add tag']],
  ['an append', ['Append dictation']],
])('the timeout clears %s, saves first, and does not prompt', async (_, taps) => {
  const { phone } = await openWithLockedNote();
  await tap(rows()[0], 'Back');
  await type('Search notes and tags', 'source');
  await tap(rows()[0]);
  await type('Note body', 'Quokka typed');
  await tap(...taps);
  expect(everythingRendered()).toMatch(SECRET);
  await stayAway(phone);
  expect(everythingRendered()).not.toMatch(SECRET);
  expect(phone.effects.getState().unlockPrompts).toBe(1);
  await tap('Unlock');
  expect(field('Note body')).toHaveDisplayValue('Quokka typed');
});

test('the app switcher gets a cover while notes are unlocked, until Lock now', async () => {
  const { phone } = await openWithLockedNote();
  const isCovered = async () => {
    await happen(() => phone.set({ inactive: true }));
    const cover = screen.queryByTestId('switcher-cover');
    await happen(() => phone.set({ inactive: false }));
    return cover !== null;
  };
  await tap(rows()[0], 'Back');
  expect(await isCovered()).toBe(true);
  await tap('Lock now');
  expect(await isCovered()).toBe(false);
  expect(everythingRendered()).not.toMatch(SECRET);
});

test('a locked note cannot leak through a template', async () => {
  await openWithLockedNote();
  await tap(rows()[0], 'More actions', 'Save as template');
  await type('Template name', 'Sources');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/A template has no lock/);
});
