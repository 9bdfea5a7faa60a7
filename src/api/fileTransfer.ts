import type {FilesAdapter, LocalFile, UploadRequest} from '../types/adapters';
import {ApiError, createResponseError} from './ApiError';
import {type HttpClient, REQUEST_TIMEOUT_MS} from './httpClient';
import type {PathFor} from './schemaTypes';

interface TransferOptions {
  path?: Record<string, string>;
  signal?: AbortSignal;
}

interface UploadOptions
  extends TransferOptions, Pick<UploadRequest, 'file' | 'onProgress'> {
  fields?: UploadRequest['fields'];
  stallTimeoutMs?: number;
}

interface DownloadOptions extends TransferOptions {
  fileName: string;
  query?: unknown;
  /** A request with a body is a POST. */
  body?: unknown;
}

/** Authorised transfers. Both methods refresh a rejected token once and reject with an ApiError. */
export interface FileTransfer {
  upload<Result>(url: PathFor<'post'>, options: UploadOptions): Promise<Result>;
  download(
    url: PathFor<'get'> | PathFor<'post'>,
    options: DownloadOptions,
  ): Promise<LocalFile>;
}

function throwNetworkError({message}: Error): never {
  throw new ApiError({code: 'network', message});
}

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // A reverse proxy answers with an HTML page.
    return null;
  }
}

export function createFileTransfer(
  api: HttpClient,
  files: FilesAdapter,
): FileTransfer {
  return {
    upload: (url, {path, fields = {}, ...request}) =>
      api.authorize(async headers => {
        const {status, body} = await files
          .upload({
            stallTimeoutMs: REQUEST_TIMEOUT_MS,
            ...request,
            url: api.getUrl(url, path),
            headers,
            fields,
          })
          .catch(throwNetworkError);
        if (status >= 300) {
          throw createResponseError(status, parseErrorBody(body));
        }
        return JSON.parse(body);
      }),
    download: (url, {path, query, body, ...request}) =>
      api.authorize(async headers => {
        const response = await files
          .download({
            ...request,
            url: api.getUrl(url, path, query),
            method: body === undefined ? 'GET' : 'POST',
            jsonBody: body,
            headers,
            stallTimeoutMs: REQUEST_TIMEOUT_MS,
          })
          .catch(throwNetworkError);
        if (!response.isSuccess) {
          throw createResponseError(
            response.status,
            parseErrorBody(response.body),
          );
        }
        return response.file;
      }),
  };
}
