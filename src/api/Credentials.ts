import {hasErrorCode} from './ApiError';
import type {Schemas} from './schemaTypes';
import type {ServerClock} from './ServerClock';

// Hermes provides atob, but React Native's types do not declare it.
declare function atob(base64: string): string;

const EXPIRY_MARGIN_MS = 30_000;

export type Tokens = Schemas['TokenPair'];

interface CredentialsOptions {
  clock: ServerClock;
  requestRefresh: (refreshToken: string) => Promise<Tokens>;
  onRefreshed: () => Promise<void>;
  onExpired: () => void;
}

function getExpiryTime(jwt: string): number {
  const [, payload = ''] = jwt.split('.');
  const claims: {exp: number} = JSON.parse(
    atob(payload.replaceAll('-', '+').replaceAll('_', '/')),
  );
  return claims.exp * 1000;
}

/** The tokens of one sign-in. Concurrent callers share one refresh request. */
export class Credentials {
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private tokens: Tokens,
    private readonly options: CredentialsOptions,
  ) {}

  getTokens(): Tokens {
    return this.tokens;
  }

  /** Refreshes first when the access token expires within EXPIRY_MARGIN_MS. */
  async getAccessToken(): Promise<string> {
    if (this.pendingRefresh) {
      return this.pendingRefresh;
    }
    const {access} = this.tokens;
    const remainingMs = getExpiryTime(access) - this.options.clock.getTime();
    return remainingMs > EXPIRY_MARGIN_MS
      ? access
      : this.replaceAccessToken(access);
  }

  /** Refreshes unless another caller has already replaced `rejectedToken`. */
  async replaceAccessToken(rejectedToken: string): Promise<string> {
    if (rejectedToken !== this.tokens.access) {
      return this.tokens.access;
    }
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshTokens(): Promise<string> {
    try {
      this.tokens = await this.options.requestRefresh(this.tokens.refresh);
    } catch (error) {
      // Only the server's own refusal ends the session; a network failure, 429 or 5xx leaves it valid.
      if (hasErrorCode(error, 'not_authenticated')) {
        this.options.onExpired();
      }
      throw error;
    }
    await this.options.onRefreshed();
    return this.tokens.access;
  }
}
