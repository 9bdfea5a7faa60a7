import type {
  RtcCandidate,
  RtcConnection,
  RtcConnectionState,
  RtcStream,
} from '../../types/video';
import {TaskQueue} from '../../utils/TaskQueue';

export type NegotiationMessage =
  | {type: 'offer' | 'answer'; sdp: string}
  | {type: 'ice'; candidate: Required<RtcCandidate>};

interface NegotiationListener {
  onMessage(message: NegotiationMessage): void;
  /** The connection state or the remote stream has changed. */
  onChange?(): void;
}

/** One peer connection and its single offer and answer. It is replaced, never renegotiated. */
export class Negotiation {
  remoteStream: RtcStream | null = null;
  private readonly operations = new TaskQueue();
  private readonly earlyCandidates: RtcCandidate[] = [];
  private hasRemoteDescription = false;
  private isClosed = false;

  constructor(
    private readonly connection: RtcConnection,
    private readonly listener: NegotiationListener,
  ) {
    connection.addEventListener('icecandidate', ({candidate: gathered}) => {
      if (gathered?.candidate) {
        const {candidate, sdpMid = null, sdpMLineIndex = null} = gathered;
        this.sendMessage({
          type: 'ice',
          candidate: {candidate, sdpMid, sdpMLineIndex},
        });
      }
    });
    connection.addEventListener('track', ({streams}) => {
      this.remoteStream = streams[0];
      this.reportChange();
    });
    connection.addEventListener('connectionstatechange', () =>
      this.reportChange(),
    );
  }

  getConnectionState(): RtcConnectionState {
    return this.connection.connectionState;
  }

  sendOffer(): void {
    this.enqueue(async () => {
      await this.connection.setLocalDescription();
      this.sendDescription('offer');
    });
  }

  repeatUnansweredOffer(): void {
    this.enqueue(async () => {
      if (this.connection.localDescription && !this.hasRemoteDescription) {
        this.sendDescription('offer');
      }
    });
  }

  /** A repeated description is ignored, and a candidate waits for the description. */
  receiveMessage(message: NegotiationMessage): void {
    this.enqueue(async () => {
      if (message.type === 'ice') {
        this.earlyCandidates.push(message.candidate);
      } else if (!this.hasRemoteDescription) {
        const {type, sdp} = message;
        await this.connection.setRemoteDescription({type, sdp});
        this.hasRemoteDescription = true;
        if (type === 'offer') {
          await this.connection.setLocalDescription();
          this.sendDescription('answer');
        }
      }
      if (this.hasRemoteDescription) {
        await Promise.all(
          this.earlyCandidates
            .splice(0)
            .map(candidate => this.connection.addIceCandidate(candidate)),
        );
      }
    });
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }

  /** A failed operation needs no handling: a negotiation that does not connect is replaced. */
  private enqueue(operation: () => Promise<void>): void {
    this.operations
      .run(async () => (this.isClosed ? undefined : operation()))
      .catch(error => this.isClosed || console.warn(error));
  }

  private sendDescription(type: 'offer' | 'answer'): void {
    this.sendMessage({type, sdp: this.connection.localDescription!.sdp});
  }

  private sendMessage(message: NegotiationMessage): void {
    if (!this.isClosed) {
      this.listener.onMessage(message);
    }
  }

  private reportChange(): void {
    if (!this.isClosed) {
      this.listener.onChange?.();
    }
  }
}
