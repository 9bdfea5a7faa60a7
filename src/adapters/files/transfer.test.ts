import {fakeBlobUtil, fileContents} from '../../../test/fakeBlobUtil';
import {downloadFile, uploadFile} from './transfer';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/fakeBlobUtil').fakeBlobUtil,
);

const REQUEST = {
  url: 'https://nabij.example/attachments',
  headers: {Authorization: 'Bearer token'},
  stallTimeoutMs: 15_000,
};
const STORED_FILE = {
  key: '1/a.pdf',
  name: 'a"\r\n.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 5,
};
const UPLOAD = {...REQUEST, file: STORED_FILE, fields: {patientId: 'p1'}};
const DOWNLOAD = {...REQUEST, method: 'GET', fileName: 'letter.pdf'} as const;

function mockResponse({
  status = 200,
  body = 'body',
  headers = {},
  error = '',
} = {}) {
  fakeBlobUtil.fetch.mockImplementation(() => {
    const downloadPath = fakeBlobUtil.config.mock.lastCall?.[0].path;
    if (downloadPath) {
      fileContents.set(downloadPath, body);
    }
    const task = error
      ? Promise.reject(new Error(error))
      : Promise.resolve({info: () => ({status, headers}), text: () => body});
    const subscribe = listener => {
      listener(25, 100);
      return task;
    };
    return {progress: subscribe, uploadProgress: subscribe};
  });
}

beforeEach(() => {
  fileContents.clear();
  mockResponse();
});

describe('uploadFile', () => {
  beforeEach(() => fileContents.set('/documents/stored/1/a.pdf', 'bytes'));

  it('sends the fields and the file under a name that is safe in a header', async () => {
    await uploadFile(UPLOAD);

    expect(fakeBlobUtil.fetch).toHaveBeenCalledWith(
      'POST',
      REQUEST.url,
      {...REQUEST.headers, 'Content-Type': 'multipart/form-data'},
      [
        {name: 'patientId', data: 'p1'},
        {
          name: 'file',
          filename: 'a___.pdf',
          type: 'application/pdf',
          data: 'wrapped:/documents/stored/1/a.pdf',
        },
      ],
    );
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    await uploadFile({...UPLOAD, onProgress});
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('resolves with the status and body of a refusal', async () => {
    mockResponse({status: 413, body: '{}'});
    await expect(uploadFile(UPLOAD)).resolves.toEqual({
      status: 413,
      body: '{}',
    });
  });

  it('sends nothing when the file is missing', async () => {
    fileContents.clear();

    await expect(uploadFile(UPLOAD)).rejects.toThrow('no longer exists');
    expect(fakeBlobUtil.fetch).not.toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  it.each([
    [{'Content-Type': 'application/pdf'}, 'application/pdf'],
    [{'content-type': 'text/csv; charset=utf-8'}, 'text/csv'],
    [{}, 'application/octet-stream'],
  ])('reads the type from the headers %j', async (headers, mimeType) => {
    mockResponse({headers});
    await expect(downloadFile(DOWNLOAD)).resolves.toMatchObject({
      isSuccess: true,
      file: {name: 'letter.pdf', mimeType, sizeBytes: 4},
    });
  });

  it('posts jsonBody as JSON', async () => {
    await downloadFile({...DOWNLOAD, method: 'POST', jsonBody: {ids: [1]}});

    expect(fakeBlobUtil.fetch).toHaveBeenCalledWith(
      'POST',
      REQUEST.url,
      {...REQUEST.headers, 'Content-Type': 'application/json'},
      '{"ids":[1]}',
    );
  });

  it('returns the body of a refusal and keeps no file', async () => {
    mockResponse({status: 404, body: '{}'});

    await expect(downloadFile(DOWNLOAD)).resolves.toEqual({
      isSuccess: false,
      status: 404,
      body: '{}',
    });
    expect(fileContents.size).toBe(0);
  });

  it('keeps no partial file after a network failure', async () => {
    mockResponse({error: 'Download interrupted.'});

    await expect(downloadFile(DOWNLOAD)).rejects.toThrow('interrupted');
    expect(fileContents.size).toBe(0);
  });
});
