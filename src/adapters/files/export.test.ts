import {Platform, Share} from 'react-native';
import {fakeBlobUtil} from '../../../test/fakeBlobUtil';
import {fakeDocumentPicker} from '../../../test/fakeDocumentPicker';
import {saveFile, shareFile} from './export';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/fakeBlobUtil').fakeBlobUtil,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('../../../test/fakeDocumentPicker').fakeDocumentPicker,
);
const {saveDocuments} = fakeDocumentPicker;

const FILE = {
  uri: 'file:///cache/my%20record.pdf',
  name: 'my record.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 5,
};

it('opens the share sheet on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});
  await shareFile(FILE);

  expect(Share.share).toHaveBeenCalledWith({url: FILE.uri});
});

it('opens a viewer with the decoded path on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await shareFile(FILE);

  expect(fakeBlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    '/cache/my record.pdf',
    'application/pdf',
  );
});

it('rejects on Android when no app opens the type', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  fakeBlobUtil.android.actionViewIntent.mockRejectedValueOnce({code: 'ENOAPP'});

  await expect(shareFile(FILE)).rejects.toMatchObject({code: 'ENOAPP'});
});

it('saves a copy, so that the original stays readable', async () => {
  saveDocuments.mockResolvedValue([{error: null}]);

  await expect(saveFile(FILE)).resolves.toBe('saved');
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({copy: true}),
  );
});

it('reports a cancelled save', async () => {
  saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});
  await expect(saveFile(FILE)).resolves.toBe('cancelled');
});

it('rejects when the result carries an error', async () => {
  saveDocuments.mockResolvedValue([{error: 'Disk full'}]);
  await expect(saveFile(FILE)).rejects.toThrow('Disk full');
});
