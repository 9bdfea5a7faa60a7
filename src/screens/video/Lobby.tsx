import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Appointment} from '../../api/appointments';
import {
  AppText,
  Button,
  FocusedHeading,
  Icon,
  type IconName,
  SectionCard,
} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {spacing, useLayout} from '../../theme';
import {CallPage} from './CallPage';
import {RingTimer} from './RingTimer';
import {useOpeningFormatter} from './useOpeningFormatter';

const MINUTE_MS = 60_000;
const COUNTDOWN_DURATION_MS = 60 * MINUTE_MS;

const TIPS = [
  {name: 'room', icon: 'lightbulb-on-outline'},
  {name: 'permissions', icon: 'video-check-outline'},
  {name: 'privacy', icon: 'shield-check-outline'},
] as const satisfies {name: string; icon: IconName}[];

function OpeningCountdown({opensAt}: {opensAt: string}): ReactElement {
  const {t} = useTranslation(['video', 'common']);
  const remainingMs = Date.parse(opensAt) - useNow(1000).getTime();
  const isCounting = remainingMs > 0 && remainingMs < COUNTDOWN_DURATION_MS;
  return (
    <RingTimer
      progress={1 - remainingMs / COUNTDOWN_DURATION_MS}
      size={176}
      strokeWidth={10}>
      {isCounting ? (
        <View accessible role="timer">
          <AppText variant="hero" align="center" maxScale={1}>
            {t('common:dates.minutes', {
              count: Math.ceil(remainingMs / MINUTE_MS),
            })}
          </AppText>
          <AppText
            variant="small"
            color="secondaryText"
            align="center"
            maxScale={1.2}>
            {t('lobby.countdown')}
          </AppText>
        </View>
      ) : (
        <Icon name={remainingMs > 0 ? 'calendar-clock' : 'video'} size={64} />
      )}
    </RingTimer>
  );
}

interface LobbyProps {
  appointment: Appointment;
  isOpen: boolean;
  onJoin: () => void;
}

/** Shown to someone who arrives before the room opens. The camera stays off until Join. */
export function Lobby({appointment, isOpen, onJoin}: LobbyProps): ReactElement {
  const {t} = useTranslation('video');
  const {isStaff} = useAccount();
  const {isLargeText} = useLayout();
  const {formatTime} = useDateFormatter();
  const opensAt = appointment.videoOpensAt!;
  const formatOpening = useOpeningFormatter(useNow().getTime());
  return (
    <CallPage
      footer={
        <Button
          isPill
          icon="video"
          label={t('lobby.join')}
          disabledReason={isOpen ? undefined : t('lobby.notYet')}
          onPress={onJoin}
        />
      }>
      <View style={styles.summary}>
        <OpeningCountdown opensAt={opensAt} />
        <FocusedHeading
          align="center"
          title={isOpen ? t('lobby.isOpen') : formatOpening(opensAt)}
        />
        <AppText color="secondaryText" align="center">
          {t('lobby.consultWith', {
            name: isStaff ? appointment.patientName : appointment.staffName,
            time: formatTime(appointment.start),
          })}
        </AppText>
      </View>
      <SectionCard title={t('lobby.tipsTitle')}>
        {TIPS.map(({name, icon}) => (
          <View key={name} style={styles.tip}>
            {!isLargeText && <Icon name={icon} />}
            <AppText style={styles.tipText}>{t(`lobby.tips.${name}`)}</AppText>
          </View>
        ))}
      </SectionCard>
    </CallPage>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  tip: {flexDirection: 'row', gap: spacing.md},
  tipText: {flex: 1},
});
