import {FakeRefusal} from '../../dev/fakeBackend';
import {createTestDevice} from '../../test/testDevice';
import {startAppServices} from '../services/startAppServices';

const RECONNECT_WINDOW_MS = 60_000;

async function launchConnected() {
  const device = createTestDevice();
  const services = await device.launchSignedIn();
  jest.useFakeTimers();
  startAppServices(services);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...services,
    device,
    server: device.backend.socket,
    http: device.backend.http,
  };
}

afterEach(() => jest.useRealTimers());

describe('reconnection', () => {
  it('uses a fresh token when the server disconnects after expiry', async () => {
    const {socket, server} = await launchConnected();
    await jest.advanceTimersByTimeAsync(20 * 60_000);
    server.disconnectClients();
    await jest.advanceTimersByTimeAsync(RECONNECT_WINDOW_MS);
    expect(socket.isConnected.getState()).toBe(true);
    expect(new Set(server.handshakeTokens).size).toBe(2);
  });

  it('refreshes the token that a handshake has refused', async () => {
    const {socket, server} = await launchConnected();
    server.handshakeRefusals.push('not_authenticated');
    server.disconnectClients();
    await jest.advanceTimersByTimeAsync(RECONNECT_WINDOW_MS);
    expect(socket.isConnected.getState()).toBe(true);
    expect(server.handshakeTokens.at(-1)).not.toBe(server.handshakeTokens[0]);
  });

  it('retries without a refresh while the server is unavailable', async () => {
    const {socket, server, http} = await launchConnected();
    server.handshakeRefusals.push(...Array(3).fill('service_unavailable'));
    server.disconnectClients();
    await jest.advanceTimersByTimeAsync(RECONNECT_WINDOW_MS);
    expect(socket.isConnected.getState()).toBe(true);
    expect(http.getRequests('post', '/refresh')).toEqual([]);
  });

  it('signs out and stops when the session is revoked', async () => {
    const {auth, server, http} = await launchConnected();
    http.refuse('post', '/refresh', 401, 'not_authenticated');
    server.handshakeRefusals.push(...Array(5).fill('not_authenticated'));
    server.disconnectClients();
    await jest.advanceTimersByTimeAsync(RECONNECT_WINDOW_MS);
    expect(auth.state.getState()).toMatchObject({reason: 'expired'});
    expect(server.handshakeTokens).toHaveLength(2);
  });

  it('keeps listeners across a network loss', async () => {
    const {socket, server, device} = await launchConnected();
    const listener = jest.fn();
    const update = {resource: 'repeats', patientId: null} as const;
    socket.subscribe('resource:update', listener);
    device.setOnline(false);
    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    server.emit('resource:update', update);
    expect(listener.mock.calls).toEqual([[update]]);
  });
});

describe('emit', () => {
  it("resolves with the acknowledgement's data", async () => {
    const {socket} = await launchConnected();
    expect(await socket.emit('message:send', {body: 'Hello'})).toEqual({
      body: 'Hello',
    });
  });

  it("rejects with the acknowledgement's error code", async () => {
    const {socket, server} = await launchConnected();
    server.handle('message:send', () =>
      Promise.reject(new FakeRefusal(404, 'not_found')),
    );
    await expect(socket.emit('message:send', {})).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('rejects with timeout when no acknowledgement arrives', async () => {
    const {socket, server} = await launchConnected();
    server.handle('message:send', () => Promise.reject(new Error('Lost')));
    await expect(socket.emit('message:send', {})).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('rejects at once and sends nothing later while disconnected', async () => {
    const {socket, server, device} = await launchConnected();
    device.setOnline(false);
    await expect(socket.emit('message:send', {})).rejects.toMatchObject({
      code: 'network',
    });
    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(RECONNECT_WINDOW_MS);
    expect(server.receivedEvents).toEqual([]);
  });
});
