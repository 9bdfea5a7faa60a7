import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {fileContents} from '../../../test/fakeBlobUtil';
import {pickPhotos, takePhoto} from './photos';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function pickWithResponse(response: object) {
  fileContents.set('/tmp/photo', 'bytes');
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return pickPhotos(3);
}

it('passes the selection limit and the options that convert HEIC', async () => {
  await pickWithResponse({didCancel: true});

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: 3,
      assetRepresentationMode: 'compatible',
      quality: 0.8,
    }),
  );
});

it.each([
  ['image/jpg', 'image/jpeg', 'IMG_1.jpg'],
  ['image/heic', 'image/jpeg', 'IMG_1.jpg'],
  [undefined, 'image/jpeg', 'IMG_1.jpg'],
  ['image/png', 'image/png', 'IMG_1.png'],
])('imports an asset of type %s as %s', async (type, mimeType, name) => {
  const result = await pickWithResponse({
    assets: [{uri: 'file:///tmp/photo', type}],
  });

  expect(result.files).toEqual([
    {
      uri: expect.stringContaining('/cache/temporary/'),
      name,
      mimeType,
      sizeBytes: 5,
    },
  ]);
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{assets: []}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
])('maps the response %j to %s', async (response, status) => {
  await expect(pickWithResponse(response)).resolves.toEqual({status});
});

it.each([
  [{errorCode: 'others', errorMessage: 'No activity'}, 'No activity'],
  [{assets: [{type: 'image/jpg'}]}, 'has no uri'],
])('rejects for the response %j', async (response, message) => {
  await expect(pickWithResponse(response)).rejects.toThrow(message);
});

it('does not open the camera when its permission is blocked', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  await expect(takePhoto()).resolves.toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

it('opens the camera when its permission is granted', async () => {
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});
  await expect(takePhoto()).resolves.toEqual({status: 'cancelled'});
});
