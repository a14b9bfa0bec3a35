import fs from 'node:fs';
import path from 'node:path';
import { startServices } from '../../src/services';
import { foldedTerms } from '../../src/text';
import { localDay } from '../../src/utils';
import { newPhone } from './phones';

export { discardPhones, failWrites, filesHolding } from './phones';

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const skipDays = (days) => jest.setSystemTime(Date.now() + days * 86_400_000);

/** The app without its screens, with shortcuts for what tests do most. */
export async function launch(conditions = {}, storageOf = null) {
  const { phone, host, folder } = newPhone(conditions, storageOf);
  const services = await startServices(phone.device);

  const app = {
    ...services,
    phone,
    host,
    folder,
    rows: (query) => host.sql.all(query),
    insights: () => services.habits.report(localDay(new Date())),
    list: (query = '', shelf = { kind: 'all' }) =>
      services.reader.page({ shelf, terms: foldedTerms(query), limit: 1000 }),
    body: async (id) => (await services.reader.draft(id)).getState().text.body,
    bodies: async (query, shelf) =>
      Promise.all((await app.list(query, shelf)).map(({ id }) => app.body(id))),

    /** Kills the app, and starts it again on whatever had reached the disk. */
    relaunch() {
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      return launch({ ...phone.conditions.getState(), foreground: true }, folder);
    },

    async edit(id, change) {
      (await services.reader.draft(id)).edit(change);
      await services.notes.closeEditor(id);
    },

    async write(body, { title = '', tags = [], folderId = null, isLocked = false } = {}) {
      jest.setSystemTime(Date.now() + 1);
      const id = await services.notes.create(folderId);
      for (const tag of tags) await services.notes.addTag(id, tag);
      if (isLocked) await services.notes.addLock(id);
      await app.edit(id, { title, body });
      return id;
    },

    async dictate(noteId = null, folderId = null) {
      const job = await services.dictations.begin(
        noteId ? { mode: 'append', noteId } : { mode: 'new', folderId },
      );
      await wait();
      return {
        ...job,
        phase: () => job.live.getState().phase,
        /** Stops, and gives the note's body. */
        async finish() {
          job.live.stop();
          await wait(2000);
          const { result } = job.save.getState();
          return result ? app.body(result.noteId) : null;
        },
      };
    },

    async say(...finals) {
      for (const text of finals) {
        phone.final(text);
        await wait();
      }
    },

    async recordMemo(ms = 2000) {
      const job = services.memos.record(null);
      await wait(ms);
      await job.recording.stop();
      await wait();
      return job.save.getState().result.noteId;
    },

    async leaveFor(ms) {
      phone.set({ foreground: false });
      await wait(ms);
      phone.set({ foreground: true });
      await wait();
    },

    lastFile: () => ({
      name: host.sent.at(-1).name,
      text: fs.readFileSync(host.sent.at(-1).uri, 'utf8'),
    }),

    async exportBackup() {
      await services.backups.exportAll(() => {});
      return JSON.parse(app.lastFile().text);
    },

    pickBackup(content) {
      const file = path.join(folder, 'picked.json');
      fs.writeFileSync(
        file,
        typeof content === 'string' || ArrayBuffer.isView(content)
          ? content
          : JSON.stringify(content),
      );
      host.picker.file = file;
      return services.backups.pick(() => {}).finally(() => fs.rmSync(file));
    },

    importBackup: async (content, mode) => (await app.pickBackup(content)).restore(mode, () => {}),

    /** Every stored row, to compare before and after. */
    async dump() {
      const tables = await host.sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
      return Object.fromEntries(
        await Promise.all(
          tables.map(async ({ name }) => [name, await host.sql.all(`SELECT * FROM ${name}`)]),
        ),
      );
    },
  };
  return app;
}
