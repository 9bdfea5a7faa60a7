import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {Appointment} from '../../api/appointments';
import {AppText, Avatar, Notice, Pill, useAnnouncement} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import type {LiveCallState} from '../../services/call/callState';
import {
  type Palette,
  radii,
  spacing,
  useLayout,
  usePalette,
  useThemedStyles,
} from '../../theme';
import {RingTimer} from './RingTimer';
import {SummaryButton} from './SummaryButton';
import {useStatusTexts} from './useStatusTexts';

const CLOSING_WARNING_MS = 5 * 60_000;
const MAX_TEXT_SCALE = 1.5;

interface StatusCardProps {
  appointment: Appointment;
  state: LiveCallState;
}

function StatusIcon({
  appointment: {videoOpensAt, start},
  state: {status},
  name,
  now,
}: StatusCardProps & {name: string; now: number}): ReactElement {
  const palette = usePalette();
  const opensAt = Date.parse(videoOpensAt ?? start);
  switch (status) {
    case 'connected':
      return <Avatar name={name} />;
    case 'waiting':
      return (
        <RingTimer
          progress={(now - opensAt) / Math.max(1, Date.parse(start) - opensAt)}
          size={56}
          strokeWidth={4}>
          <Avatar name={name} />
        </RingTimer>
      );
    default:
      return (
        <ActivityIndicator aria-hidden size="large" color={palette.primary} />
      );
  }
}

/** Who is there and what is happening, and the warning before the room closes. */
export function StatusCard({
  appointment,
  state,
}: StatusCardProps): ReactElement {
  const {t} = useTranslation('video');
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const {patients, isStaff} = useAccount();
  const {formatTime} = useDateFormatter();
  const now = useNow(1000).getTime();
  const {peerName, title, detail} = useStatusTexts(appointment, state, now);
  const patient = patients.find(({id}) => id === appointment.patientId);
  const closesAt = state.room?.closesAt;
  const closingWarning =
    closesAt && Date.parse(closesAt) - now <= CLOSING_WARNING_MS
      ? t('closingSoon', {time: formatTime(closesAt)})
      : undefined;
  const isConnected = state.status === 'connected';
  useAnnouncement(title);
  useAnnouncement(closingWarning);
  return (
    <>
      <View style={styles.card}>
        {!isLargeText && (
          <StatusIcon {...{appointment, state, now}} name={peerName} />
        )}
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant="bodyStrong"
            maxScale={MAX_TEXT_SCALE}>
            {title}
          </AppText>
          {detail && (
            <AppText
              role={isConnected ? 'timer' : undefined}
              aria-label={
                isConnected
                  ? t('status.elapsed', {duration: detail})
                  : undefined
              }
              variant="small"
              color="callSecondaryText"
              maxScale={MAX_TEXT_SCALE}>
              {detail}
            </AppText>
          )}
          {patient && !patient.isSelf && (
            <Pill
              tone="info"
              label={t('forPatient', {name: appointment.patientName})}
            />
          )}
        </View>
        {isStaff && <SummaryButton appointment={appointment} />}
      </View>
      {closingWarning && (
        <Notice tone="warning" icon="clock-outline" message={closingWarning} />
      )}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: palette.callPanel,
    },
    texts: {flex: 1, gap: 2},
  });
