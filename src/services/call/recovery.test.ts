import fc from 'fast-check';
import {
  advanceTime,
  createCall,
  createWaitingRoom,
  listStatuses,
} from '../../../test/callParty';
import {RECOVERY_TIMEOUT_MS} from './CallSession';
import {DISCONNECT_GRACE_MS, NEGOTIATION_TIMEOUT_MS} from './PeerLink';
import {ACKNOWLEDGEMENT_TIMEOUT_MS} from './RoomChannel';

const BOTH_CONNECTED = ['connected', 'connected'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Both sides have sent an offer, and neither has received the other's. */
async function createSimultaneousOffers() {
  const call = await createCall();
  call.room.heldDeliveries = [];
  call.patient.video.dropNetwork();
  call.patient.video.device.hasNetwork = true;
  await advanceTime(DISCONNECT_GRACE_MS);
  return call;
}

describe('negotiation', () => {
  it('buffers a candidate that arrives before the offer', async () => {
    const {room, patient, gp} = await createCall();

    const types = room.signals.map(({type}) => type);
    expect(types.indexOf('ice')).toBeLessThan(types.indexOf('offer'));
    expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);
  });

  it("resolves simultaneous offers in favour of the clinician's", async () => {
    const {room, patient, gp} = await createSimultaneousOffers();
    expect(room.countSignals('offer')).toBe(3);

    room.releaseDeliveries();
    await advanceTime();

    expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);
    expect(gp.video.listOpenConnections()).toMatchObject([
      {localDescription: {type: 'offer'}},
    ]);
  });

  it('connects whatever the order and repetition of simultaneous signals', () =>
    fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3, 3], {minLength: 8}),
        async indexes => {
          const {room, patient, gp} = await createSimultaneousOffers();
          const deliveries = room.heldDeliveries;
          room.heldDeliveries = null;

          for (const index of indexes) {
            deliveries[index]();
            await advanceTime();
          }

          expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);
          jest.clearAllTimers();
        },
      ),
      {numRuns: 15},
    ));

  it('offers again when the first offer is lost', async () => {
    const {room, patient, gp} = await createWaitingRoom();
    room.heldDeliveries = [];
    await gp.session.startCall();
    await advanceTime();
    room.heldDeliveries = null;
    expect(listStatuses(patient, gp)).toEqual(['connecting', 'connecting']);

    await advanceTime(NEGOTIATION_TIMEOUT_MS);

    expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);
  });
});

describe('recovery', () => {
  it('is not disturbed by a socket outage while media flows', async () => {
    const {room, patient, gp} = await createCall();

    patient.services.socket.disconnect();
    await advanceTime(2 * RECOVERY_TIMEOUT_MS);
    patient.goOnline();
    await advanceTime();

    expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);
    expect(room.countSignals('offer')).toBe(1);
  });

  it.each([
    ['patient', 1_000],
    ['patient', 15_000],
    ['patient', 29_000],
    ['gp', 1_000],
    ['gp', 15_000],
    ['gp', 29_000],
  ])('reconnects when the %s returns after %d ms', async (role, outageMs) => {
    const call = await createCall();
    const {patient, gp} = call;

    call[role].goOffline();
    await advanceTime(outageMs);
    expect(listStatuses(patient, gp)).toEqual(['reconnecting', 'reconnecting']);
    call[role].goOnline();
    await advanceTime();
    expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);

    await advanceTime(RECOVERY_TIMEOUT_MS);
    expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);
  });

  it('gives up on both sides after 30 s', async () => {
    const {patient, gp} = await createCall();

    patient.goOffline();
    await advanceTime(29_999);
    expect(listStatuses(patient, gp)).toEqual(['reconnecting', 'reconnecting']);
    await advanceTime(1);

    expect([patient.getState().reason, gp.getState().reason]).toEqual([
      'connectionLost',
      'connectionLost',
    ]);
  });

  it('replaces a socket that has died without closing', async () => {
    const {room, patient, gp} = await createCall();
    const {handshakeTokens} = patient.device.backend.socket;
    room.unreachableDevices.add(patient.device);
    patient.video.dropNetwork();
    await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS - 1);

    room.unreachableDevices.clear();
    patient.video.device.hasNetwork = true;
    await advanceTime(1_000);

    expect(handshakeTokens).toHaveLength(2);
    expect(listStatuses(patient, gp)).toEqual(BOTH_CONNECTED);
  });

  it('returns to the waiting room after a short outage', async () => {
    const {patient} = await createWaitingRoom();

    patient.goOffline();
    await advanceTime(20_000);
    expect(listStatuses(patient)).toEqual(['reconnecting']);
    patient.goOnline();
    await advanceTime(RECOVERY_TIMEOUT_MS);

    expect(listStatuses(patient)).toEqual(['waiting']);
  });

  it('gives up in the waiting room too', async () => {
    const {patient} = await createWaitingRoom();

    patient.goOffline();
    await advanceTime(RECOVERY_TIMEOUT_MS);

    expect(patient.getState()).toEqual({
      status: 'ended',
      reason: 'connectionLost',
      wasConnected: false,
    });
  });
});
