import type {Account} from '../../src/api/account';
import {buildAccount, buildTokens} from './cannedData';
import {FakeHttpServer} from './FakeHttpServer';
import {FakeSocketServer} from './FakeSocketServer';

export * from './cannedData';
export {FakeRefusal} from './FakeRefusal';

interface FakeBackend {
  http: FakeHttpServer;
  socket: FakeSocketServer;
  /** What `GET /me` answers. */
  account: Account;
}

/** Canned answers for the session's operations. It accepts any login and has no business rules. */
export function createFakeBackend(account = buildAccount()): FakeBackend {
  const http = new FakeHttpServer();
  const backend = {http, socket: new FakeSocketServer(), account};
  http.handle('post', '/login', () => buildTokens());
  http.handle('post', '/refresh', () => buildTokens());
  http.handle('post', '/logout', () => undefined);
  http.handle('get', '/me', () => backend.account);
  http.handle('patch', '/me', ({body}) => {
    backend.account = {
      ...backend.account,
      user: {...backend.account.user, ...body},
    };
    return backend.account;
  });
  return backend;
}
