import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createChatDevice,
  getComposer,
  pressButtonSync,
} from '../../../test/chatDevice';
import {flushUpdates, renderRoute} from '../../../test/renderApp';
import {navigationRef} from '../../navigation/navigationRef';

const PREFILL = {
  subject: 'Cough',
  body: 'My answers',
  triageSessionId: 'session-1',
};

async function reopenScreen(params) {
  act(() => navigationRef.goBack());
  act(() => navigationRef.navigate('NewThread', params));
  await flushUpdates();
}

it('asks for a message instead of sending an empty one', async () => {
  const device = createChatDevice();
  await renderRoute(device, 'NewThread');

  pressButtonSync('Send message');
  await flushUpdates();

  expect(screen.getByRole('alert')).toHaveTextContent(/Write a message/);
  expect(device.getSentPayloads()).toEqual([]);
});

it('starts the thread with its recipient and triage session', async () => {
  const device = createChatDevice();
  await renderRoute(device, 'NewThread', PREFILL);

  fireEvent.press(screen.getByRole('radio', {name: /^GP/}));
  pressButtonSync('Send message');
  await flushUpdates();

  expect(navigationRef.getCurrentRoute()?.name).toBe('Thread');
  expect(device.getSentPayloads()).toMatchObject([
    {
      body: 'My answers',
      newThread: {
        patientId: 'patient-anna',
        subject: 'Cough',
        recipientRole: 'gp',
        triageSessionId: 'session-1',
      },
    },
  ]);
});

it('adds a prefill beneath an existing draft, once', async () => {
  await renderRoute(createChatDevice(), 'NewThread');
  fireEvent.changeText(getComposer(), 'My own words');

  await reopenScreen(PREFILL);
  expect(screen.getByText(/already started a message/)).toBeOnTheScreen();
  await reopenScreen(PREFILL);

  expect(getComposer().props.value).toBe('My own words\n\nMy answers');
});

it('reopens a first message whose file is refused, for editing', async () => {
  const device = createChatDevice();
  const {picker, files} = device.adapters;
  const file = {
    uri: 'file:///a',
    name: 'Scan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 9,
  };
  picker.pickDocuments.mockResolvedValue({status: 'picked', files: [file]});
  files.upload.mockResolvedValue({
    status: 415,
    body: '{"code": "file_damaged"}',
  });
  await renderRoute(device, 'NewThread', PREFILL);
  pressButtonSync('Add a photo or file');
  fireEvent.press(await screen.findByRole('button', {name: 'Choose a file'}));
  await screen.findByRole('button', {name: 'Remove Scan.pdf'});
  pressButtonSync('Send message');

  fireEvent.press(await screen.findByRole('button', {name: 'Edit'}));
  await flushUpdates();

  expect(navigationRef.getCurrentRoute()?.name).toBe('NewThread');
  expect(getComposer()).toHaveDisplayValue('My answers');
  expect(
    screen.getByRole('button', {name: 'Remove Scan.pdf'}),
  ).toBeOnTheScreen();
});

it('deletes the draft after a confirmation', async () => {
  await renderRoute(createChatDevice(), 'NewThread', PREFILL);

  pressButtonSync('Delete draft');
  await flushUpdates();
  fireEvent.press(screen.getAllByRole('button', {name: 'Delete draft'}).at(-1));
  act(() => navigationRef.navigate('NewThread'));
  await flushUpdates();

  expect(getComposer()).toHaveDisplayValue('');
});
