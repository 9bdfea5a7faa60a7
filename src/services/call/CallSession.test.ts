import {
  advanceTime,
  createCall,
  createParty,
  createWaitingRoom,
  joinParty,
  listStatuses,
} from '../../../test/callParty';
import {FakeCallRoom} from '../../../test/callRoom';
import {RECOVERY_TIMEOUT_MS} from './CallSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('waiting room', () => {
  it('negotiates nothing until the clinician starts', async () => {
    const {room, patient, gp} = await createWaitingRoom();
    await advanceTime(60_000);

    expect(listStatuses(patient, gp)).toEqual(['waiting', 'waiting']);
    expect(room.countSignals('offer') + room.countSignals('ice')).toBe(0);
  });

  it('measures the microphone without playing it back', async () => {
    const {session, video} = await joinParty(new FakeCallRoom(), 'patient');

    video.device.audioLevel = 0.1;
    await advanceTime(200);

    expect(session.meter.loudness.getState()).toBeCloseTo(2 / 3);
    expect(video.connections[1].connectionState).toBe('connected');
    expect(video.connections[1].remoteStream.audioTrack.enabled).toBe(false);
  });

  it('retries a join that the server finds a moment too early', async () => {
    const room = new FakeCallRoom();
    room.refusalCode = 'call_not_open';
    const patient = await joinParty(room, 'patient');
    expect(listStatuses(patient)).toEqual(['joining']);

    room.refusalCode = null;
    await advanceTime(2_000);

    expect(listStatuses(patient)).toEqual(['waiting']);
  });

  it.each([
    ['denied', 'permissionDenied'],
    ['unavailable', 'deviceUnavailable'],
  ])('does not join when the microphone is %s', async (status, reason) => {
    const room = new FakeCallRoom();
    const {device, session, video, getState} = await createParty(
      room,
      'patient',
    );
    device.adapters.permissions.request.mockImplementation(async name =>
      name === 'microphone' ? status : 'granted',
    );

    await session.join();
    await advanceTime();

    expect(getState()).toMatchObject({status: 'ended', reason});
    expect(video.startCapture).not.toHaveBeenCalled();
    expect(room.signals).toEqual([]);
  });

  it('ends when the camera fails to open', async () => {
    const party = await createParty(new FakeCallRoom(), 'patient');
    party.video.startCapture.mockRejectedValue(new Error('NotReadableError'));

    await party.session.join();

    expect(party.getState()).toMatchObject({reason: 'deviceUnavailable'});
  });
});

describe('call', () => {
  it("connects with the server's configuration and closes the meter", async () => {
    const {room, patient, gp} = await createCall();

    expect(listStatuses(patient, gp)).toEqual(['connected', 'connected']);
    expect(room.countSignals('offer')).toBe(1);
    expect(patient.video.listOpenConnections()).toMatchObject([
      {configuration: {iceTransportPolicy: 'relay'}},
    ]);
  });

  it('disables a muted track and tells the peer', async () => {
    const {patient, gp} = await createCall();

    patient.session.toggleMicrophone();
    await advanceTime();

    expect(patient.video.stream.audioTrack.enabled).toBe(false);
    expect(gp.getState().room.peer.isMicrophoneOn).toBe(false);
  });

  it('continues in the background, with the camera off until it returns', async () => {
    const {patient, gp} = await createCall();

    patient.services.isForeground.setState(false);
    await advanceTime(5 * 60_000);
    expect(listStatuses(patient, gp)).toEqual(['connected', 'connected']);
    expect(gp.getState().room.peer.isCameraOn).toBe(false);

    patient.services.isForeground.setState(true);
    expect(patient.video.stream.videoTrack.enabled).toBe(true);
  });

  it('keeps a camera that the user turned off disabled after the background', async () => {
    const {patient} = await createCall();
    patient.session.toggleCamera();

    patient.services.isForeground.setState(false);
    patient.services.isForeground.setState(true);

    expect(patient.video.stream.videoTrack.enabled).toBe(false);
  });

  it('switches to the rear camera without renegotiating', async () => {
    const {room, patient} = await createCall();

    await patient.session.switchCamera();

    expect(
      patient.video.stream.videoTrack.applyConstraints,
    ).toHaveBeenCalledWith(
      expect.objectContaining({facingMode: 'environment'}),
    );
    expect(patient.getState().local.isFrontCamera).toBe(false);
    expect(room.countSignals('offer')).toBe(1);
  });

  it('ignores a room state that arrives late', async () => {
    const {patient, gp} = await createWaitingRoom();
    const staleRoom = patient.getState().room;
    await gp.session.startCall();
    await advanceTime();

    patient.device.backend.socket.emit('call:room', staleRoom);

    expect(listStatuses(patient)).toEqual(['connected']);
  });

  it.each(['patient', 'gp'])('moves to a second %s device', async role => {
    const call = await createCall();
    const peer = role === 'gp' ? call.patient : call.gp;

    const tablet = await joinParty(call.room, role);

    expect(listStatuses(tablet, peer)).toEqual(['connected', 'connected']);
    expect(call[role].getState()).toMatchObject({reason: 'replaced'});
    expect(peer.video.listOpenConnections()).toHaveLength(1);
  });
});

describe('release', () => {
  const refuseWith =
    code =>
    ({room, patient}) => {
      room.refusalCode = code;
      patient.device.backend.socket.emit('resource:update', {
        resource: 'appointments',
        patientId: null,
      });
    };

  it.each([
    ['hungUp', ({patient}) => patient.session.hangUp()],
    ['peerLeft', ({gp}) => gp.session.hangUp()],
    ['replaced', ({room}) => joinParty(room, 'patient')],
    ['appointmentChanged', refuseWith('call_unavailable')],
    ['accessEnded', refuseWith('not_found')],
    [
      'roomClosed',
      ({room}) => {
        room.closesAt = new Date(Date.now() + 15_000).toISOString();
        return advanceTime(15_000);
      },
    ],
    [
      'connectionLost',
      ({patient}) => {
        patient.goOffline();
        return advanceTime(RECOVERY_TIMEOUT_MS);
      },
    ],
  ])('frees everything once on %s', async (reason, endCall) => {
    const call = await createCall();
    const {video, session, getState} = call.patient;

    await endCall(call);
    await advanceTime();
    session.hangUp();

    expect(getState()).toEqual({status: 'ended', reason, wasConnected: true});
    expect(video.releaseCapture).toHaveBeenCalledTimes(1);
    expect(video.exitCallMode).toHaveBeenCalledTimes(1);
    expect(video.listOpenConnections()).toEqual([]);
  });

  it('leaves no timer or connection after the waiting room', async () => {
    const {session, video} = await createParty(new FakeCallRoom(), 'patient');
    const timerCount = jest.getTimerCount();
    await session.join();
    await advanceTime();

    session.hangUp();
    await advanceTime();

    expect(video.listOpenConnections()).toEqual([]);
    expect(jest.getTimerCount()).toBe(timerCount);
  });

  it('frees a camera that opens after the user has left', async () => {
    const room = new FakeCallRoom();
    const {session, video} = await createParty(room, 'patient');
    video.startCapture.mockImplementation(async () => {
      session.hangUp();
      return {stream: video.stream, release: video.releaseCapture};
    });

    await session.join();
    await advanceTime();

    expect(video.releaseCapture).toHaveBeenCalledTimes(1);
    expect(room.signals).toEqual([]);
  });
});
