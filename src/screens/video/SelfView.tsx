import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAdapters} from '../../hooks/useAdapters';
import type {LocalMediaState} from '../../services/call/callState';

/** Fills its parent. Renders nothing while the camera is off. */
export function SelfView({
  local,
}: {
  local: LocalMediaState;
}): ReactElement | null {
  const {t} = useTranslation('video');
  const {VideoView} = useAdapters().video;
  return local.isCameraOn ? (
    <VideoView
      stream={local.stream}
      accessibilityLabel={t('selfView')}
      fit="cover"
      isLocal
      isMirrored={local.isFrontCamera}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
