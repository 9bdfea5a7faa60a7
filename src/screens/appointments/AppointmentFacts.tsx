import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Appointment} from '../../api/appointments';
import {AppText, Card, FactRow, joinLabels} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../theme';
import {CONSULT_TYPE_ICONS} from './consultTypes';

interface AppointmentFactsProps {
  appointment: Pick<
    Appointment,
    'start' | 'durationMin' | 'type' | 'staffName' | 'reason'
  >;
  /** Shown beside the time. */
  status?: ReactNode;
  /** Shown beneath the time, in its card. */
  children?: ReactNode;
}

export function AppointmentFacts({
  appointment,
  status,
  children,
}: AppointmentFactsProps): ReactElement {
  const {t} = useTranslation('appointments');
  const {practice} = useAccount();
  const {isLargeText} = useLayout();
  const {formatDayHeading, formatTime} = useDateFormatter();
  const {start, durationMin, type, staffName, reason} = appointment;
  const duration = t('duration', {count: durationMin});
  return (
    <View style={styles.cards}>
      <Card style={styles.cards}>
        <View style={styles.timeRow}>
          <View
            accessible
            role="group"
            aria-label={joinLabels(
              t('facts.when'),
              formatDayHeading(start),
              formatTime(start),
              duration,
            )}
            style={styles.time}>
            <AppText variant="title">{formatDayHeading(start)}</AppText>
            <AppText variant="heading" color="accentText">
              {[formatTime(start), duration].join(isLargeText ? '\n' : ' · ')}
            </AppText>
          </View>
          {status}
        </View>
        {children}
      </Card>
      <Card>
        <FactRow icon="doctor" label={t('facts.with')} value={staffName} />
      </Card>
      <Card>
        <FactRow
          icon={CONSULT_TYPE_ICONS[type]}
          label={t(`types.${type}`)}
          value={
            type === 'video'
              ? t('facts.videoLocation')
              : practice.address || practice.name
          }
        />
      </Card>
      <Card>
        <FactRow
          icon="text-box-outline"
          label={t('facts.reason')}
          value={reason}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md},
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: {flexShrink: 1},
});
