import {AxiosError} from 'axios';
import {buildTokens, FakeRefusal} from '../../dev/fakeBackend';
import {createTestDevice} from '../../test/testDevice';
import {createHttpClient} from './httpClient';
import {assertSecureServerUrl} from './serverUrl';

const SERVER_URL = 'https://nabij.test';

/** The server refuses the first access token, although the app takes it to be valid. */
async function launchWithRejectedToken() {
  const device = createTestDevice();
  const tokens = buildTokens();
  const services = await device.launchSignedIn(tokens);
  const {http, account} = device.backend;
  http.handle('get', '/me', ({authorization}) => {
    if (authorization === `Bearer ${tokens.access}`) {
      throw new FakeRefusal(401, 'not_authenticated');
    }
    return account;
  });
  return {...services, http, tokens};
}

const createClient = (adapter: jest.Mock) =>
  createHttpClient({
    serverUrl: SERVER_URL,
    getCredentials: () => null,
    adapter,
  });

afterEach(() => jest.useRealTimers());

describe('token refresh', () => {
  it('shares one refresh between 5 parallel requests', async () => {
    const {api, http} = await launchWithRejectedToken();
    const accounts = await Promise.all(
      Array.from({length: 5}, () => api.get('/me')),
    );
    expect(accounts.map(({user}) => user.role)).toEqual(
      Array(5).fill('patient'),
    );
    expect(http.getRequests('post', '/refresh')).toHaveLength(1);
  });

  it.each([
    [429, 'rate_limited'],
    [500, 'server_error'],
    [503, 'service_unavailable'],
  ] as const)(
    'stays signed in when the refresh answers %i',
    async (status, code) => {
      const {api, auth, http} = await launchWithRejectedToken();
      http.refuse('post', '/refresh', status, code);
      await expect(api.get('/me')).rejects.toMatchObject({code});
      expect(auth.state.getState().status).toBe('signedIn');
    },
  );

  it('repeats the refresh with the same token after a lost response', async () => {
    const {api, http, tokens} = await launchWithRejectedToken();
    http.handle('post', '/refresh', () =>
      Promise.reject(new AxiosError('Network Error')),
    );
    await expect(api.get('/me')).rejects.toMatchObject({code: 'network'});
    http.handle('post', '/refresh', () => buildTokens());
    await api.get('/me');
    expect(http.getRequests('post', '/refresh').map(({body}) => body)).toEqual(
      Array(2).fill({refresh: tokens.refresh}),
    );
  });

  it('does not refresh for a wrong password', async () => {
    const {api, http} = await launchWithRejectedToken();
    http.refuse('post', '/login', 401, 'invalid_credentials');
    await expect(
      api.post('/login', {body: {username: 'a', password: 'b'}}),
    ).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    expect(http.getRequests('post', '/refresh')).toEqual([]);
  });

  it('refreshes before a transfer when the token is about to expire', async () => {
    const {api, tokens} = await launchWithRejectedToken();
    const getHeader = () =>
      api.authorize(async headers => headers.Authorization);
    expect(await getHeader()).toBe(`Bearer ${tokens.access}`);
    jest.useFakeTimers({now: Date.now() + 14.9 * 60_000});
    expect(await getHeader()).not.toBe(`Bearer ${tokens.access}`);
  });
});

describe('failures', () => {
  it('reports a timeout after 15 s', async () => {
    const adapter = jest
      .fn()
      .mockRejectedValue(new AxiosError('timeout', AxiosError.ETIMEDOUT));
    await expect(createClient(adapter).get('/me')).rejects.toMatchObject({
      code: 'timeout',
    });
    expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
  });

  it("carries the server's code, status and fields", async () => {
    const data = {code: 'invalid_input', message: '', fields: {a: ['blank']}};
    const adapter = jest.fn().mockResolvedValue({status: 400, data});
    await expect(createClient(adapter).get('/me')).rejects.toMatchObject({
      ...data,
      status: 400,
    });
  });

  it("reports a proxy's error page as unknown", async () => {
    const adapter = jest.fn().mockResolvedValue({status: 502, data: '<html>'});
    await expect(createClient(adapter).get('/me')).rejects.toMatchObject({
      code: 'unknown',
      status: 502,
    });
  });
});

it("follows the server's clock", async () => {
  const date = 'Mon, 11 Jan 2027 09:00:00 GMT';
  jest.useFakeTimers({now: new Date('2020-01-01T00:00:00Z')});
  const api = createClient(
    jest.fn().mockResolvedValue({status: 204, headers: {date}}),
  );
  await api.get('/me');
  jest.advanceTimersByTime(5_000);
  expect(api.clock.getTime()).toBe(Date.parse(date) + 5_000);
});

it('escapes path parameters', () => {
  expect(
    createClient(jest.fn()).getUrl('/threads/{id}' as '/me', {id: 'a/b?c'}),
  ).toBe(`${SERVER_URL}/threads/a%2Fb%3Fc`);
});

it('refuses a plain HTTP address only in a release build', () => {
  expect(() => assertSecureServerUrl('http://nabij.test', false)).toThrow(
    'https://',
  );
  expect(() => assertSecureServerUrl('http://nabij.test', true)).not.toThrow();
  expect(() => assertSecureServerUrl(SERVER_URL, false)).not.toThrow();
});
