import type {CallRoom} from '../../api/calls';
import type {RtcStream} from '../../types/video';

/** `joining`, `connecting` and `reconnecting` are limited by RECOVERY_TIMEOUT_MS. */
export type LiveStatus =
  | 'preparing'
  | 'joining'
  | 'waiting'
  | 'connecting'
  | 'connected'
  | 'reconnecting';

export type EndReason =
  | 'hungUp'
  | 'peerLeft'
  | 'connectionLost'
  | 'permissionDenied'
  | 'deviceUnavailable'
  | 'replaced'
  | 'occupied'
  | 'roomClosed'
  | 'appointmentChanged'
  | 'accessEnded';

export interface LocalMediaState {
  stream: RtcStream;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
}

export interface LiveCallState {
  status: LiveStatus;
  local: LocalMediaState | null;
  remoteStream: RtcStream | null;
  room: CallRoom | null;
}

export interface EndedCallState {
  status: 'ended';
  reason: EndReason;
  /** Whether the two sides were connected at any time. */
  wasConnected: boolean;
}

export type CallState = LiveCallState | EndedCallState;
