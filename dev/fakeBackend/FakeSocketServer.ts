import type {Socket} from 'socket.io-client';
import type {Schemas} from '../../src/api/schemaTypes';
import type {CreateSocket} from '../../src/api/SocketClient';
import type {
  Acknowledgement,
  ClientEventName,
  EventRequest,
  EventResponse,
  ServerEvents,
} from '../../src/api/socketEvents';
import {FakeRefusal} from './FakeRefusal';
import {type AuthProvider, FakeSocket, type SocketPeer} from './FakeSocket';

/** An in-memory Socket.IO server. An event without a handler is acknowledged with its payload. */
export class FakeSocketServer implements SocketPeer {
  readonly receivedEvents: {event: string; payload: unknown}[] = [];
  readonly handshakeTokens: string[] = [];
  /** Each code refuses one handshake. */
  readonly handshakeRefusals: Schemas['ErrorCode'][] = [];
  private readonly handlers = new Map<string, (payload: never) => unknown>();
  private readonly sockets: FakeSocket[] = [];

  readonly createSocket: CreateSocket = (_url, {auth}) => {
    const socket = new FakeSocket(this, auth as AuthProvider);
    this.sockets.push(socket);
    return socket.connect() as unknown as Socket;
  };

  /** `handler` throws a FakeRefusal to refuse, or any other error to lose the acknowledgement. */
  handle<Event extends ClientEventName>(
    event: Event,
    handler: (
      payload: EventRequest<Event>,
    ) => EventResponse<Event> | Promise<EventResponse<Event>>,
  ): void {
    this.handlers.set(event, handler);
  }

  emit<Event extends keyof ServerEvents>(
    event: Event,
    payload: ServerEvents[Event],
  ): void {
    this.sockets.forEach(socket => socket.receiveEvent(event, payload));
  }

  disconnectClients(): void {
    this.sockets.forEach(socket => socket.disconnect());
  }

  checkHandshake(token: string): Schemas['ErrorCode'] | null {
    this.handshakeTokens.push(token);
    return this.handshakeRefusals.shift() ?? null;
  }

  async acknowledge(
    event: string,
    payload: unknown,
  ): Promise<Acknowledgement<unknown>> {
    this.receivedEvents.push({event, payload});
    const handler = this.handlers.get(event);
    try {
      return {
        ok: true,
        data: handler ? await handler(payload as never) : payload,
      };
    } catch (error) {
      if (error instanceof FakeRefusal) {
        return {ok: false, error: error.body};
      }
      throw error;
    }
  }
}
