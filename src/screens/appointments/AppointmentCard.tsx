import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components';
import {spacing} from '../../theme';
import {AppointmentRow, type AppointmentRowProps} from './AppointmentRow';
import {VideoButton} from './VideoButton';

export function AppointmentCard({
  appointment,
  hasDate,
}: Omit<AppointmentRowProps, 'style'>): ReactElement {
  return (
    <Card style={styles.card}>
      <AppointmentRow
        appointment={appointment}
        hasDate={hasDate}
        style={styles.row}
      />
      <VideoButton
        appointment={appointment}
        isSameDayOnly
        style={styles.videoButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  row: {padding: spacing.lg},
  videoButton: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
