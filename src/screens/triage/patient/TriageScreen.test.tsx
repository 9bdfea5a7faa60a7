import {fireEvent, screen} from '@testing-library/react-native';
import {PRACTICE} from '../../../../dev/fakeBackend';
import {
  createTestDevice,
  flushUpdates,
  renderRoute,
  renderSignedInApp,
} from '../../../../test/renderApp';
import {QUESTION_SET} from '../../../../test/triageData';

const SET_PATH = '/triage/question-set';
const SAVE_PATH = '/patients/{patientId}/triage-sessions';

function createDevice() {
  const device = createTestDevice();
  device.backend.http.handle('get', SET_PATH, () => QUESTION_SET);
  device.backend.http.handle('post', SAVE_PATH, ({body}) => ({
    id: body.id,
    outcome: 'emergency',
  }));
  return device;
}

async function openTriage(device = createDevice()) {
  await renderRoute(device, 'Triage');
  await screen.findByRole('heading', {name: 'Red flags?'});
  return device;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await flushUpdates();
}

async function chooseAnswers(...names: string[]) {
  for (const name of names) {
    if (name === 'Coughing') {
      await pressButton('Airways');
    }
    fireEvent.press(screen.getByRole('radio', {name}));
    await pressButton('Next');
  }
}

const getHeading = (name: string) => screen.getByRole('heading', {name});

it('shows 112 while the save is still pending', async () => {
  const device = createDevice();
  device.backend.http.handle('post', SAVE_PATH, () => new Promise(() => {}));
  await openTriage(device);
  await chooseAnswers('Chest pain');
  await pressButton('Call 1 1 2');
  expect(device.adapters.device.dialNumber).toHaveBeenCalledWith('112');
});

it('retries a failed save with the same id', async () => {
  const device = createDevice();
  device.backend.http.refuse('post', SAVE_PATH, 503, 'service_unavailable');
  await openTriage(device);
  await chooseAnswers('Chest pain');
  expect(getHeading('Call 112 now')).toBeOnTheScreen();
  await pressButton('Try again');
  const [first, second] = device.backend.http.getRequests('post', SAVE_PATH);
  expect(second.body).toEqual(first.body);
  expect(first.body.answers).toEqual([
    {questionId: 'Red flags?', value: 'Chest pain'},
  ]);
});

it('uses the set stored at sign-in when the server is unavailable', async () => {
  const device = createDevice();
  await renderSignedInApp(device);
  await flushUpdates();
  screen.unmount();
  device.backend.http.refuse('get', SET_PATH, 429, 'rate_limited');
  await openTriage(device);
  await chooseAnswers('Chest pain');
  expect(getHeading('Call 112 now')).toBeOnTheScreen();
});

it.each([
  [100, true],
  [1000, false],
])(
  'handles Back to Home %i ms after Next (keeps 112: %s)',
  async (delayMs, keepsOutcome) => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await openTriage();
    await chooseAnswers('Chest pain');
    now.mockReturnValue(Date.now() + delayMs);
    await pressButton('Back to Home');
    expect(screen.queryByText('Call 112 now') !== null).toBe(keepsOutcome);
    now.mockRestore();
  },
);

it('asks for an answer before it continues', async () => {
  await openTriage();
  await pressButton('Next');
  expect(screen.getByRole('alert')).toHaveTextContent(/Choose an answer/);
});

it('goes back to the previous question with its answer selected', async () => {
  await openTriage();
  await chooseAnswers('None');
  await pressButton('Back');
  expect(getHeading('Red flags?')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'None'})).toBeChecked();
});

it('saves nothing when the patient stops', async () => {
  const device = await openTriage();
  await chooseAnswers('None');
  await pressButton('Stop triage');
  await pressButton('Stop');
  expect(screen.queryByRole('heading', {name: 'Complaint?'})).toBeNull();
  expect(device.backend.http.getRequests('post', SAVE_PATH)).toEqual([]);
});

it('shows 113 beside the outcome', async () => {
  const device = await openTriage();
  await chooseAnswers('None', 'Coughing', 'Hopeless');
  await pressButton('Call 1 1 3');
  expect(device.adapters.device.dialNumber).toHaveBeenCalledWith('113');
});

it.each([
  ['2027-01-11T10:00:00Z', 'Call the practice now', PRACTICE.phone],
  [
    '2027-01-11T20:00:00Z',
    'Call the out-of-hours service now',
    PRACTICE.outOfHoursPhone,
  ],
])('offers the number that answers at %s', async (time, title, phoneNumber) => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
  await openTriage();
  await chooseAnswers('Not sure', 'Coughing', 'None');
  expect(getHeading(title)).toBeOnTheScreen();
  expect(screen.getByText(`Call ${phoneNumber}`)).toBeOnTheScreen();
  now.mockRestore();
});

it('also offers the out-of-hours number during opening hours', async () => {
  const now = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse('2027-01-11T10:00:00Z'));
  await openTriage();
  await chooseAnswers('Not sure', 'Coughing', 'None');
  expect(getHeading('No answer?')).toBeOnTheScreen();
  expect(
    screen.getByText(`Call ${PRACTICE.outOfHoursPhone}`),
  ).toBeOnTheScreen();
  now.mockRestore();
});

it('gives self-care advice with a way to get in touch', async () => {
  await openTriage();
  await chooseAnswers('None', 'Coughing', 'None', 'Days');
  expect(screen.getByText('Drink enough.')).toBeOnTheScreen();
  expect(screen.getByText('Fever comes back.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Write a message'})).toBeEnabled();
});
