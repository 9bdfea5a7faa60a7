import {fireEvent, screen} from '@testing-library/react-native';
import {flushUpdates} from './renderApp';

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses a button and lets the request that it sends settle. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await flushUpdates();
  await flushUpdates();
}

export function findHeading(name: string) {
  return screen.findByRole('heading', {name});
}
