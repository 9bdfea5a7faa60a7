import BlobUtil, {type FetchBlobResponse} from 'react-native-blob-util';
import type {
  DownloadRequest,
  DownloadResponse,
  UploadRequest,
  UploadResponse,
} from '../../types/adapters';
import {superviseTransfer} from '../../utils/superviseTransfer';
import {
  allocatePath,
  describeFile,
  getExistingPath,
  removeParentDirectory,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

export async function uploadFile(
  request: UploadRequest,
): Promise<UploadResponse> {
  const {url, file, fields, onProgress} = request;
  const headers = {...request.headers, 'Content-Type': 'multipart/form-data'};
  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({name, data})),
    {
      name: 'file',
      // The library writes the name into the Content-Disposition header unescaped.
      filename: file.name.replace(/["\\\r\n]/g, '_'),
      type: file.mimeType,
      // For a path that does not exist, the library would send an empty part.
      data: BlobUtil.wrap(await getExistingPath(file)),
    },
  ];

  const response = await superviseTransfer(request, reportProgress => {
    const task = BlobUtil.fetch('POST', url, headers, parts).uploadProgress(
      (sentBytes, totalBytes) => {
        reportProgress();
        onProgress?.(Math.min(sentBytes / totalBytes, 1));
      },
    );
    return {result: task, cancel: () => task.cancel()};
  });
  return {status: response.info().status, body: await response.text()};
}

function fetchToPath(
  request: DownloadRequest,
  path: string,
): Promise<FetchBlobResponse> {
  const {method, url, jsonBody} = request;
  const body = JSON.stringify(jsonBody);
  const headers = body
    ? {...request.headers, 'Content-Type': 'application/json'}
    : request.headers;

  return superviseTransfer(request, reportProgress => {
    const task = BlobUtil.config({path})
      .fetch(method, url, headers, body)
      .progress(reportProgress);
    return {result: task, cancel: () => task.cancel()};
  });
}

/** Header names keep the server's case, and the value can have parameters such as `charset`. */
function getMimeType(headers: Record<string, string>): string | undefined {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return header?.[1].split(';')[0];
}

export async function downloadFile(
  request: DownloadRequest,
): Promise<DownloadResponse> {
  const path = await allocatePath(TEMPORARY_DIRECTORY, request.fileName);
  let file;
  try {
    const {status, headers} = (await fetchToPath(request, path)).info();
    if (status < 200 || status >= 300) {
      // The library writes the body to `path` whatever the status.
      return {
        isSuccess: false,
        status,
        body: await BlobUtil.fs.readFile(path, 'utf8'),
      };
    }
    file = await describeFile(path, request.fileName, getMimeType(headers));
    return {isSuccess: true, status, file};
  } finally {
    if (!file) {
      await removeParentDirectory(path);
    }
  }
}
