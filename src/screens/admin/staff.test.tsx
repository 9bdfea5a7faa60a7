import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/forms';
import {createTestDevice, renderRoute} from '../../../test/renderApp';

const GP = {
  id: 'user-gp',
  displayName: 'Dr M. Visser',
  username: 'm.visser',
  role: 'gp',
  isActive: true,
  hasSecondFactor: true,
  activationState: 'activated',
  codeStatus: null,
  codeExpiresAt: null,
};
const ADMIN = {
  ...GP,
  id: 'user-admin',
  displayName: 'Karin Smit',
  role: 'admin',
};
const ISSUED_CODE = {
  displayName: 'Eva Bos',
  username: 'e.bos',
  code: 'ACDE-FHJK-3467',
  expiresAt: '2027-01-25T09:00:00Z',
};
const SPOKEN_CODE = 'Activation code, A C D E, F H J K, 3 4 6 7';

async function renderAsAdmin(route, params?) {
  const device = createTestDevice('admin');
  const {http} = device.backend;
  http.handle('get', '/staff/accounts', () => ({
    results: [GP, ADMIN],
    next: null,
  }));
  await renderRoute(device, route, params);
  return http;
}

it('offers administration to no other role', async () => {
  await renderRoute(createTestDevice('gp'), 'More');

  expect(screen.queryByRole('button', {name: /^Staff/})).toBeNull();
});

it('adds a colleague and spells their code for screen readers', async () => {
  const http = await renderAsAdmin('AddStaff');
  http.handle('post', '/staff', () => ({account: GP, issuedCode: ISSUED_CODE}));
  fillField('Name', 'Eva Bos');
  fireEvent.press(screen.getByRole('radio', {name: /^GP/}));
  await pressButton('Add and show code');

  expect(await screen.findByLabelText(SPOKEN_CODE)).toBeOnTheScreen();
  expect(http.getRequests('post', '/staff')[0].body).toEqual({
    id: expect.any(String),
    displayName: 'Eva Bos',
    role: 'gp',
  });
});

it('asks before discarding a typed name', async () => {
  await renderAsAdmin('AddStaff');
  fillField('Name', 'Eva Bos');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows a reissued code until its sheet is closed', async () => {
  const http = await renderAsAdmin('StaffMember', {userId: GP.id});
  http.handle('post', '/staff/{userId}/activation-code', () => ISSUED_CODE);
  await pressButton(/^Issue a new code/);
  await pressButton('Issue code');
  expect(await screen.findByLabelText(SPOKEN_CODE)).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.queryByLabelText(SPOKEN_CODE)).toBeNull();
});

it('offers no reset of the admin’s own credentials', async () => {
  await renderAsAdmin('StaffMember', {userId: ADMIN.id});

  expect(await screen.findByText('Karin Smit (you)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /new code|^Reset/})).toBeNull();
});

it('explains why the last admin cannot be deactivated', async () => {
  const http = await renderAsAdmin('StaffMember', {userId: ADMIN.id});
  http.refuse('patch', '/staff/{userId}', 409, 'last_admin');
  await pressButton(/^Deactivate/);
  await pressButton('Deactivate account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs an admin/);
});
