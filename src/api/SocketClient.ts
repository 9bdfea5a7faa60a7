import {io, type ManagerOptions, type Socket, type SocketOptions} from 'socket.io-client';
import {Store} from '../utils/Store';
import {ApiError} from './ApiError';
import type {Credentials} from './Credentials';
import {REQUEST_TIMEOUT_MS} from './httpClient';
import type {Schemas} from './schemaTypes';
import type {ClientEvents, ServerEvents} from './socketEvents';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export type CreateSocket = (
  url: string,
  options: Partial<ManagerOptions & SocketOptions>,
) => Socket;

type Acknowledgement<Result> =
  | {ok: true; data: Result}
  | {ok: false; error: Schemas['Error']};

type Listener = (payload: never) => void;

/** The app's one Socket.IO connection. Listeners outlive reconnections and sign-ins. */
export class SocketClient {
  readonly isConnected = new Store(false);
  private readonly listeners = new Map<string, Set<Listener>>();
  private socket: Socket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private rejectionCount = 0;

  constructor(
    private readonly serverUrl: string,
    private readonly createSocket: CreateSocket = io,
  ) {}

  /** Replaces any current connection, and stays connected until `disconnect`. */
  connect(credentials: Credentials): void {
    this.disconnect();
    let token = '';
    const socket = this.createSocket(this.serverUrl, {
      transports: ['websocket'],
      forceNew: true,
      timeout: REQUEST_TIMEOUT_MS,
      auth: async sendAuth => {
        // When the refresh fails, the server refuses the stale token, which schedules a retry.
        token = await credentials
          .getAccessToken()
          .catch(() => credentials.getTokens().access);
        sendAuth({token});
      },
    });
    const handleClose = (): void => {
      this.isConnected.setState(false);
      // Socket.IO reconnects by itself only while `active`: not after a refusal by the server.
      if (!socket.active) {
        this.scheduleReconnect(socket, () =>
          credentials.replaceAccessToken(token),
        );
      }
    };
    socket.on('connect', () => {
      this.rejectionCount = 0;
      this.isConnected.setState(true);
    });
    socket.on('disconnect', handleClose);
    socket.on('connect_error', handleClose);
    socket.onAny((event: string, payload: unknown) =>
      this.listeners.get(event)?.forEach(listener => listener(payload as never)),
    );
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.off().offAny().disconnect();
    this.socket = null;
    this.rejectionCount = 0;
    this.isConnected.setState(false);
  }

  subscribe<Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ): () => void {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return () => {
      listeners.delete(listener);
    };
  }

  /** Resolves with the acknowledgement's data or rejects with an ApiError. Never buffers. */
  async emit<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
  ): Promise<ClientEvents[Event]['result']> {
    const {socket} = this;
    if (!socket?.connected) {
      throw new ApiError({
        code: 'network',
        message: `Cannot emit event=${event} while disconnected`,
      });
    }
    const acknowledgement: Acknowledgement<ClientEvents[Event]['result']> =
      await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck<string>(event, payload)
        .catch(({message}: Error) => {
          throw new ApiError({
            code: socket.connected ? 'timeout' : 'network',
            message,
          });
        });
    if (!acknowledgement.ok) {
      throw new ApiError(acknowledgement.error);
    }
    return acknowledgement.data;
  }

  private scheduleReconnect(
    socket: Socket,
    refreshToken: () => Promise<unknown>,
  ): void {
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.rejectionCount++,
      MAX_RECONNECT_DELAY_MS,
    );
    this.reconnectTimer = setTimeout(async () => {
      // A revoked session fails this refresh with a 401, which signs out and disconnects.
      await refreshToken().catch(() => undefined);
      if (socket === this.socket) {
        socket.connect();
      }
    }, delayMs);
  }
}
