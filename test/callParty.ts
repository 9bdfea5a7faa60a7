import type {Role} from '../src/api/account';
import {CallSession} from '../src/services/call/CallSession';
import {FakeCallRoom} from './callRoom';
import {createTestDevice} from './testDevice';

/** A signed-in device with a call session that has not joined yet. */
export async function createParty(room: FakeCallRoom, role: Role) {
  const device = createTestDevice(role);
  room.attachDevice(device);
  const services = await device.launchSignedIn();
  const connectSocket = () =>
    services.socket.connect(services.auth.getCredentials()!);
  connectSocket();
  const session = new CallSession(services, {
    appointmentId: 'appointment-1',
    isClinician: role !== 'patient',
    notice: {title: 'Video consult', body: 'Tap to go back'},
  });
  const {video} = device.adapters;
  return {
    device,
    services,
    session,
    video,
    getState: session.state.getState,
    goOffline() {
      services.socket.disconnect();
      video.dropNetwork();
    },
    goOnline() {
      video.device.hasNetwork = true;
      connectSocket();
    },
  };
}

/** Needs fake timers. */
export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

export async function joinParty(room: FakeCallRoom, role: Role) {
  const party = await createParty(room, role);
  await party.session.join();
  await advanceTime();
  return party;
}

export async function createWaitingRoom() {
  const room = new FakeCallRoom();
  const patient = await joinParty(room, 'patient');
  const gp = await joinParty(room, 'gp');
  return {room, patient, gp};
}

export async function createCall() {
  const call = await createWaitingRoom();
  await call.gp.session.startCall();
  await advanceTime();
  return call;
}

export const listStatuses = (...parties: Party[]) =>
  parties.map(party => party.getState().status);
