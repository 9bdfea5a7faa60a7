import {fireEvent, screen, within} from '@testing-library/react-native';
import {PRACTICE} from '../../../dev/fakeBackend';
import {fillField, pressButton} from '../../../test/forms';
import {createTestDevice, renderRoute} from '../../../test/renderApp';

let http;

const listSavedChanges = () =>
  http.getRequests('patch', '/practice').map(request => request.body);
const toggleSwitch = name =>
  fireEvent.press(screen.getByRole('switch', {name}));
const withinMonday = () =>
  within(screen.getByLabelText('Opening hours on Monday'));

function addMondayPeriod(opens, closes) {
  fireEvent.press(withinMonday().getByRole('button', {name: 'Add a period'}));
  fireEvent.changeText(withinMonday().getAllByLabelText('From')[1], opens);
  fireEvent.changeText(withinMonday().getAllByLabelText('Until')[1], closes);
}

beforeEach(async () => {
  const device = createTestDevice('admin');
  http = device.backend.http;
  http.handle('patch', '/practice', () => PRACTICE);
  await renderRoute(device, 'EditPractice');
});

it('sends only the changed fields', async () => {
  fillField('Phone number', '030 555 0177');
  await pressButton('Save');

  expect(listSavedChanges()).toEqual([{phone: '030 555 0177'}]);
});

it('saves an added period and a closed day', async () => {
  addMondayPeriod('18', '2030');
  toggleSwitch('Friday');
  await pressButton('Save');

  const [monday, ...otherDays] = PRACTICE.openingHours.slice(0, 4);
  expect(listSavedChanges()).toEqual([
    {
      openingHours: [
        monday,
        {weekday: 1, opens: '18:00', closes: '20:30'},
        ...otherDays,
      ],
    },
  ]);
});

it('opens a day with the hours of the previous open day', async () => {
  const friday = within(screen.getByLabelText('Opening hours on Friday'));
  fireEvent.changeText(friday.getByLabelText('Until'), '1230');
  toggleSwitch('Sunday');
  await pressButton('Save');

  expect(listSavedChanges()[0].openingHours.at(-1)).toEqual({
    weekday: 7,
    opens: '08:00',
    closes: '12:30',
  });
});

it.each([
  ['16', '20', /after the previous period/],
  ['20', '18', /after opening/],
])('refuses a period from %s until %s', async (opens, closes, expected) => {
  addMondayPeriod(opens, closes);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(listSavedChanges()).toEqual([]);
});

it('turns the second factor on only after a warning', async () => {
  toggleSwitch('Two-step sign-in');
  await pressButton('Save');
  expect(listSavedChanges()).toEqual([]);

  await pressButton('Turn on and sign out');

  expect(listSavedChanges()).toEqual([{requiresSecondFactor: true}]);
});
