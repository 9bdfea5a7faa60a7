import type {PushToken} from '../../types/adapters';

export type PushPayload = Record<string, unknown> | undefined;

export interface PushChannelHandlers {
  onToken(token: PushToken): void;
  onMessage(message: {
    title?: string;
    body?: string;
    payload: PushPayload;
  }): void;
  onTap(payload: PushPayload): void;
}

export interface PushChannel {
  /** Passes the current token to `onToken`. */
  requestToken(): Promise<void>;
  deleteToken(): Promise<void>;
  /** Passes the tap that started the app to `onTap`, if that has not happened yet. */
  replayInitialTap(): Promise<void>;
}
