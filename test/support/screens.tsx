import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { newPhone } from './phones';

export const settle = async (ms = 0) => {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Each round lets one more effect's load finish.
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(0));
};

export const button = (name) => screen.getByRole('button', { name });
export const field = (label) => screen.getByLabelText(label);
export const rows = () => screen.queryAllByTestId('note-row');

/** Every text and prop that is mounted, hidden or not. */
export const everythingRendered = () =>
  JSON.stringify(screen.toJSON(), (key, value) =>
    key.startsWith('_') || key === 'ref' ? undefined : value,
  );

export async function tap(...targets) {
  for (const target of targets) {
    fireEvent.press(target.props ? target : button(target));
    await settle();
  }
}

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await settle();
}

export async function happen(event) {
  await act(async () => void event());
  await settle();
}

/** The whole app on a simulated phone. `storageOf` is the folder of one that was used before. */
export async function open(conditions = {}, storageOf = null, arrange = () => {}) {
  const made = newPhone(conditions, storageOf);
  arrange(made);
  render(<App device={made.phone.device} />);
  await settle();
  return made;
}
