import type {Schemas} from '../../src/api/schemaTypes';
import type {Acknowledgement} from '../../src/api/socketEvents';

type Listener = (...args: unknown[]) => void;

export type AuthProvider = (sendAuth: (auth: {token?: string}) => void) => void;

export interface SocketPeer {
  /** Returns the error code of a refused handshake, or null. */
  checkHandshake(token: string): Schemas['ErrorCode'] | null;
  acknowledge(
    event: string,
    payload: unknown,
  ): Promise<Acknowledgement<unknown>>;
}

/** The part of socket.io-client's Socket that SocketClient uses. */
export class FakeSocket {
  connected = false;
  active = false;
  private readonly listeners = new Map<string, Listener>();
  private anyListener: Listener | null = null;

  constructor(
    private readonly peer: SocketPeer,
    private readonly auth: AuthProvider,
  ) {}

  connect(): this {
    this.active = true;
    this.auth(({token = ''}) => {
      if (this.active) {
        const errorCode = this.peer.checkHandshake(token);
        this.connected = this.active = errorCode === null;
        if (errorCode) {
          this.listeners.get('connect_error')?.(new Error(errorCode));
        } else {
          this.listeners.get('connect')?.();
        }
      }
    });
    return this;
  }

  disconnect(): this {
    const wasConnected = this.connected;
    this.connected = this.active = false;
    if (wasConnected) {
      this.listeners.get('disconnect')?.();
    }
    return this;
  }

  on(event: string, listener: Listener): this {
    this.listeners.set(event, listener);
    return this;
  }

  off(): this {
    this.listeners.clear();
    return this;
  }

  onAny(listener: Listener): this {
    this.anyListener = listener;
    return this;
  }

  offAny(): this {
    this.anyListener = null;
    return this;
  }

  timeout(): this {
    return this;
  }

  emitWithAck(
    event: string,
    payload: unknown,
  ): Promise<Acknowledgement<unknown>> {
    return this.peer.acknowledge(event, payload);
  }

  receiveEvent(event: string, payload: unknown): void {
    if (this.connected) {
      this.anyListener?.(event, payload);
    }
  }
}
