import type {CallRoom, RelayedSignal} from '../../api/calls';
import type {CallNotice} from '../../types/video';
import {Store} from '../../utils/Store';
import type {AppServices} from '../appServices';
import type {CallState, EndReason, LiveStatus} from './callState';
import {
  buildCameraConstraints,
  LocalMedia,
  requestCallPermissions,
} from './LocalMedia';
import {MicrophoneMeter} from './MicrophoneMeter';
import {PeerLink} from './PeerLink';
import {RoomChannel} from './RoomChannel';

export const RECOVERY_TIMEOUT_MS = 30_000;

const TIME_LIMITED_STATUSES: LiveStatus[] = [
  'joining',
  'connecting',
  'reconnecting',
];

interface CallOptions {
  appointmentId: string;
  isClinician: boolean;
  notice: CallNotice;
}

type CallServices = Pick<
  AppServices,
  'adapters' | 'api' | 'socket' | 'isForeground'
>;

/**
 * One attempt at a video consult, from the permission prompts to `ended`, which is final. The
 * status is derived from the room and the peer link whenever either changes.
 */
export class CallSession {
  readonly state = new Store<CallState>({
    status: 'preparing',
    local: null,
    remoteStream: null,
    room: null,
  });
  readonly meter: MicrophoneMeter;
  private readonly channel: RoomChannel;
  private readonly cleanupTasks: (() => void)[] = [];
  private media: LocalMedia | null = null;
  private peer: {clientId: string; link: PeerLink} | null = null;
  private wasConnected = false;
  private wasReachable = false;
  private recoveryTimer: ReturnType<typeof setTimeout> | undefined;
  private closingTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: CallServices,
    private readonly options: CallOptions,
  ) {
    this.meter = new MicrophoneMeter(services.adapters.video);
    this.channel = new RoomChannel(services.socket, options.appointmentId, {
      getMediaFlags: () => {
        const {isMicrophoneOn, isCameraOn} = this.media!.getState();
        return {isMicrophoneOn, isCameraOn};
      },
      onChange: () => this.handleRoomChange(),
      onSignal: signal => this.handleSignal(signal),
      onRefusal: reason => this.end(reason),
    });
  }

  /** Never rejects: a failure ends the session. */
  async join(): Promise<void> {
    try {
      const reason = await requestCallPermissions(
        this.services.adapters.permissions,
      );
      if (reason) {
        this.end(reason);
      } else if (!this.isEnded()) {
        await this.enterRoom();
      }
    } catch {
      this.end('deviceUnavailable');
    }
  }

  /** The clinician admits the waiting patient. Rejects with an ApiError. */
  startCall = (): Promise<void> => this.channel.sendSignal({type: 'start'});

  toggleMicrophone = (): void => this.media?.toggleMicrophone();

  toggleCamera = (): void => this.media?.toggleCamera();

  switchCamera = async (): Promise<void> => this.media?.switchCamera();

  hangUp = (): void => this.end('hungUp');

  private async enterRoom(): Promise<void> {
    const {adapters, isForeground} = this.services;
    const capture = await adapters.video.startCapture(
      buildCameraConstraints('user'),
    );
    if (this.isEnded()) {
      capture.release();
      return;
    }
    const media = new LocalMedia(capture, () => {
      void this.channel.sendHeartbeat();
      this.updateState();
    });
    const suspendCameraInBackground = (): void =>
      media.setCameraSuspended(!isForeground.getState());
    this.media = media;
    this.cleanupTasks.push(
      adapters.video.enterCallMode(this.options.notice),
      isForeground.subscribe(suspendCameraInBackground),
    );
    this.meter.start(capture.stream);
    suspendCameraInBackground();
    this.channel.open();
  }

  private handleRoomChange(): void {
    const {room, isReachable} = this.channel;
    const hasRecovered = isReachable && !this.wasReachable;
    this.wasReachable = isReachable;
    if (room) {
      this.scheduleClosing(room);
    }
    const peerId = room?.startedAt ? room.peer?.clientId : undefined;
    if (this.peer && !peerId) {
      // A peer also leaves when its own recovery time runs out.
      const isRecovering = this.state.getState().status === 'reconnecting';
      this.end(isRecovering ? 'connectionLost' : 'peerLeft');
    } else if (peerId && peerId !== this.peer?.clientId) {
      this.connectToPeer(peerId);
    } else if (hasRecovered) {
      this.peer?.link.renegotiateIfInterrupted();
    }
    this.updateState();
  }

  private connectToPeer(clientId: string): void {
    const {channel, services, options} = this;
    const link = new PeerLink({
      isClinician: options.isClinician,
      localStream: this.media!.getState().stream,
      createConnection: () =>
        services.adapters.video.createConnection(
          channel.room!.rtcConfiguration,
        ),
      canSend: () => channel.isReachable,
      sendMessage: (negotiationId, message) => {
        // The link retries when a message is lost, and the heartbeat reports a refusal.
        channel
          .sendSignal({...message, negotiationId, recipientId: clientId})
          .catch(() => undefined);
      },
      onChange: () => this.handleLinkChange(),
    });
    this.meter.stop();
    this.peer?.link.close();
    this.peer = {clientId, link};
    link.open();
  }

  private handleLinkChange(): void {
    const previousStatus = this.state.getState().status;
    this.updateState();
    if (previousStatus === 'connected' && !this.peer?.link.isConnected()) {
      // The socket has probably lost its network too.
      void this.channel.sendHeartbeat();
    }
  }

  private handleSignal(signal: RelayedSignal): void {
    const {senderId, negotiationId, type, sdp, candidate} = signal;
    if (senderId === this.peer?.clientId) {
      this.peer.link.receiveMessage(
        negotiationId,
        type === 'ice' ? {type, candidate: candidate!} : {type, sdp: sdp!},
      );
    }
  }

  private deriveStatus(): LiveStatus {
    if (this.peer?.link.isConnected()) {
      return 'connected';
    }
    if (this.peer) {
      return this.wasConnected ? 'reconnecting' : 'connecting';
    }
    if (!this.channel.room) {
      return 'joining';
    }
    return this.channel.isReachable ? 'waiting' : 'reconnecting';
  }

  private updateState(): void {
    if (!this.media) {
      return;
    }
    const status = this.deriveStatus();
    this.wasConnected ||= status === 'connected';
    if (TIME_LIMITED_STATUSES.includes(status)) {
      this.recoveryTimer ??= setTimeout(
        () => this.end('connectionLost'),
        RECOVERY_TIMEOUT_MS,
      );
    } else {
      clearTimeout(this.recoveryTimer);
      this.recoveryTimer = undefined;
    }
    this.state.setState({
      status,
      local: this.media.getState(),
      remoteStream: this.peer?.link.getRemoteStream() ?? null,
      room: this.channel.room,
    });
  }

  /** Media does not pass through the server, so each device ends the call itself. */
  private scheduleClosing({closesAt}: CallRoom): void {
    clearTimeout(this.closingTimer);
    this.closingTimer = setTimeout(
      () => this.end('roomClosed'),
      Date.parse(closesAt) - this.services.api.clock.getTime(),
    );
  }

  private isEnded(): boolean {
    return this.state.getState().status === 'ended';
  }

  /** Every way out passes through here. */
  private end(reason: EndReason): void {
    if (this.isEnded()) {
      return;
    }
    clearTimeout(this.recoveryTimer);
    clearTimeout(this.closingTimer);
    this.channel.close();
    this.peer?.link.close();
    this.meter.stop();
    this.media?.release();
    this.media = null;
    this.cleanupTasks.forEach(task => task());
    const {wasConnected} = this;
    this.state.setState({status: 'ended', reason, wasConnected});
  }
}
