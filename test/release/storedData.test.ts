import fs from 'node:fs';
import { launch } from '../support/app';

// Version 1.0.0 wrote these fixtures. Never regenerate them: every later version must open them.
const FIXTURE_DIRECTORY = 'test/fixtures/1.0.0';

function openDatabaseFixture() {
  return launch({}, `${FIXTURE_DIRECTORY}/storage`);
}

async function importBackupFixture() {
  const app = await launch();
  await app.importBackup(fs.readFileSync(`${FIXTURE_DIRECTORY}/backup.json`), 'replace');
  return app;
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 12)));

describe.each([
  ['database', openDatabaseFixture],
  ['backup', importBackupFixture],
])('the 1.0.0 %s', (_, loadFixture) => {
  let app;
  beforeEach(async () => {
    app = await loadFixture();
  });

  test('preserves note text, and finds it by search', async () => {
    expect(await app.bodies('strasse 東京')).toEqual([
      'Das Café an der Straße.\n- [x] **明日は東京に行く** 👍',
    ]);
  });

  test('preserves the title, folder, tags and flags', async () => {
    const [folder] = await app.folders.list();
    expect(folder).toMatchObject({ name: 'Classes', color: '#4a7ab5' });
    expect(await app.list('ubung')).toMatchObject([
      {
        title: 'Übung 7',
        folderId: folder.id,
        tags: ['exam', 'german'],
        isPinned: true,
        isFavorite: true,
      },
    ]);
  });

  test('preserves dictation time', async () => {
    expect(await app.list('hello')).toMatchObject([{ wordCount: 2, dictationMs: 4000 }]);
  });

  test('hides a locked body until an unlock', async () => {
    expect(await app.list('harbor')).toEqual([]);
    await app.lock.unlock('');
    expect(await app.bodies('harbor')).toEqual(['The source is the harbor master.']);
  });

  test('preserves Recently Deleted', async () => {
    expect(await app.bodies('', { kind: 'deleted' })).toEqual(['A discarded draft.']);
  });

  test('preserves custom templates', async () => {
    const templates = await app.templates.list();
    expect(templates.filter((template) => !template.builtIn)).toMatchObject([
      { name: 'Lecture', titlePattern: 'Lecture — {date}', body: '**Topic**\n- ' },
    ]);
  });

  test('preserves settings', () => {
    expect(app.preferences.getState()).toMatchObject({
      appearance: 'dark',
      lockTimeoutSec: 300,
      vocabulary: ['Siobhán'],
    });
  });

  test('preserves the streak and the session record', async () => {
    expect(await app.insights()).toMatchObject({ streak: 2, longestSessionMs: 4000 });
  });

  test('preserves the date of an achievement', async () => {
    const { standings } = await app.insights();
    const achievement = standings.find(({ name }) => name === 'First note');
    expect(achievement.earnedAt).toMatch(/^2027-01-08T08:30/);
  });
});

describe('data that only the 1.0.0 database contains', () => {
  test('an unfinished dictation is recovered', async () => {
    const app = await openDatabaseFixture();
    expect(await app.bodies('journal')).toEqual(['Still in the journal']);
  });

  test('a voice memo plays', async () => {
    const app = await openDatabaseFixture();
    const [note] = await app.list('voice memo');
    await app.memos.playerFor(note.id).play();
    expect(app.host.playing.size).toBe(1);
  });
});
