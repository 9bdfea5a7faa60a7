import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {Appointment} from '../../api/appointments';
import {AppText, IconTile, joinLabels, Pill, Touchable} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {type Palette, spacing, useLayout, useThemedStyles} from '../../theme';
import {CONSULT_TYPE_ICONS} from './consultTypes';
import {useAppointmentStatus} from './useAppointmentStatus';

export interface AppointmentRowProps {
  appointment: Appointment;
  /** Shows the day, for use outside a list that is grouped by day. */
  hasDate?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One focus stop that opens the appointment. */
export function AppointmentRow({
  appointment,
  hasDate,
  style,
}: AppointmentRowProps): ReactElement {
  const {t} = useTranslation('appointments');
  const styles = useThemedStyles(buildStyles);
  const navigation = useNavigation();
  const {isStaff} = useAccount();
  const {isLargeText} = useLayout();
  const {formatDateTime, formatDayHeading, formatTime} = useDateFormatter();
  const status = useAppointmentStatus(appointment);
  const {id, start, type, reason, staffName} = appointment;
  const typeName = t(`types.${type}`);
  return (
    <Touchable
      label={joinLabels(
        formatDateTime(start),
        typeName,
        reason,
        staffName,
        status.label,
      )}
      onPress={() =>
        navigation.navigate(
          isStaff ? 'StaffAppointment' : 'AppointmentDetail',
          {appointmentId: id},
        )
      }
      style={[isLargeText ? styles.stack : styles.row, style]}>
      <View style={isLargeText ? styles.pillRow : styles.timeColumn}>
        <AppText variant="bodyStrong">{formatTime(start)}</AppText>
        {isLargeText ? (
          <Pill {...status} />
        ) : (
          <IconTile icon={CONSULT_TYPE_ICONS[type]} />
        )}
      </View>
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <View style={styles.pillRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {typeName}
          </AppText>
          {!isLargeText && <Pill {...status} />}
        </View>
        {hasDate && (
          <AppText variant="small">{formatDayHeading(start)}</AppText>
        )}
        <AppText variant="small" color="secondaryText" numberOfLines={2}>
          {reason}
        </AppText>
        <AppText variant="label" color="accentText">
          {staffName}
        </AppText>
      </View>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.lg},
    stack: {gap: spacing.sm},
    timeColumn: {
      minWidth: 66,
      alignItems: 'center',
      gap: spacing.xs,
      paddingRight: spacing.lg,
      borderRightWidth: 1,
      borderRightColor: palette.divider,
    },
    texts: {gap: 2},
    fill: {flex: 1},
    pillRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    title: {flexShrink: 1},
  });
