import {ApiError, type ApiErrorCode} from '../../api/ApiError';
import type {CallRoom, CallSignal, RelayedSignal} from '../../api/calls';
import type {SocketClient} from '../../api/SocketClient';
import {createUuid} from '../../utils/createUuid';
import type {EndReason} from './callState';

const HEARTBEAT_INTERVAL_MS = 10_000;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;
const RETRY_INTERVAL_MS = 2_000;

const END_REASONS: Partial<Record<ApiErrorCode, EndReason>> = {
  call_closed: 'roomClosed',
  call_not_open: 'appointmentChanged',
  call_occupied: 'occupied',
  call_replaced: 'replaced',
  call_unavailable: 'appointmentChanged',
  forbidden: 'accessEnded',
  not_found: 'accessEnded',
};

interface RoomChannelListener {
  getMediaFlags(): Pick<CallSignal, 'isMicrophoneOn' | 'isCameraOn'>;
  /** `room` or `isReachable` has changed. */
  onChange(): void;
  onSignal(signal: RelayedSignal): void;
  onRefusal(reason: EndReason): void;
}

/** This device's membership of a room. It follows the socket through reconnections. */
export class RoomChannel {
  room: CallRoom | null = null;
  /** False from a failed heartbeat until the server next answers. */
  isReachable = false;
  private readonly clientId = createUuid();
  private unsubscribeFunctions: (() => void)[] = [];
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  private isOpen = false;

  constructor(
    private readonly socket: SocketClient,
    private readonly appointmentId: string,
    private readonly listener: RoomChannelListener,
  ) {}

  open(): void {
    const {socket, listener, clientId} = this;
    this.isOpen = true;
    this.unsubscribeFunctions = [
      socket.subscribe('call:room', room => this.applyRoom(room)),
      socket.subscribe('call:signal', signal => {
        if (signal.recipientId === clientId) {
          listener.onSignal(signal);
        }
      }),
      socket.subscribe('call:replaced', ({recipientId}) => {
        if (recipientId === clientId) {
          listener.onRefusal('replaced');
        }
      }),
      // The heartbeat is refused when the appointment was cancelled, moved or concluded.
      socket.subscribe('resource:update', ({resource}) => {
        if (resource === 'appointments') {
          void this.sendHeartbeat();
        }
      }),
      socket.isConnected.subscribe(() => void this.sendHeartbeat()),
    ];
    void this.sendHeartbeat();
  }

  close(): void {
    if (this.isOpen) {
      this.isOpen = false;
      clearTimeout(this.heartbeatTimer);
      this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      // When this is lost, the server lets the presence expire.
      this.emitSignal({type: 'leave'}).catch(() => undefined);
    }
  }

  async sendSignal(signal: CallSignal): Promise<void> {
    this.applyRoom(await this.emitSignal(signal));
  }

  /** Joins, or renews the presence and reports the media flags. Schedules the next heartbeat. */
  async sendHeartbeat(): Promise<void> {
    if (!this.isOpen) {
      return;
    }
    // After a change of network, Socket.IO takes up to 45 s to notice that its socket is dead.
    this.scheduleTask(
      () => this.socket.reconnect(),
      ACKNOWLEDGEMENT_TIMEOUT_MS,
    );
    try {
      await this.sendSignal({
        type: this.room ? 'update' : 'join',
        ...this.listener.getMediaFlags(),
      });
    } catch (error) {
      this.handleFailure(error);
    }
    this.scheduleTask(
      () => void this.sendHeartbeat(),
      this.isReachable ? HEARTBEAT_INTERVAL_MS : RETRY_INTERVAL_MS,
    );
  }

  private scheduleTask(task: () => void, delayMs: number): void {
    clearTimeout(this.heartbeatTimer);
    if (this.isOpen) {
      this.heartbeatTimer = setTimeout(task, delayMs);
    }
  }

  private handleFailure(error: unknown): void {
    const code = error instanceof ApiError ? error.code : 'unknown';
    // The device's clock can be seconds ahead of the server's at the moment of opening.
    const isEarly = code === 'call_not_open' && !this.room;
    const reason = isEarly ? undefined : END_REASONS[code];
    if (reason) {
      this.listener.onRefusal(reason);
    } else if (this.isOpen) {
      this.isReachable = false;
      this.listener.onChange();
    }
  }

  private applyRoom(room: CallRoom): void {
    const isCurrent = room.version >= (this.room?.version ?? 0);
    if (this.isOpen && room.recipientId === this.clientId && isCurrent) {
      this.room = room;
      this.isReachable = true;
      this.listener.onChange();
    }
  }

  private emitSignal(signal: CallSignal): Promise<CallRoom> {
    const {appointmentId, clientId} = this;
    return this.socket.emit('call:signal', {
      ...signal,
      appointmentId,
      clientId,
    });
  }
}
