import {screen, waitFor} from '@testing-library/react-native';
import {findHeading, pressButton} from '../../../../test/forms';
import {
  buildProfile,
  ISSUED_CODE,
  JAN,
  LETTER_FILE,
  SPOKEN_CODE,
} from '../../../../test/patientData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';

const THREADS_PATH = '/patients/{patientId}/threads';
const CLINICAL = {
  allergies: [{id: 'allergy', title: 'Penicillin'}],
  episodes: [],
  medications: [],
  nextAppointment: null,
};

async function renderPage(role, overrides?) {
  const device = createTestDevice(role);
  const {http} = device.backend;
  http.handle('get', '/patients/{patientId}', () => buildProfile(overrides));
  await renderRoute(device, 'PatientDetail', {patientId: JAN.id});
  await findHeading('Jan van der Berg');
  return {http, ...device.adapters};
}

it('shows a GP the summary and loads conversations on demand', async () => {
  const {http} = await renderPage('gp', {clinical: CLINICAL});
  http.handle('get', THREADS_PATH, () => ({results: [], next: null}));
  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  expect(http.getRequests('get', THREADS_PATH)).toEqual([]);

  await pressButton('Conversations');

  expect(await screen.findByText('No conversations yet.')).toBeOnTheScreen();
});

it('shows an admin the account and no care', async () => {
  await renderPage('admin');

  expect(screen.getByText('2 devices')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Care'})).toBeNull();
  expect(screen.queryByRole('button', {name: 'Record'})).toBeNull();
});

it('dials the phone number', async () => {
  const {device} = await renderPage('assistant');

  await pressButton(/^Call 0 6/);

  expect(device.dialNumber).toHaveBeenCalledWith('06 5550 0102');
});

it('prints the code that is on screen', async () => {
  const {http, files} = await renderPage('admin');
  http.handle(
    'post',
    '/patients/{patientId}/activation-code',
    () => ISSUED_CODE,
  );
  files.download.mockResolvedValue({isSuccess: true, file: LETTER_FILE});
  await pressButton(/^Issue new activation code/);
  await pressButton('Issue code');
  await screen.findByLabelText(SPOKEN_CODE);

  await pressButton('Print letter');

  await waitFor(() => expect(files.share).toHaveBeenCalledWith(LETTER_FILE));
  expect(files.download.mock.calls[0][0].jsonBody).toEqual({
    code: ISSUED_CODE.code,
  });
});

it('keeps the dialog open when deactivation fails', async () => {
  const {http} = await renderPage('admin');
  http.refuse('patch', '/patients/{patientId}', 503, 'service_unavailable');
  await pressButton(/^Deactivate patient/);
  await pressButton('Deactivate');

  expect(await screen.findByText(/not available right now/)).toBeOnTheScreen();
});

it('offers a deactivated patient no code', async () => {
  await renderPage('admin', {isActive: false});

  expect(screen.getByRole('button', {name: /^Reactivate/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /activation code/})).toBeNull();
});
