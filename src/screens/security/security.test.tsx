import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/forms';
import {createTestDevice, renderRoute} from '../../../test/renderApp';

describe('change password', () => {
  async function submitChange(device) {
    await renderRoute(device, 'ChangePassword');
    fillField('Current password', 'linden tree in june');
    fillField('New password', 'harbour view at dawn');
    fillField('Repeat new password', 'harbour view at dawn');
    await pressButton('Save password');
  }

  it('confirms the change and leaves without asking', async () => {
    const device = createTestDevice();
    device.backend.http.handle('post', '/me/password', () => undefined);
    await submitChange(device);

    expect(
      await screen.findByText('Your password has been changed'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Current password')).toBeNull();
  });

  it('marks an incorrect current password and keeps the new one', async () => {
    const device = createTestDevice();
    device.backend.http.refuse(
      'post',
      '/me/password',
      403,
      'incorrect_password',
    );
    await submitChange(device);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /not your current password/,
    );
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      'harbour view at dawn',
    );
  });
});

describe('devices', () => {
  const times = {
    createdAt: '2027-01-04T09:00:00Z',
    lastActiveAt: '2027-01-05T09:00:00Z',
  };
  const phone = {id: 'phone', deviceName: 'iPhone', isCurrent: true, ...times};
  const tablet = {id: 'tablet', deviceName: 'iPad', isCurrent: false, ...times};

  async function renderDevices() {
    const device = createTestDevice();
    const {http} = device.backend;
    http.handle('get', '/me/devices', () => ({
      results: [phone, tablet],
      next: null,
    }));
    await renderRoute(device, 'Devices');
    return http;
  }

  it('removes a device that was signed out', async () => {
    const http = await renderDevices();
    await pressButton('Sign out iPad');
    http.handle('delete', '/me/devices/{sessionId}', () => undefined);
    http.handle('get', '/me/devices', () => ({results: [phone], next: null}));
    await pressButton('Sign out device');

    expect(await screen.findByText('iPad is signed out')).toBeOnTheScreen();
    expect(http.getRequests('delete', '/me/devices/{sessionId}')[0].url).toBe(
      '/me/devices/tablet',
    );
    expect(screen.queryByRole('button', {name: /^Sign out/})).toBeNull();
  });

  it('keeps the dialog open when signing out fails', async () => {
    const http = await renderDevices();
    await pressButton('Sign out iPad');
    http.isReachable = false;
    await pressButton('Sign out device');

    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot reach/);
  });
});
