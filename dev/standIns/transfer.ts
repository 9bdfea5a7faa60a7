import type {TransferRequest} from '../../src/types/adapters';
import {superviseTransfer} from '../../src/utils/superviseTransfer';

interface BlobRequest extends TransferRequest {
  method: string;
  body?: FormData | Blob;
  onProgress?: (fraction: number) => void;
}

/** Uses XMLHttpRequest because `fetch` does not report upload progress. */
export function sendRequest(
  request: BlobRequest,
): Promise<{status: number; blob: Blob}> {
  return superviseTransfer(request, reportProgress => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    xhr.responseType = 'blob';
    for (const [name, value] of Object.entries(request.headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.onprogress = reportProgress;
    xhr.upload.onprogress = ({loaded, total}) => {
      reportProgress();
      request.onProgress?.(loaded / total);
    };
    return {
      result: new Promise((resolve, reject) => {
        xhr.onload = () =>
          resolve({status: xhr.status, blob: xhr.response ?? new Blob()});
        xhr.onerror = () => reject(new Error('Network request failed'));
        xhr.send(request.body);
      }),
      cancel: () => xhr.abort(),
    };
  });
}
