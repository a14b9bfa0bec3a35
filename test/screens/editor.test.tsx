import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { button, field, happen, open, settle, tap, type } from '../support/screens';

function emitCaretIndex(index) {
  const selection = { start: index, end: index };
  fireEvent(field('Note body'), 'selectionChange', { nativeEvent: { selection } });
}

/** Appends `text` in the event order of iOS: the text change first, then the selection change. */
async function appendText(text) {
  const nextBody = field('Note body').props.value + text;
  fireEvent.changeText(field('Note body'), nextBody);
  emitCaretIndex(nextBody.length);
  await settle(50);
}

afterEach(() => jest.restoreAllMocks());

test('a second Return ends a list when the selection event follows the text event', async () => {
  await open();
  await tap('New note', 'Blank');
  await appendText('- milk');
  await appendText('\n');
  await appendText('\n');
  expect(field('Note body').props.value).toBe('- milk\n');
});

test('the header dismisses a visible keyboard', async () => {
  await open();
  await tap('New note');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  await tap('Blank');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await tap('Hide keyboard');
  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('the caret moves to the end of appended dictation', async () => {
  const { phone } = await open();
  await tap('New note', 'Blank');
  await appendText('Typed');
  await tap('Append dictation');
  await happen(() => phone.final('new line spoken'));
  await tap('Stop', 'List');
  expect(field('Note body').props.value).toBe('Typed\n- spoken');
});

test('the character count excludes emphasis markers', async () => {
  await open();
  await tap('New note', 'Blank');
  await type('Note body', '明日は**東京**に行く');
  await settle(800);
  expect(screen.getByText(/8 characters/)).toBeOnTheScreen();
});

test('closing the tag sheet adds the tag that was typed', async () => {
  await open();
  await tap('New note', 'Blank', 'Add tag');
  await type('New tag', 'exam');
  await tap('Close');
  expect(button('Tag: exam')).toBeOnTheScreen();
});

test('the tag sheet closes while its tag is still being added', async () => {
  await open();
  await tap('New note', 'Blank', 'Add tag');
  await type('New tag', 'exam');
  fireEvent.press(button('Add'));
  await tap('Close');
  expect(button('Tag: exam')).toBeOnTheScreen();
});

test('the preview hides the body input from screen readers', async () => {
  await open();
  await tap('New note', 'Blank');
  await type('Note body', 'Text');
  await tap('Preview');
  expect(screen.queryByLabelText('Note body')).toBeNull();
});
