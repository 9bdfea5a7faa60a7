import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

// The media and connection types are the part of the W3C WebRTC API that the app uses.

export type CameraFacing = 'user' | 'environment';

export interface CameraConstraints {
  facingMode: CameraFacing;
  width: number;
  height: number;
  frameRate: number;
}

interface RtcTrack {
  enabled: boolean;
  applyConstraints(constraints: CameraConstraints): Promise<void>;
}

export interface RtcStream {
  getAudioTracks(): RtcTrack[];
  getVideoTracks(): RtcTrack[];
}

export interface RtcDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface RtcCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface RtcConfiguration {
  iceServers: {urls: string[]; username: string; credential: string}[];
  iceTransportPolicy: 'all' | 'relay';
}

export type RtcConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

interface RtcStatsReport {
  values(): Iterable<{type: string; audioLevel?: number}>;
}

export interface RtcConnection {
  readonly connectionState: RtcConnectionState;
  /** Includes the candidates gathered so far. */
  readonly localDescription: {sdp: string} | null;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: {candidate: RtcCandidate | null}) => void,
  ): void;
  addEventListener(
    type: 'track',
    listener: (event: {
      track: RtcTrack | null;
      streams: readonly RtcStream[];
    }) => void,
  ): void;
  addTrack(track: RtcTrack, stream: RtcStream): unknown;
  /** Creates and applies an offer, or an answer once a remote offer is set. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: RtcDescription): Promise<void>;
  addIceCandidate(candidate: RtcCandidate): Promise<void>;
  getStats(): Promise<RtcStatsReport>;
  close(): void;
}

export interface Capture {
  stream: RtcStream;
  /** Frees the camera and the microphone. */
  release(): void;
}

export interface CallNotice {
  title: string;
  body: string;
}

export interface VideoViewProps {
  stream: RtcStream;
  accessibilityLabel: string;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** A local stream is never played aloud, and is drawn above a remote one. */
  isLocal?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface VideoAdapter {
  /** Opens the camera and the microphone. Request both permissions first. */
  startCapture(camera: CameraConstraints): Promise<Capture>;
  createConnection(configuration: RtcConfiguration): RtcConnection;
  /**
   * Sends audio to the speaker or a headset, keeps the screen awake and keeps the microphone open
   * in the background, where Android shows `notice`. Returns the function that undoes this.
   */
  enterCallMode(notice: CallNotice): () => void;
  VideoView: ComponentType<VideoViewProps>;
}
