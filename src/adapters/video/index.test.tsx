import notifee from '@notifee/react-native';
import {render, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {mediaDevices, RTCPeerConnection} from 'react-native-webrtc';
import {createVideo} from '.';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    registerForegroundService: jest.fn(),
    displayNotification: jest.fn(async () => 'call'),
    stopForegroundService: jest.fn(async () => {}),
  },
  AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_MICROPHONE: 128},
}));
jest.mock('react-native-incall-manager', () => ({
  __esModule: true,
  default: {start: jest.fn(), stop: jest.fn()},
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: {getUserMedia: jest.fn()},
  RTCPeerConnection: jest.fn(),
  RTCView: require('react-native').View,
}));
jest.mock('./headset', () => ({requestHeadsetPermission: jest.fn()}));

const CAMERA = {facingMode: 'user', width: 1280, height: 720, frameRate: 30};
const NOTICE = {title: 'Video consult', body: 'Tap to return'};

afterEach(() => jest.restoreAllMocks());

it('releases the native stream, which stopping its tracks would not do', async () => {
  const stream = {release: jest.fn()};
  mediaDevices.getUserMedia.mockResolvedValue(stream);

  const capture = await createVideo().startCapture(CAMERA);
  capture.release();

  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({
    audio: true,
    video: CAMERA,
  });
  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('rejects with the error of getUserMedia', async () => {
  const error = {name: 'SecurityError', message: 'Permission denied.'};
  mediaDevices.getUserMedia.mockRejectedValue(error);

  await expect(createVideo().startCapture(CAMERA)).rejects.toBe(error);
});

it('keeps the configuration intact although the library modifies it', () => {
  const server = {urls: ['turn:127.0.0.1'], username: 'a', credential: 'b'};
  RTCPeerConnection.mockImplementation(({iceServers}) => {
    delete iceServers[0].urls;
  });

  createVideo().createConnection({
    iceServers: [server],
    iceTransportPolicy: 'relay',
  });

  expect(RTCPeerConnection.mock.calls[0][0].iceTransportPolicy).toBe('relay');
  expect(server.urls).toEqual(['turn:127.0.0.1']);
});

it('uses the video audio mode and no notification on iOS', async () => {
  const exitCallMode = createVideo().enterCallMode(NOTICE);
  expect(InCallManager.start).toHaveBeenCalledWith({media: 'video'});

  exitCallMode();

  await waitFor(() => expect(InCallManager.stop).toHaveBeenCalled());
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('stops the Android microphone service only after it has started', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  let finishStart;
  notifee.displayNotification.mockReturnValueOnce(
    new Promise(resolve => (finishStart = resolve)),
  );

  createVideo().enterCallMode(NOTICE)();
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  finishStart();

  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalled());
  expect(notifee.registerForegroundService).toHaveBeenCalled();
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    ...NOTICE,
    android: {
      channelId: 'calls',
      asForegroundService: true,
      foregroundServiceTypes: [128],
    },
  });
});

it('logs a refused start of the Android service and still exits the call mode', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('ForegroundServiceStartNotAllowedException');
  notifee.displayNotification.mockRejectedValueOnce(error);

  createVideo().enterCallMode(NOTICE)();

  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalled());
  expect(warn).toHaveBeenCalledWith(error);
});

it('draws a local stream above a remote one and below the window', () => {
  const {VideoView} = createVideo();
  const stream = {toURL: () => 'stream-tag'};

  render(
    <VideoView stream={stream} accessibilityLabel="You" fit="cover" isLocal />,
  );

  expect(screen.getByRole('img', {name: 'You'}).props).toMatchObject({
    streamURL: 'stream-tag',
    zOrder: 1,
  });
});
