import {fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import '../i18n';
import {PaletteProvider} from '../theme';
import {AppText} from './AppText';
import {ConfirmDialog} from './ConfirmDialog';
import {OverlayHost} from './OverlayHost';

const onConfirm = jest.fn();
const onCancel = jest.fn();

function Page({isVisible}) {
  return (
    <PaletteProvider>
      <OverlayHost>
        <AppText>Background</AppText>
        <ConfirmDialog
          isVisible={isVisible}
          title="Sign out?"
          confirmLabel="Sign out"
          onConfirm={onConfirm}
          onCancel={onCancel}
        />
      </OverlayHost>
    </PaletteProvider>
  );
}

afterEach(() => jest.restoreAllMocks());

it('calls onConfirm from the confirm button', async () => {
  render(<Page isVisible />);
  fireEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('hides the background from screen readers only while open', async () => {
  render(<Page isVisible />);
  await screen.findByRole('heading', {name: 'Sign out?'});
  expect(screen.queryByText('Background')).toBeNull();

  screen.rerender(<Page isVisible={false} />);
  expect(screen.getByText('Background')).toBeOnTheScreen();
});

it('cancels and consumes the Android back press', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<Page isVisible />);
  await screen.findByRole('heading', {name: 'Sign out?'});

  const [, handleBackPress] = addListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(onCancel).toHaveBeenCalledTimes(1);
});
