import {fireEvent, screen} from '@testing-library/react-native';
import {FakeRefusal} from '../../../../dev/fakeBackend';
import {createInboxDevice} from '../../../../test/inboxData';
import {flushUpdates, renderRoute} from '../../../../test/renderApp';
import {navigationRef} from '../../../navigation/navigationRef';

async function openForm(isReachable: boolean) {
  const {device, http, socket} = createInboxDevice([]);
  http.handle('get', '/patients/{patientId}/message-recipient', () => ({
    givenName: 'Wei',
    familyName: 'Zhang',
    birthDate: '1997-01-05',
    isReachable,
  }));
  await renderRoute(device, 'StaffNewThread', {patientId: 'patient-wei'});
  return socket;
}

it('offers no form for a patient whom a message cannot reach', async () => {
  await openForm(false);

  expect(await screen.findByText('Wei cannot get messages')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Send'})).toBeNull();
});

it('leads from an unreachable patient to their page', async () => {
  await openForm(false);

  fireEvent.press(
    await screen.findByRole('button', {name: 'Open patient page'}),
  );
  await flushUpdates();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PatientDetail',
    params: {patientId: 'patient-wei'},
  });
});

it('returns to the form with the text when a refused first message is edited', async () => {
  const socket = await openForm(true);
  socket.handle('message:send', () => {
    throw new FakeRefusal(415, 'file_damaged');
  });
  fireEvent.changeText(
    await screen.findByLabelText('Message'),
    'Please call us.',
  );
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));

  fireEvent.press(await screen.findByRole('button', {name: 'Edit'}));
  await flushUpdates();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'Please call us.',
  );
});
