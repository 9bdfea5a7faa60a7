import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PaletteProvider} from '../theme';
import {showFailureToast, showConfirmationToast, ToastHost} from './toasts';

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />, {wrapper: PaletteProvider});
});
afterEach(() => jest.useRealTimers());

it('removes a success toast after its duration', () => {
  act(() => showConfirmationToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});

it('shows the message of the error code', () => {
  act(() => showFailureToast({code: 'timeout'}));
  expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
});

it('calls onRetry and closes', () => {
  const onRetry = jest.fn();
  act(() => showFailureToast('Not saved', onRetry));
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Not saved')).toBeNull();
});
