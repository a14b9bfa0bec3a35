import { createNoteList } from '../../src/stores/noteList';
import { launch, wait } from '../support/app';

test('a slow old query never overwrites a newer one', async () => {
  const app = await launch();
  await app.write('apple');
  await app.write('pear');
  const delays = [500, 10];
  const page = (query) =>
    new Promise((resolve) => setTimeout(resolve, delays.shift(), app.reader.page(query)));
  const list = createNoteList({ ...app, reader: { ...app.reader, page } });
  list.request({ query: 'apple' });
  list.request({ query: 'pear' });
  await wait(1000);
  expect(list.getState().shown).toMatchObject({ terms: ['pear'], rows: [{ opening: 'pear' }] });
});
