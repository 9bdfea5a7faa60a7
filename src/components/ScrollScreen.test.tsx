import {render, screen} from '@testing-library/react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {PaletteProvider} from '../theme';
import {AppText} from './AppText';
import {Screen} from './Screen';
import {ScreenFooter, ScreenFrame} from './ScreenFrame';
import {ScrollBody} from './ScrollScreen';

const INSETS = {top: 59, right: 0, bottom: 34, left: 0};

function renderBody(Frame) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <PaletteProvider>
        <Frame>
          <ScrollBody footer={<AppText>Save</AppText>}>
            <AppText>Form</AppText>
          </ScrollBody>
        </Frame>
      </PaletteProvider>
    </SafeAreaInsetsContext>,
  );
  const stickyView = screen
    .UNSAFE_getAllByType(KeyboardStickyView)
    .find(({props}) => 'offset' in props);
  return {
    followsKeyboard: stickyView.props.enabled,
    bottomInset: screen.UNSAFE_getByType(ScreenFooter).props.bottomInset,
  };
}

it('keeps its footer clear of the keyboard and the home indicator', () => {
  expect(renderBody(ScreenFrame)).toEqual({
    followsKeyboard: true,
    bottomInset: INSETS.bottom,
  });
});

it('adds no second offset inside a Screen', () => {
  expect(renderBody(Screen)).toEqual({followsKeyboard: false, bottomInset: 0});
});
