import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components';
import {spacing, useLayout} from '../../theme';
import {AppointmentRow, type AppointmentRowProps} from './AppointmentRow';
import {VideoButton} from './VideoButton';

export function AppointmentCard({
  appointment,
  hasDate,
}: Omit<AppointmentRowProps, 'style'>): ReactElement {
  // With large text the row fills the screen, which would hide the button beneath it.
  const {isLargeText} = useLayout();
  const videoButton = (
    <VideoButton
      appointment={appointment}
      isSameDayOnly
      style={isLargeText ? styles.buttonAbove : styles.buttonBelow}
    />
  );
  return (
    <Card style={styles.card}>
      {isLargeText && videoButton}
      <AppointmentRow
        appointment={appointment}
        hasDate={hasDate}
        style={styles.row}
      />
      {!isLargeText && videoButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  row: {padding: spacing.lg},
  buttonAbove: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  buttonBelow: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
