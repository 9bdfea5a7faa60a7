import {View} from 'react-native';
import type {
  RtcCandidate,
  RtcConfiguration,
  RtcConnectionState,
  RtcDescription,
  VideoViewProps,
} from '../src/types/video';

function createFakeStream() {
  const createTrack = () => ({
    enabled: true,
    applyConstraints: jest.fn(async () => {}),
  });
  const [audioTrack, videoTrack] = [createTrack(), createTrack()];
  return {
    audioTrack,
    videoTrack,
    getAudioTracks: () => [audioTrack],
    getVideoTracks: () => [videoTrack],
  };
}

/** A description and a candidate both hold their connection's name. */
const connectionsByName = new Map<string, FakeConnection>();

/** Connects when both descriptions and the peer's candidate are applied, like a real one. */
class FakeConnection {
  readonly name = `connection-${connectionsByName.size}`;
  readonly remoteStream = createFakeStream();
  connectionState: RtcConnectionState = 'new';
  localDescription: RtcDescription | null = null;
  remoteDescription: RtcDescription | null = null;
  readonly remoteCandidates: RtcCandidate[] = [];
  readonly addTrack = jest.fn();
  private readonly listeners: [string, (event: never) => void][] = [];

  constructor(
    readonly configuration: RtcConfiguration,
    private readonly device: {hasNetwork: boolean; audioLevel: number},
  ) {
    connectionsByName.set(this.name, this);
  }

  addEventListener(type: string, listener: (event: never) => void) {
    this.listeners.push([type, listener]);
  }

  async setLocalDescription() {
    const type = this.remoteDescription ? 'answer' : 'offer';
    this.localDescription = {type, sdp: this.name};
    // Dispatched before the promise settles, so each candidate overtakes its description.
    this.dispatchEvent('icecandidate', {
      candidate: {candidate: this.name, sdpMid: '0', sdpMLineIndex: 0},
    });
    this.dispatchEvent('icecandidate', {candidate: null});
    // As in a real connection, the description later includes the gathered candidates.
    setTimeout(() => {
      this.localDescription = {type, sdp: `${this.name} candidate`};
    });
  }

  async setRemoteDescription(description: RtcDescription) {
    const expectedType = this.localDescription ? 'answer' : 'offer';
    if (description.type !== expectedType || this.remoteDescription) {
      throw new Error(`type=${description.type} in the wrong signaling state`);
    }
    this.remoteDescription = description;
    const stream = this.remoteStream;
    this.dispatchEvent('track', {track: stream.audioTrack, streams: [stream]});
    if (description.sdp.endsWith('candidate')) {
      await this.addIceCandidate({candidate: description.sdp});
    }
  }

  async addIceCandidate(candidate: RtcCandidate) {
    if (!this.remoteDescription) {
      throw new Error('The remote description was null');
    }
    this.remoteCandidates.push(candidate);
    const peer = this.findPeer();
    if (peer?.findPeer() === this && peer.remoteCandidates.length > 0) {
      if (this.canConnect() && peer.canConnect()) {
        this.setState('connected');
        peer.setState('connected');
      }
    }
  }

  async getStats() {
    return [{type: 'media-source', audioLevel: this.device.audioLevel}];
  }

  close() {
    this.connectionState = 'closed';
  }

  findPeer() {
    const [name] = (this.remoteDescription?.sdp ?? '').split(' ');
    return connectionsByName.get(name);
  }

  setState(state: RtcConnectionState) {
    this.connectionState = state;
    this.dispatchEvent('connectionstatechange', {});
  }

  private canConnect() {
    return this.device.hasNetwork && this.connectionState !== 'closed';
  }

  private dispatchEvent(type: string, event: object) {
    this.listeners
      .filter(([listenerType]) => listenerType === type)
      .forEach(([, listener]) => listener(event as never));
  }
}

function FakeVideoView({accessibilityLabel}: VideoViewProps) {
  return <View accessible role="img" aria-label={accessibilityLabel} />;
}

export function createFakeVideo() {
  const device = {hasNetwork: true, audioLevel: 0};
  const stream = createFakeStream();
  const connections: FakeConnection[] = [];
  const releaseCapture = jest.fn();
  const exitCallMode = jest.fn();
  return {
    startCapture: jest.fn(async () => ({stream, release: releaseCapture})),
    createConnection(configuration: RtcConfiguration) {
      connections.push(new FakeConnection(configuration, device));
      return connections[connections.length - 1];
    },
    enterCallMode: jest.fn(() => exitCallMode),
    VideoView: FakeVideoView,
    device,
    stream,
    connections,
    releaseCapture,
    exitCallMode,
    listOpenConnections: () =>
      connections.filter(({connectionState}) => connectionState !== 'closed'),
    /** Interrupts this device's connections, at both ends, until `device.hasNetwork` is set. */
    dropNetwork() {
      device.hasNetwork = false;
      connections
        .filter(({connectionState}) => connectionState === 'connected')
        .flatMap(connection => [connection, connection.findPeer()!])
        .forEach(connection => connection.setState('disconnected'));
    },
  };
}
