import {type ReactElement, useEffect, useRef} from 'react';
import {View} from 'react-native';
import type {VideoAdapter, VideoViewProps} from '../../src/types/video';

function VideoView({
  stream,
  accessibilityLabel,
  fit,
  isMirrored,
  isLocal,
  style,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    videoRef.current!.srcObject = stream as MediaStream;
  }, [stream]);

  const videoStyle = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: fit,
    transform: isMirrored ? 'scaleX(-1)' : undefined,
  } as const;
  return (
    <View role="img" aria-label={accessibilityLabel} style={style}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        playsInline
        muted={isLocal}
        style={videoStyle}
      />
    </View>
  );
}

/** The browser's own WebRTC. */
export const video: VideoAdapter = {
  async startCapture(camera) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: true,
      video: camera,
    });
    return {
      stream,
      release: () => stream.getTracks().forEach(track => track.stop()),
    };
  },
  createConnection: configuration => new RTCPeerConnection(configuration),
  // A browser routes the audio and keeps the screen on by itself while it plays video.
  enterCallMode: () => () => {},
  VideoView,
};
