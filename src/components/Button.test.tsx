import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PaletteProvider} from '../theme';
import {Button} from './Button';

function renderButton(props) {
  render(<Button label="Send" {...props} />, {wrapper: PaletteProvider});
  return screen.getByRole('button', {name: 'Send'});
}

it('ignores presses until the promise of onPress settles', async () => {
  let resolveRequest;
  const onPress = jest.fn(
    () => new Promise(resolve => (resolveRequest = resolve)),
  );
  const button = renderButton({onPress});

  fireEvent.press(button);
  fireEvent.press(button);
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(async () => resolveRequest());
  fireEvent.press(button);
  expect(onPress).toHaveBeenCalledTimes(2);
});

it('is busy and disabled while isLoading', () => {
  const button = renderButton({onPress: jest.fn(), isLoading: true});
  expect(button).toBeBusy();
  expect(button).toBeDisabled();
});

it('is disabled and shows disabledReason', () => {
  const button = renderButton({
    onPress: jest.fn(),
    disabledReason: 'Choose a time.',
  });
  expect(button).toBeDisabled();
  expect(screen.getByText('Choose a time.')).toBeVisible();
});
