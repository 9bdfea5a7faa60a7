import type {RtcConnection, RtcStream, VideoAdapter} from '../../types/video';
import {Store} from '../../utils/Store';
import {Negotiation} from './Negotiation';

const SAMPLE_INTERVAL_MS = 200;
const SILENCE_DECIBELS = -60;

/** Maps an amplitude from 0 to 1 onto a loudness from 0 to 1. */
function convertToLoudness(amplitude: number): number {
  return Math.max(0, 1 - (20 * Math.log10(amplitude)) / SILENCE_DECIBELS);
}

/**
 * Measures the microphone before a call. react-native-webrtc records only while a connection is
 * sending, so the audio goes to a second, silenced connection on the same device.
 */
export class MicrophoneMeter {
  readonly loudness = new Store(0);
  private negotiations: Negotiation[] = [];
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly video: VideoAdapter) {}

  /** Does nothing while it is running. */
  start(stream: RtcStream): void {
    if (this.negotiations.length > 0) {
      return;
    }
    const senderConnection = this.createConnection();
    const receiverConnection = this.createConnection();
    receiverConnection.addEventListener('track', ({track}) => {
      if (track) {
        track.enabled = false;
      }
    });
    const sender: Negotiation = new Negotiation(senderConnection, {
      onMessage: message => receiver.receiveMessage(message),
    });
    const receiver = new Negotiation(receiverConnection, {
      onMessage: message => sender.receiveMessage(message),
    });
    this.negotiations = [sender, receiver];
    stream
      .getAudioTracks()
      .forEach(track => senderConnection.addTrack(track, stream));
    sender.sendOffer();
    this.timer = setInterval(() => {
      this.sampleLoudness(senderConnection).catch(() =>
        this.loudness.setState(0),
      );
    }, SAMPLE_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    this.negotiations.splice(0).forEach(negotiation => negotiation.close());
    this.loudness.setState(0);
  }

  private createConnection(): RtcConnection {
    return this.video.createConnection({
      iceServers: [],
      iceTransportPolicy: 'all',
    });
  }

  private async sampleLoudness(connection: RtcConnection): Promise<void> {
    const reports = [...(await connection.getStats()).values()];
    const source = reports.find(({type}) => type === 'media-source');
    this.loudness.setState(convertToLoudness(source?.audioLevel ?? 0));
  }
}
