import {createTestDevice} from '../../test/testDevice';
import {startAppServices} from './startAppServices';

let stopServices;

async function startSignedIn() {
  const device = createTestDevice();
  const services = await device.launchSignedIn();
  stopServices = startAppServices(services);
  return {device, ...services, ...device.adapters.notifications};
}

afterEach(() => stopServices());

it('keeps the push token while signed in', async () => {
  const {device, deleteToken} = await startSignedIn();
  device.setOnline(false);
  device.setOnline(true);

  expect(deleteToken).not.toHaveBeenCalled();
});

it('deletes the push token at sign-out, and again when the network returns', async () => {
  const {device, auth, deleteToken} = await startSignedIn();
  deleteToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  device.setOnline(false);
  await auth.signOut();
  device.setOnline(true);

  expect(deleteToken).toHaveBeenCalledTimes(2);
});
