import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CallPeer} from '../../api/calls';
import {AppText, Pill, useAnnouncement} from '../../components';
import {useStore} from '../../context/useStore';
import type {LocalMediaState} from '../../services/call/callState';
import {type Palette, radii, spacing, useThemedStyles} from '../../theme';
import type {ReadonlyStore} from '../../utils/Store';

const BAR_HEIGHTS = [4, 6, 9, 12, 15];

function MicrophonePill({
  loudness,
}: {
  loudness: ReadonlyStore<number>;
}): ReactElement {
  const {t} = useTranslation('video');
  const styles = useThemedStyles(buildStyles);
  const litBarCount = Math.round(useStore(loudness) * BAR_HEIGHTS.length);
  return (
    <View
      accessible
      role="meter"
      aria-label={t('indicators.microphone')}
      aria-valuemin={0}
      aria-valuemax={BAR_HEIGHTS.length}
      aria-valuenow={litBarCount}
      style={styles.microphonePill}>
      <AppText variant="captionStrong" color="successText">
        {t('indicators.microphone')}
      </AppText>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, {height}, index >= litBarCount && styles.unlit]}
          />
        ))}
      </View>
    </View>
  );
}

interface MediaIndicatorsProps {
  local: LocalMediaState;
  loudness: ReadonlyStore<number>;
  /** Null in the waiting room, which shows the user's own camera and microphone instead. */
  peer: CallPeer | null;
}

export function MediaIndicators({
  local,
  loudness,
  peer,
}: MediaIndicatorsProps): ReactElement {
  const {t} = useTranslation('video', {keyPrefix: 'indicators'});
  const styles = useThemedStyles(buildStyles);
  const peerMutedText =
    peer && !peer.isMicrophoneOn
      ? t('peerMuted', {name: peer.name})
      : undefined;
  useAnnouncement(peerMutedText);
  return (
    <View style={styles.row}>
      {!peer && (
        <Pill
          tone={local.isCameraOn ? 'success' : 'warning'}
          label={t(local.isCameraOn ? 'cameraOn' : 'cameraOff')}
        />
      )}
      {!peer && local.isMicrophoneOn && <MicrophonePill loudness={loudness} />}
      {!local.isMicrophoneOn && (
        <Pill tone="warning" icon="microphone-off" label={t('muted')} />
      )}
      {peerMutedText && <Pill icon="microphone-off" label={peerMutedText} />}
      {peer && !peer.isCameraOn && (
        <Pill icon="video-off" label={t('peerCameraOff', {name: peer.name})} />
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    microphonePill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: palette.successFill,
    },
    bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
    bar: {width: 4, borderRadius: 1, backgroundColor: palette.successText},
    unlit: {opacity: 0.3},
  });
