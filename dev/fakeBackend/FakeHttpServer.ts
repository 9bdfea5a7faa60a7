import {type AxiosAdapter, AxiosError} from 'axios';
import type {
  HttpMethod,
  Operation,
  OperationOptions,
  OperationResult,
  PathFor,
} from '../../src/api/schemaTypes';
import {FakeRefusal} from './FakeRefusal';

interface RecordedRequest {
  method: string;
  url: string;
  query: unknown;
  body: unknown;
  authorization: string | undefined;
}

type Handler<Op> = (
  request: RecordedRequest & Omit<OperationOptions<Op>, 'path'>,
) => OperationResult<Op> | Promise<OperationResult<Op>>;

interface Route {
  method: HttpMethod;
  path: string;
  handler: (request: never) => unknown;
}

function isMatch(path: string, url: string): boolean {
  return new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(url);
}

/** Answers axios from memory. The latest handler of an operation wins; without one it is a 404. */
export class FakeHttpServer {
  isReachable = true;
  readonly responseHeaders: Record<string, string> = {};
  private readonly requests: RecordedRequest[] = [];
  private readonly routes: Route[] = [];

  handle<Method extends HttpMethod, Path extends PathFor<Method>>(
    method: Method,
    path: Path,
    handler: Handler<Operation<Method, Path>>,
  ): void {
    this.routes.unshift({method, path, handler});
  }

  refuse<Method extends HttpMethod>(
    method: Method,
    path: PathFor<Method>,
    ...refusal: ConstructorParameters<typeof FakeRefusal>
  ): void {
    this.handle(method, path, () =>
      Promise.reject(new FakeRefusal(...refusal)),
    );
  }

  getRequests<Method extends HttpMethod>(
    method: Method,
    path: PathFor<Method>,
  ): RecordedRequest[] {
    return this.requests.filter(
      request => request.method === method && isMatch(path, request.url),
    );
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {status, data} = await this.answerRequest({
      method: config.method ?? 'get',
      url: config.url ?? '',
      query: config.params,
      body: config.data ? JSON.parse(config.data) : undefined,
      authorization: config.headers.Authorization?.toString(),
    });
    return {
      status,
      data,
      statusText: '',
      headers: this.responseHeaders,
      config,
    };
  };

  private async answerRequest(
    request: RecordedRequest,
  ): Promise<{status: number; data: unknown}> {
    this.requests.push(request);
    const route = this.routes.find(
      ({method, path}) =>
        method === request.method && isMatch(path, request.url),
    );
    try {
      if (!route) {
        throw new FakeRefusal(404, 'not_found');
      }
      const data = await route.handler(request as never);
      return {status: data === undefined ? 204 : 200, data};
    } catch (error) {
      if (error instanceof FakeRefusal) {
        return {status: error.status, data: error.body};
      }
      throw error;
    }
  }
}
