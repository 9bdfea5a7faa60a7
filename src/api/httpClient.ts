import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import {ApiError, createResponseError, hasErrorCode} from './ApiError';
import type {Credentials} from './Credentials';
import type {
  HttpMethod,
  Operation,
  OperationOptions,
  OperationResult,
  PathFor,
} from './schemaTypes';
import {ServerClock} from './ServerClock';

export const REQUEST_TIMEOUT_MS = 15_000;

interface CommonOptions {
  signal?: AbortSignal;
  /** Replaces the signed-in user's credentials. Null sends the request anonymously. */
  credentials?: Credentials | null;
}

type PathParameters = Record<string, string | number>;

type RequestHeaders = Record<string, string>;

type Sender<Result> = (headers: RequestHeaders) => Promise<Result>;

interface UntypedOptions extends CommonOptions {
  path?: PathParameters;
  query?: unknown;
  body?: unknown;
}

type OptionsArgument<Op> =
  object extends OperationOptions<Op>
    ? [options?: OperationOptions<Op> & CommonOptions]
    : [options: OperationOptions<Op> & CommonOptions];

type RequestFunction<Method extends HttpMethod> = <
  Path extends PathFor<Method>,
>(
  path: Path,
  ...options: OptionsArgument<Operation<Method, Path>>
) => Promise<OperationResult<Operation<Method, Path>>>;

export type HttpClient = {[Method in HttpMethod]: RequestFunction<Method>} & {
  clock: ServerClock;
  /** The absolute URL of an operation, for file transfers. */
  getUrl(
    path: PathFor<'get'> | PathFor<'post'>,
    parameters?: PathParameters,
    query?: unknown,
  ): string;
  /** Runs a file transfer as the signed-in user, with the same token refresh as a request. */
  authorize<Result>(send: Sender<Result>): Promise<Result>;
};

interface HttpClientOptions {
  serverUrl: string;
  getCredentials: () => Credentials | null;
  /** Replaces axios's network transport. */
  adapter?: AxiosAdapter;
}

function fillPath(path: string, parameters: PathParameters = {}): string {
  return path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

function convertTransportError(error: unknown): unknown {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) {
    return error;
  }
  const {code, message} = error;
  return new ApiError({
    code: code === 'ETIMEDOUT' ? 'timeout' : 'network',
    message,
  });
}

// The caller reads `credentials` once, so a retry never runs as the next user of the device.
async function sendWithCredentials<Result>(
  send: Sender<Result>,
  credentials: Credentials | null,
): Promise<Result> {
  if (!credentials) {
    return send({});
  }
  const sendWithToken = (token: string): Promise<Result> =>
    send({Authorization: `Bearer ${token}`});
  const accessToken = await credentials.getAccessToken();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (!hasErrorCode(error, 'not_authenticated')) {
      throw error;
    }
    return sendWithToken(await credentials.replaceAccessToken(accessToken));
  }
}

export function createHttpClient({
  serverUrl,
  getCredentials,
  adapter,
}: HttpClientOptions): HttpClient {
  const clock = new ServerClock();
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    paramsSerializer: {indexes: null},
    validateStatus: null,
    adapter,
  });

  async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    const response: AxiosResponse<unknown> = await client
      .request(config)
      .catch(error => Promise.reject(convertTransportError(error)));
    if (response.headers.date) {
      clock.synchronize(response.headers.date);
    }
    if (response.status >= 300) {
      throw createResponseError(response.status, response.data);
    }
    return response.status === 204 ? undefined : response.data;
  }

  function createRequestFunction<Method extends HttpMethod>(
    method: Method,
  ): RequestFunction<Method> {
    const request = (path: string, options: UntypedOptions = {}): unknown => {
      const {credentials = getCredentials(), query, body, signal} = options;
      const url = fillPath(path, options.path);
      const config = {method, url, params: query, data: body, signal};
      return sendWithCredentials(
        headers => sendRequest({...config, headers}),
        credentials,
      );
    };
    return request as RequestFunction<Method>;
  }

  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
    clock,
    getUrl: (path, parameters, query) =>
      client.getUri({url: fillPath(path, parameters), params: query}),
    authorize: send => sendWithCredentials(send, getCredentials()),
  };
}
