import type {Schemas} from './schemaTypes';

export type CallRoom = Schemas['CallRoom'];
export type CallPeer = Schemas['CallPeer'];
export type CallSignal = Omit<
  Schemas['CallSignalRequest'],
  'appointmentId' | 'clientId'
>;
export type RelayedSignal = Schemas['RelayedSignal'];
export type WaitingPatient = Schemas['WaitingPatient'];
