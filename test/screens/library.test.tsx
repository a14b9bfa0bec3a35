import { fireEvent, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { failWrites, launch, skipDays } from '../support/app';
import { field, happen, open, rows, settle, tap, type } from '../support/screens';

const tab = (name) => tap(field(name));
const rowAction = (actionName) =>
  happen(() => fireEvent(rows()[0], 'accessibilityAction', { nativeEvent: { actionName } }));

async function storageWith(...bodies) {
  const before = await launch();
  for (const body of bodies) await before.write(body);
  return before.folder;
}

test('a database that will not open shows the error, and Try again finds the notes', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await open({}, await storageWith('Still here'), ({ phone }) =>
    jest.spyOn(phone.device, 'openDatabase').mockRejectedValueOnce(new Error('unable to open')),
  );
  logged.mockRestore();
  expect(screen.getByText(/unable to open/)).toBeOnTheScreen();
  await tap('Try again');
  expect(rows()[0]).toHaveTextContent(/^Still here/);
});

test('a failed save is shown until it works', async () => {
  const made = await open({}, await storageWith('Old'));
  await tap(rows()[0]);
  const mend = failWrites(made);
  await type('Note body', '明日は 東京');
  await settle(800);
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  mend();
  await settle(2000);
  expect(screen.queryByText(/out of storage/)).toBeNull();
  expect(screen.getByText(/^2 words · 5 characters/)).toBeOnTheScreen();
});

test('a screen reader can favorite and delete, and the bin stays in reach', async () => {
  await open({}, await storageWith('Only note'));
  await rowAction('Favorite');
  await rowAction('Delete');
  await tap('Delete');
  expect(rows()).toEqual([]);
  await tap('Recently Deleted');
  await tap(rows()[0], 'Restore', 'Favorites');
  expect(rows()[0]).toHaveTextContent(/^Only note/);
});

test.each([
  ['the Favorites filter', () => tap('Favorites')],
  ['the Recently Deleted filter', () => tap('Recently Deleted')],
  ['a search', () => type('Search notes and tags', 'zebra')],
])('a note created during %s is listed afterwards', async (_, applyFilter) => {
  await open({}, await storageWith('Existing'));
  await applyFilter();
  await tap('New note', 'Blank');
  await type('Note body', 'Created');
  await tap('Back');
  expect(rows()[0]).toHaveTextContent(/^Created/);
});

test('a refused name gets its message, and stays in the field', async () => {
  await open();
  await tap('Folders', 'New folder');
  await type('Folder name', 'Work');
  await tap('Create folder', 'New folder');
  for (const [name, message] of [
    [' ', /Enter/],
    ['x'.repeat(41), /at most 40/],
    ['WORK ', /already exists/],
  ]) {
    await type('Folder name', name);
    await tap('Create folder');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(field('Folder name').props.value).toBe(name);
  }
});

test('an own template is saved, edited, used and deleted', async () => {
  await open({}, await storageWith('Topic'));
  await tap(rows()[0], 'More actions', 'Save as template');
  await type('Template name', 'Lecture');
  await tap('Save', 'Back', 'New note', 'Template', 'Edit Lecture');
  await type('Template text', 'Reading');
  await tap('Back', 'Keep editing', 'Save', 'Lecture');
  expect([field('Note title').props.value, field('Note body').props.value]).toEqual([
    'Lecture — 12 Mar',
    'Reading',
  ]);
  await tap('Back', 'New note', 'Template', 'Edit Lecture', 'Delete template', 'Delete');
  expect([!!screen.queryByText('Meeting'), screen.queryByText('Lecture')]).toEqual([true, null]);
});

test('Translate suggests a translator, then opens the share sheet', async () => {
  const { host } = await open({}, await storageWith('**Hallo**'));
  await tap(rows()[0], 'More actions', 'Translate');
  expect(screen.getByText(/choose a translator app/)).toBeOnTheScreen();
  await tap('Open share sheet');
  expect(host.sent).toEqual([{ via: 'text', text: 'Hallo' }]);
});

test('the reminder leads to an export, which says what it leaves out', async () => {
  const before = await launch();
  await before.recordMemo();
  skipDays(30);
  await open({}, before.folder);
  await tap('Back up', 'Export backup');
  expect(screen.getByText(/leaves out 1 voice memo/)).toBeOnTheScreen();
  await tap('OK');
  expect(screen.queryByText('Back up')).toBeNull();
  await tab('Settings');
  expect(screen.getByText('Last backup today')).toBeOnTheScreen();
});

test('a memo whose file is missing says so', async () => {
  const before = await launch();
  await before.recordMemo();
  fs.rmSync(path.join(before.folder, 'Audio'), { recursive: true });
  await open({}, before.folder);
  await tap(rows()[0]);
  expect(screen.getByText('Recording missing')).toBeOnTheScreen();
});

test('Insights rolls over at midnight while it is open', async () => {
  const storage = await storageWith('Yesterday');
  jest.setSystemTime(new Date(2027, 2, 13, 23, 59, 50));
  await open({}, storage);
  await tab('Insights');
  expect(screen.getByTestId('streak')).toHaveTextContent('1-day streak');
  await settle(10_000);
  expect(screen.getByTestId('streak')).toHaveTextContent('0-day streak');
});
