import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Slot} from '../../api/slots';
import {AppText} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {type Palette, radii, spacing, useThemedStyles} from '../../theme';
import {groupBy} from '../../utils/groupBy';
import {countBookableSlots, countBookedSlots} from './slotCounts';

interface WeekGridProps {
  dates: string[];
  slotsByDate: Map<string, Slot[]>;
  now: number;
  renderSlot: (slot: Slot) => ReactElement;
}

function DayHeading({
  date,
  slots,
  now,
}: {
  date: string;
  slots: Slot[];
  now: number;
}): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const styles = useThemedStyles(buildStyles);
  const {formatIsoDate, formatPattern} = useDateFormatter();
  const isToday = date === formatIsoDate(now);
  const counts = {
    free: countBookableSlots(slots, now),
    booked: countBookedSlots(slots),
  };
  return (
    <View style={[styles.heading, isToday && styles.today]}>
      <AppText
        role="heading"
        variant="heading"
        color={isToday ? 'accentText' : 'text'}
        align="center">
        {formatPattern(date, `${t('appointments:calendar.weekdayPattern')} d`)}
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {slots.length > 0 ? t('dayCounts', counts) : t('noSlots')}
      </AppText>
    </View>
  );
}

/** A column for each day, and a row for each hour in which a slot starts. */
export function WeekGrid({
  dates,
  slotsByDate,
  now,
  renderSlot,
}: WeekGridProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {formatPattern} = useDateFormatter();
  const columns = dates.map(date => {
    const slots = slotsByDate.get(date) ?? [];
    return {
      date,
      slots,
      slotsByHour: groupBy(slots, slot => formatPattern(slot.start, 'HH')),
    };
  });
  const hours = [
    ...new Set(columns.flatMap(column => [...column.slotsByHour.keys()])),
  ].sort();
  return (
    <View>
      <View style={styles.row}>
        {columns.map(({date, slots}) => (
          <View key={date} style={styles.cell}>
            <DayHeading date={date} slots={slots} now={now} />
          </View>
        ))}
      </View>
      {hours.map(hour => (
        <View key={hour} style={styles.row}>
          {columns.map(({date, slotsByHour}) => (
            <View key={date} style={styles.cell}>
              {slotsByHour.get(hour)?.map(slot => (
                <View key={slot.id}>{renderSlot(slot)}</View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: palette.divider,
    },
    cell: {flex: 1, gap: spacing.xs},
    heading: {paddingVertical: spacing.xs, borderRadius: radii.sm},
    today: {backgroundColor: palette.tint},
  });
