import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Appointment} from '../../api/appointments';
import {Icon} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useAdapters} from '../../hooks/useAdapters';
import type {CallSession} from '../../services/call/CallSession';
import type {LiveCallState} from '../../services/call/callState';
import {
  type Palette,
  radii,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';
import {CallBackdrop} from './CallBackdrop';
import {CallControls} from './CallControls';
import {LeaveGuard} from './LeaveGuard';
import {MediaIndicators} from './MediaIndicators';
import {SelfView} from './SelfView';
import {StartCallButton} from './StartCallButton';
import {StatusCard} from './StatusCard';

interface CallStageProps {
  appointment: Appointment;
  session: CallSession;
  state: LiveCallState;
}

/** The waiting room and the call: full-screen video under the status and the controls. */
export function CallStage({
  appointment,
  session,
  state,
}: CallStageProps): ReactElement {
  const {t} = useTranslation('video');
  const styles = useThemedStyles(buildStyles);
  const {VideoView} = useAdapters().video;
  const {isStaff} = useAccount();
  const {isWide} = useLayout();
  const {top, left, right} = useSafeAreaInsets();
  const {status, local, remoteStream, room} = state;
  const peer = room?.startedAt ? room.peer : null;
  const hasRemoteVideo = status === 'connected' && peer?.isCameraOn;
  return (
    <View
      style={[
        styles.stage,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      {peer && remoteStream && (
        <VideoView
          stream={remoteStream}
          accessibilityLabel={t('remoteView', {name: peer.name})}
          // Cropping could hide what the patient is showing.
          fit={isStaff || isWide ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasRemoteVideo && <CallBackdrop />}
      {local && !peer && <SelfView local={local} />}
      <View style={[styles.statusBarScrim, {height: top}]} />
      <ScrollView contentContainerStyle={styles.overlay}>
        <View style={styles.status}>
          <StatusCard appointment={appointment} state={state} />
        </View>
        <View style={styles.spacer} />
        {local && peer && (
          <View style={[styles.selfTile, isWide && styles.wideSelfTile]}>
            <Icon name="video-off" color="callSecondaryText" />
            <SelfView local={local} />
          </View>
        )}
        {local && (
          <MediaIndicators
            local={local}
            loudness={session.meter.loudness}
            peer={peer}
          />
        )}
        {isStaff && status === 'waiting' && (
          <StartCallButton
            isPatientPresent={room?.peer?.isPresent ?? false}
            onStart={session.startCall}
          />
        )}
      </ScrollView>
      <CallControls session={session} local={local} />
      <LeaveGuard />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    stage: {flex: 1, backgroundColor: palette.callPage},
    statusBarScrim: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      backgroundColor: palette.scrim,
    },
    overlay: {
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
    },
    status: {maxWidth: 420, gap: spacing.md},
    spacer: {flexGrow: 1},
    selfTile: {
      width: 96,
      height: 128,
      alignSelf: 'flex-end',
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: 2,
      borderColor: palette.callControl,
      borderRadius: radii.md,
      backgroundColor: palette.callPanel,
    },
    wideSelfTile: {width: 200, height: 150},
  });
