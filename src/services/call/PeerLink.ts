import type {RtcConnection, RtcStream} from '../../types/video';
import {Negotiation, type NegotiationMessage} from './Negotiation';

export const NEGOTIATION_TIMEOUT_MS = 10_000;
/** ICE often recovers from `disconnected` by itself within this time. */
export const DISCONNECT_GRACE_MS = 2_000;

interface PeerLinkOptions {
  isClinician: boolean;
  localStream: RtcStream;
  createConnection(): RtcConnection;
  /** Whether a message sent now can reach the server. */
  canSend(): boolean;
  sendMessage(negotiationId: number, message: NegotiationMessage): void;
  onChange(): void;
}

/**
 * Keeps media flowing with one peer device by starting a new negotiation whenever it has stopped.
 * The highest negotiation id wins on both sides. The clinician's ids are odd and the patient's
 * even, so simultaneous offers never tie.
 */
export class PeerLink {
  private negotiation: Negotiation | null = null;
  private negotiationId = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: PeerLinkOptions) {}

  /** The clinician offers first; the patient does so only when no offer arrives. */
  open(): void {
    if (this.options.isClinician) {
      this.renegotiateIfInterrupted();
    } else {
      this.scheduleRetry(NEGOTIATION_TIMEOUT_MS);
    }
  }

  isConnected(): boolean {
    return this.negotiation?.getConnectionState() === 'connected';
  }

  getRemoteStream(): RtcStream | null {
    return this.negotiation?.remoteStream ?? null;
  }

  renegotiateIfInterrupted(): void {
    if (this.isConnected()) {
      return;
    }
    // Without signalling, the current connection is the only one that can still recover.
    if (this.options.canSend()) {
      const round = Math.floor(this.negotiationId / 2) + 1;
      const id = round * 2 + (this.options.isClinician ? 1 : 0);
      this.replaceNegotiation(id).sendOffer();
    } else {
      this.scheduleRetry(NEGOTIATION_TIMEOUT_MS);
    }
  }

  receiveMessage(negotiationId: number, message: NegotiationMessage): void {
    if (negotiationId > this.negotiationId) {
      // This can be a candidate that has overtaken its offer.
      this.replaceNegotiation(negotiationId).receiveMessage(message);
    } else if (negotiationId === this.negotiationId) {
      this.negotiation?.receiveMessage(message);
    } else if (message.type === 'offer') {
      // The peer may have been unreachable when the winning offer was sent.
      this.negotiation?.repeatUnansweredOffer();
    }
  }

  close(): void {
    clearTimeout(this.retryTimer);
    this.negotiation?.close();
    this.negotiation = null;
  }

  private replaceNegotiation(negotiationId: number): Negotiation {
    const {localStream, createConnection, sendMessage, onChange} = this.options;
    this.close();
    const connection = createConnection();
    [...localStream.getAudioTracks(), ...localStream.getVideoTracks()].forEach(
      track => connection.addTrack(track, localStream),
    );
    const negotiation = new Negotiation(connection, {
      onMessage: message => sendMessage(negotiationId, message),
      onChange: () => this.handleChange(),
    });
    this.negotiation = negotiation;
    this.negotiationId = negotiationId;
    this.scheduleRetry(NEGOTIATION_TIMEOUT_MS);
    onChange();
    return negotiation;
  }

  private handleChange(): void {
    const state = this.negotiation?.getConnectionState();
    if (state === 'connected') {
      clearTimeout(this.retryTimer);
    } else if (state === 'disconnected' || state === 'failed') {
      this.scheduleRetry(DISCONNECT_GRACE_MS);
    }
    this.options.onChange();
  }

  private scheduleRetry(delayMs: number): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(
      () => this.renegotiateIfInterrupted(),
      delayMs,
    );
  }
}
