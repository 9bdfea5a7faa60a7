import type {APIRequestContext, APIResponse} from '@playwright/test';

async function parseResponse(response: APIResponse) {
  const body = await response.text();
  if (!response.ok()) {
    throw new Error(
      `${response.url()} answered with status=${response.status()}: ${body}`,
    );
  }
  return body ? JSON.parse(body) : undefined;
}

/**
 * Arranges and inspects data through the real API. Each method returns the parsed body and throws
 * on an error status; use `request` to assert a status or to send a file.
 */
export class ApiClient {
  constructor(
    readonly request: APIRequestContext,
    readonly accessToken?: string,
  ) {}

  async get(path: string, params?: Record<string, string | number | boolean>) {
    return parseResponse(await this.request.get(path, {params}));
  }

  async post(path: string, data?: object) {
    return parseResponse(await this.request.post(path, {data}));
  }

  async put(path: string, data?: object) {
    return parseResponse(await this.request.put(path, {data}));
  }

  async patch(path: string, data?: object) {
    return parseResponse(await this.request.patch(path, {data}));
  }

  async delete(path: string) {
    return parseResponse(await this.request.delete(path));
  }
}
