import {fileContents} from '../../../test/fakeBlobUtil';
import {fakeDocumentPicker} from '../../../test/fakeDocumentPicker';
import ImageConverter from '../specs/NativeImageConverter';
import {pickDocuments} from './documents';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/fakeBlobUtil').fakeBlobUtil,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('../../../test/fakeDocumentPicker').fakeDocumentPicker,
);
jest.mock('../specs/NativeImageConverter', () => ({convertToJpeg: jest.fn()}));
const {pick, keepLocalCopy} = fakeDocumentPicker;

const HEIC_DOCUMENT = {
  uri: 'content://1',
  name: 'Knie.HEIC',
  type: 'image/heic',
};

beforeEach(() => {
  fileContents.clear();
  fileContents.set('/cache/copy/document', 'bytes');
  pick.mockResolvedValue([
    {
      uri: 'content://1',
      name: 'Brief (2).pdf',
      type: 'application/pdf',
      size: 5,
    },
  ]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/copy/document'},
  ]);
});

it('returns a private copy under the original name', async () => {
  const {files} = await pickDocuments();

  expect(files).toEqual([
    {
      uri: expect.stringMatching(
        /^file:\/\/\/cache\/temporary\/.+\/Brief%20\(2\)\.pdf$/,
      ),
      name: 'Brief (2).pdf',
      mimeType: 'application/pdf',
      sizeBytes: 5,
    },
  ]);
});

it('supplies a missing name, type and size', async () => {
  pick.mockResolvedValue([
    {uri: 'content://1', name: null, type: null, size: null},
  ]);
  const {files} = await pickDocuments();

  expect(files).toMatchObject([
    {name: 'document', mimeType: 'application/octet-stream', sizeBytes: 5},
  ]);
});

it('replaces a HEIC file with a JPEG', async () => {
  pick.mockResolvedValue([HEIC_DOCUMENT]);
  ImageConverter.convertToJpeg.mockImplementation(async (_, targetPath) =>
    fileContents.set(targetPath, 'jpeg bytes'),
  );
  const {files} = await pickDocuments();

  expect(files).toMatchObject([
    {name: 'Knie.jpg', mimeType: 'image/jpeg', sizeBytes: 10},
  ]);
  expect([...fileContents.values()]).toEqual(['jpeg bytes']);
});

it('returns a HEIC file that the system cannot decode unchanged', async () => {
  pick.mockResolvedValue([HEIC_DOCUMENT]);
  ImageConverter.convertToJpeg.mockRejectedValue({code: 'conversion_failed'});
  const {files} = await pickDocuments();

  expect(files).toMatchObject([{name: 'Knie.HEIC', mimeType: 'image/heic'}]);
});

it('reports a cancellation', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  await expect(pickDocuments()).resolves.toEqual({status: 'cancelled'});
});

it('rejects for any other error code', async () => {
  pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await expect(pickDocuments()).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Disk full'}]);
  await expect(pickDocuments()).rejects.toThrow('Disk full');
});
