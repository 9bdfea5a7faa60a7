import {render} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {OverlayScrollView} from './OverlayScrollView';

it('scrolls to the label of the focused input once the keyboard is open', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_container, reportPosition) => reportPosition(0, 300),
  });
  render(
    <OverlayScrollView contentStyle={null}>
      <TextInput />
    </OverlayScrollView>,
  );

  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.calls[0];
  handleKeyboardShow();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 260});
});
