import {createTestDevice} from '../../test/testDevice';
import {downloadAttachment, uploadAttachment} from './attachments';
import {createFileTransfer} from './fileTransfer';

const FILE = {
  uri: 'file:///a',
  name: 'Arm.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 9,
};
const UNAUTHENTICATED = {status: 401, body: '{"code": "not_authenticated"}'};

let files;
let transfer;

const uploadFile = () =>
  uploadAttachment(transfer, {file: FILE, patientId: 'patient-anna'});

beforeEach(async () => {
  const device = createTestDevice();
  files = device.adapters.files;
  transfer = createFileTransfer((await device.launchSignedIn()).api, files);
});

it('repeats an upload with a refreshed token after a 401', async () => {
  files.upload
    .mockResolvedValueOnce(UNAUTHENTICATED)
    .mockResolvedValueOnce({status: 201, body: '{"id": "attachment-1"}'});

  await expect(uploadFile()).resolves.toEqual({id: 'attachment-1'});

  const [[first], [second]] = files.upload.mock.calls;
  expect(second.headers.Authorization).not.toBe(first.headers.Authorization);
  expect(second).toMatchObject({
    url: 'https://nabij.test/attachments',
    fields: {patientId: 'patient-anna', fileName: 'Arm.jpg'},
  });
});

it('repeats a download with a refreshed token after a 401', async () => {
  files.download
    .mockResolvedValueOnce({isSuccess: false, ...UNAUTHENTICATED})
    .mockResolvedValueOnce({isSuccess: true, status: 200, file: FILE});

  await expect(downloadAttachment(transfer, 'id', 'Arm.jpg')).resolves.toBe(
    FILE,
  );
});

it("keeps the status of a reverse proxy's error page", async () => {
  files.upload.mockResolvedValue({
    status: 502,
    body: '<html>Bad Gateway</html>',
  });

  await expect(uploadFile()).rejects.toMatchObject({
    code: 'unknown',
    status: 502,
  });
});

it('reports a broken transfer as a network failure', async () => {
  files.upload.mockRejectedValue(new Error('Connection reset'));

  await expect(uploadFile()).rejects.toMatchObject({code: 'network'});
});
