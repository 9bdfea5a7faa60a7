import {mediaDevices, RTCPeerConnection} from 'react-native-webrtc';
import type {VideoAdapter} from '../../types/video';
import {enterCallMode, registerCallService} from './callMode';
import {requestHeadsetPermission} from './headset';
import {VideoView} from './VideoView';

export function createVideo(): VideoAdapter {
  registerCallService();
  return {
    async startCapture(camera) {
      await requestHeadsetPermission();
      // getUserMedia and the RTCPeerConnection constructor modify their arguments.
      const stream = await mediaDevices.getUserMedia({
        audio: true,
        video: {...camera},
      });
      // A track's `stop` only disables it: `release` frees the native capturer.
      return {stream, release: () => stream.release()};
    },
    createConnection: ({iceServers, iceTransportPolicy}) =>
      new RTCPeerConnection({
        iceServers: iceServers.map(server => ({...server})),
        iceTransportPolicy,
      }),
    enterCallMode,
    VideoView,
  };
}
