import {
  io,
  type ManagerOptions,
  type Socket,
  type SocketOptions,
} from 'socket.io-client';
import {Store} from '../utils/Store';
import {ApiError} from './ApiError';
import type {Credentials} from './Credentials';
import {REQUEST_TIMEOUT_MS} from './httpClient';
import type {
  Acknowledgement,
  ClientEventName,
  EventRequest,
  EventResponse,
  ServerEvents,
} from './socketEvents';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export type CreateSocket = (
  url: string,
  options: Partial<ManagerOptions & SocketOptions>,
) => Socket;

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
    const handleClose = (isTokenRejected: boolean): void => {
      this.isConnected.setState(false);
      // Socket.IO reconnects by itself only while `active`: not after a refusal by the server.
      if (!socket.active) {
        if (isTokenRejected) {
          // A revoked session fails this refresh with a 401, which ends the session in the app.
          credentials.replaceAccessToken(token).catch(() => undefined);
        }
        this.scheduleReconnect(socket);
      }
    };
    socket.on('connect', () => {
      this.rejectionCount = 0;
      this.isConnected.setState(true);
    });
    socket.on('disconnect', () => handleClose(false));
    socket.on('connect_error', ({message}) =>
      handleClose(message === 'not_authenticated'),
    );
    socket.onAny((event: string, payload: unknown) =>
      this.listeners
        .get(event)
        ?.forEach(listener => listener(payload as never)),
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

  /** Closes a connection that has stopped answering; a new one follows as after any close. */
  reconnect(): void {
    if (this.socket?.connected) {
      this.socket.disconnect();
    }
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
  async emit<Event extends ClientEventName>(
    event: Event,
    payload: EventRequest<Event>,
  ): Promise<EventResponse<Event>> {
    const {socket} = this;
    if (!socket?.connected) {
      throw new ApiError({
        code: 'network',
        message: `Cannot emit event=${event} while disconnected`,
      });
    }
    const acknowledgement: Acknowledgement<EventResponse<Event>> = await socket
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

  private scheduleReconnect(socket: Socket): void {
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.rejectionCount++,
      MAX_RECONNECT_DELAY_MS,
    );
    // The jitter spreads the clients that the server has disconnected together.
    this.reconnectTimer = setTimeout(
      () => socket.connect(),
      delayMs * (0.5 + Math.random()),
    );
  }
}
