import {act, screen} from '@testing-library/react-native';
import {createTestDevice, renderSignedIn} from '../../../test/renderApp';
import {buildAppointment} from '../../../test/schedulingData';
import {VideoButton} from './VideoButton';

function renderButton(minutesFromNow, fields = {}, role = 'patient') {
  const appointment = buildAppointment(minutesFromNow, {
    type: 'video',
    ...fields,
  });
  return renderSignedIn(
    <VideoButton appointment={appointment} />,
    createTestDevice(role),
  );
}

function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index++) {
    act(() => jest.advanceTimersByTime(1000));
  }
}

beforeAll(() =>
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['setImmediate', 'nextTick'],
  }),
);
afterAll(() => jest.useRealTimers());

it('enables itself when the room opens, between two periodic updates', async () => {
  await renderButton(11.75);
  advanceSeconds(92);
  expect(
    screen.getByRole('button', {name: 'Join waiting room'}),
  ).toBeDisabled();
  advanceSeconds(14);
  expect(screen.getByRole('button', {name: 'Join waiting room'})).toBeEnabled();
});

it('disappears when the room closes', async () => {
  await renderButton(-59);
  expect(screen.getByRole('button')).toBeEnabled();
  advanceSeconds(61);
  expect(screen.queryByRole('button')).toBeNull();
});

it.each([
  ['a cancelled consult', {state: 'cancelled'}, 'patient'],
  ['a visit in person', {type: 'inPerson'}, 'patient'],
  ["an assistant on a colleague's slot", {}, 'assistant'],
  ["a GP on a colleague's slot", {staffId: 'user-locum'}, 'gp'],
])('is absent for %s', async (_name, fields, role) => {
  await renderButton(5, fields, role);
  expect(screen.queryByRole('button')).toBeNull();
});

it('lets an assistant start the call of their own slot', async () => {
  await renderButton(5, {staffId: 'user-assistant'}, 'assistant');
  expect(screen.getByRole('button', {name: 'Start video call'})).toBeEnabled();
});
