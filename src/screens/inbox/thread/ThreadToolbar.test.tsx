import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {buildStaffThread, createInboxDevice} from '../../../../test/inboxData';
import {renderRoute} from '../../../../test/renderApp';

it.each([
  {heightAboveKeyboard: 420, expectedCount: 0},
  {heightAboveKeyboard: 760, expectedCount: 1},
])(
  'shows $expectedCount toolbars with $heightAboveKeyboard points above the keyboard',
  async ({heightAboveKeyboard, expectedCount}) => {
    const height = Dimensions.get('window').height - heightAboveKeyboard;
    useKeyboardState.mockImplementation(select =>
      select({isVisible: true, height}),
    );
    const thread = buildStaffThread();
    const {device} = createInboxDevice([thread]);

    await renderRoute(device, 'StaffThread', {threadId: thread.id});
    await screen.findByLabelText('Message');

    expect(screen.queryAllByText('Status and actions')).toHaveLength(
      expectedCount,
    );
  },
);
