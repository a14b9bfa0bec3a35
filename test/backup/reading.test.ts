import * as fc from 'fast-check';
import { readBackup } from '../../src/backup';
import { launch } from '../support/app';
import { backup, fullBackup, note } from '../support/backups';

const clean = JSON.stringify(fullBackup());
const read = (content, sizeBytes = content.length) =>
  readBackup({ sizeBytes, bytes: async () => Buffer.from(content) });
const withNote = (fields) => JSON.stringify(backup({ notes: [note('a'), note('b', fields)] }));
const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte-order mark', `\ufeff${clean}`],
  [
    'CRLF and indentation',
    `${JSON.stringify(fullBackup(), null, '\t')}\n\n`.replaceAll('\n', '\r\n'),
  ],
  ['another key order', JSON.stringify(fullBackup(), reversed)],
  ['dates without milliseconds', clean.replaceAll('.000Z', 'Z')],
  ['dates without seconds', clean.replaceAll(':00.000Z', 'Z')],
  ['dates with an offset', clean.replaceAll('10:00:00.000Z', '02:00:00-08:00')],
  ['dates with a compact offset', clean.replaceAll('10:00:00.000Z', '15:30:00+0530')],
  ['unknown fields', clean.replaceAll('{"id"', '{"mood":"fine","id"')],
])('%s makes no difference', async (_, variant) => {
  expect(await read(variant)).toEqual(await read(clean));
});

test.each([
  ['is empty', ' \n'],
  ['cut short', clean.slice(0, -40)],
  ['cut short', Buffer.from(clean).subarray(0, Buffer.from(clean).indexOf('東') + 1)],
  ['not UTF-8', Buffer.from(`\ufeff${clean}`, 'utf16le')],
  ['not UTF-8', Buffer.from(clean, 'latin1')],
  ['not JSON', 'Shopping list'],
  ['something other than a backup', '[]'],
  ['formatVersion is missing', '{"name":"x"}'],
  ['newer version', '{"formatVersion":2}'],
  ['notes[1].body is missing', withNote({ body: undefined })],
  ['notes[1].body is too long', withNote({ body: 'x'.repeat(200_001) })],
  ['notes[1].updatedAt is not valid', withNote({ updatedAt: '2027-02-30T10:00:00Z' })],
  ['notes[1].updatedAt is not valid', withNote({ updatedAt: '2027-02-03T10:00:00' })],
  ['notes[1].isLocked is not valid', withNote({ isLocked: 'yes' })],
  ['notes uses an id twice', withNote({ id: 'a' })],
])('a bad file is refused: %s', async (cause, content) => {
  await expect(read(content)).rejects.toMatchObject({
    heading: 'Backup file not recognized',
    message: expect.stringContaining(cause),
  });
});

test('a file over 100 MB is refused unread', async () => {
  await expect(readBackup({ sizeBytes: 100_000_001 })).rejects.toThrow('over 100 MB');
});

test('a file that is cut or altered at random is imported whole, or changes nothing', async () => {
  const app = await launch();
  const original = Buffer.from(clean);
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.nat(original.length - 1), fc.option(fc.nat(255)), async (at, byte) => {
      const bytes =
        byte === null ? original.subarray(0, at) : Buffer.from(original).fill(byte, at, at + 1);
      const before = await app.dump();
      const failure = await app.importBackup(bytes, 'replace').then(
        () => null,
        (error) => error,
      );
      outcomes.add(failure?.heading);
      if (failure) return expect(await app.dump()).toEqual(before);
      const texts = JSON.parse(bytes).notes.map(({ title, body }) => ({ title, body }));
      expect(
        await app.rows('SELECT title, body FROM notes JOIN noteBodies USING (seq) ORDER BY seq'),
      ).toEqual(texts);
    }),
    { numRuns: 400 },
  );
  expect(outcomes).toEqual(new Set([undefined, 'Backup file not recognized']));
});
