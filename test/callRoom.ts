import {FakeRefusal} from '../dev/fakeBackend';
import type {CallRoom} from '../src/api/calls';
import type {Schemas} from '../src/api/schemaTypes';
import type {TestDevice} from './testDevice';

type Signal = Schemas['CallSignalRequest'];
type Side = 'patient' | 'clinician';

interface Participant {
  device: TestDevice;
  heartbeat: Signal;
}

const NAMES = {patient: 'Anna de Vries', clinician: 'Dr M. Visser'};

/** The server's side of `call:signal` for one room, shared by the backends of several devices. */
export class FakeCallRoom {
  closesAt = new Date(Date.now() + 60 * 60_000).toISOString();
  /** Refuses every signal with this code. */
  refusalCode: Schemas['ErrorCode'] | null = null;
  /** While this is an array, relayed signals collect in it and are not delivered. */
  heldDeliveries: (() => void)[] | null = null;
  /** The signals of these devices are never acknowledged, and nothing reaches them. */
  readonly unreachableDevices = new Set<TestDevice>();
  readonly signals: Signal[] = [];
  private readonly participants: Partial<Record<Side, Participant>> = {};
  private startedAt: string | null = null;
  private version = 0;

  attachDevice(device: TestDevice) {
    const side =
      device.backend.account.user.role === 'patient' ? 'patient' : 'clinician';
    device.backend.socket.handle('call:signal', async signal => {
      await Promise.resolve();
      return this.unreachableDevices.has(device)
        ? new Promise<never>(() => {})
        : this.handleSignal(device, side, signal);
    });
  }

  countSignals(type: Signal['type']) {
    return this.signals.filter(signal => signal.type === type).length;
  }

  releaseDeliveries() {
    const deliveries = this.heldDeliveries ?? [];
    this.heldDeliveries = null;
    deliveries.forEach(deliver => deliver());
  }

  private handleSignal(device: TestDevice, side: Side, signal: Signal) {
    const {type, clientId} = signal;
    const holder = this.participants[side];
    const isHolder = holder?.heartbeat.clientId === clientId;
    if (this.refusalCode || (type !== 'join' && !isHolder)) {
      throw new FakeRefusal(409, this.refusalCode ?? 'call_replaced');
    }
    this.signals.push(signal);
    if (signal.recipientId) {
      this.relaySignal(side, signal);
      return this.describeRoom(side, clientId);
    }
    if (holder && !isHolder) {
      this.findSocket(holder)?.emit('call:replaced', {
        recipientId: holder.heartbeat.clientId,
      });
    }
    if (type === 'leave') {
      delete this.participants[side];
      this.startedAt = null;
    } else if (type === 'start') {
      this.startedAt = new Date().toISOString();
    } else {
      this.participants[side] = {device, heartbeat: signal};
    }
    this.publishRoom();
    return this.describeRoom(side, clientId);
  }

  private relaySignal(side: Side, signal: Signal) {
    const deliver = () =>
      this.findSocket(this.findPeer(side))?.emit('call:signal', {
        sdp: null,
        candidate: null,
        ...signal,
        senderId: signal.clientId,
      } as Schemas['RelayedSignal']);
    if (this.heldDeliveries) {
      this.heldDeliveries.push(deliver);
    } else {
      deliver();
    }
  }

  private publishRoom() {
    this.version++;
    for (const side of ['patient', 'clinician'] as const) {
      const participant = this.participants[side];
      this.findSocket(participant)?.emit(
        'call:room',
        this.describeRoom(side, participant!.heartbeat.clientId),
      );
    }
  }

  private findSocket(participant?: Participant) {
    return participant && !this.unreachableDevices.has(participant.device)
      ? participant.device.backend.socket
      : undefined;
  }

  private findPeer(side: Side) {
    return this.participants[side === 'patient' ? 'clinician' : 'patient'];
  }

  private describeRoom(side: Side, recipientId: string): CallRoom {
    const peer = this.findPeer(side)?.heartbeat;
    return {
      recipientId,
      version: this.version,
      startedAt: this.startedAt,
      closesAt: this.closesAt,
      rtcConfiguration: {iceServers: [], iceTransportPolicy: 'relay'},
      peer: peer
        ? {
            clientId: peer.clientId,
            name: side === 'patient' ? NAMES.clinician : NAMES.patient,
            isProxy: false,
            isPresent: true,
            isMicrophoneOn: peer.isMicrophoneOn!,
            isCameraOn: peer.isCameraOn!,
            joinedAt: new Date().toISOString(),
          }
        : null,
    };
  }
}
