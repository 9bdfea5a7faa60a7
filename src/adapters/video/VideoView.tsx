import type {ReactElement} from 'react';
import {type MediaStream, RTCView} from 'react-native-webrtc';
import type {VideoViewProps} from '../../types/video';

export function VideoView({
  stream,
  accessibilityLabel,
  fit,
  isMirrored,
  isLocal,
  style,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      streamURL={(stream as MediaStream).toURL()}
      objectFit={fit}
      mirror={isMirrored}
      // On Android, 2 would draw above the window and so above the PIN lock.
      zOrder={isLocal ? 1 : 0}
      style={style}
    />
  );
}
