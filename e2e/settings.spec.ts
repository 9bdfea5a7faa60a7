import {expect, goOffline, goOnline, restartApp, test} from './support';

test('the chosen language survives a restart and reaches the server', async ({
  openApp,
  createApiClient,
}) => {
  const api = await createApiClient('patient');
  const page = await openApp('patient');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: 'Nederlands'}).click();

  await expect
    .poll(async () => (await api.get('/me')).user.language)
    .toBe('nl');
  await restartApp(page);
  await expect(page.getByRole('tab', {name: 'Instellingen'})).toBeVisible();
});

test('a change made while the device was offline shows after it reconnects', async ({
  openApp,
  createApiClient,
}) => {
  const api = await createApiClient('patient');
  const page = await openApp('patient');
  await page.getByRole('tab', {name: 'Settings'}).click();
  const notificationSwitch = page.getByRole('switch', {name: 'Notifications'});
  await expect(notificationSwitch).toBeChecked();

  await goOffline(page);
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await api.patch('/me', {notificationsEnabled: false});
  await goOnline(page);

  await expect(notificationSwitch).not.toBeChecked();
});
