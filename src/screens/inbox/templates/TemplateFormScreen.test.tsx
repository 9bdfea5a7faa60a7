import {fireEvent, screen} from '@testing-library/react-native';
import {createInboxDevice} from '../../../../test/inboxData';
import {renderRoute} from '../../../../test/renderApp';

async function submitTemplate(title: string, body: string) {
  const {device, http} = createInboxDevice();
  http.refuse('post', '/reply-templates', 409, 'template_limit_reached');
  await renderRoute(device, 'ReplyTemplateForm', {});
  fireEvent.changeText(screen.getByLabelText('Name'), title);
  fireEvent.changeText(screen.getByLabelText('Text'), body);
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  return http;
}

it('does not submit a blank text', async () => {
  const http = await submitTemplate('Results', '  ');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(http.getRequests('post', '/reply-templates')).toEqual([]);
});

it('keeps the input when the save is refused', async () => {
  await submitTemplate('Results', 'All fine.');

  expect(await screen.findByText(/100 templates/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('All fine.');
});
