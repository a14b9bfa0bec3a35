import { foldedTerms } from '../../src/text';
import { launch } from '../support/app';

test('extending a query that matched a locked title does not match the locked body', async () => {
  const app = await launch();
  await app.write('diamond smuggling', { title: 'Diary', isLocked: true });
  expect(await app.list('dia')).toHaveLength(1);
  expect(await app.list('diam')).toEqual([]);
});

test('an unlock restores the candidates that the lock had excluded', async () => {
  const app = await launch();
  await app.write('diamond smuggling', { isLocked: true });
  await app.list('dia');
  await app.lock.unlock('');
  expect(await app.list('diam')).toHaveLength(1);
});

test('the excerpt moves to a later passage when the first one stops matching', async () => {
  const app = await launch();
  await app.write(`carpet ${'filler '.repeat(200)}cartoon`);
  await app.list('car');
  const [row] = await app.list('cart');
  expect(row.excerpt).toMatch(/cartoon$/);
});

test('paging through a refined query returns each match once, in list order', async () => {
  const app = await launch();
  const expectedIds = [];
  for (let index = 0; index < 20; index += 1) {
    await app.write('carpet');
    expectedIds.unshift(await app.write('cartoon'));
  }
  const loadPage = (query, after) =>
    app.reader.page({ shelf: { kind: 'all' }, terms: foldedTerms(query), limit: 7, after });
  await loadPage('car');

  const rows = [];
  for (let pageIndex = 0; pageIndex < 4; pageIndex += 1) {
    rows.push(...(await loadPage('cart', rows.at(-1))));
  }
  expect(rows.map((row) => row.id)).toEqual(expectedIds);
});
