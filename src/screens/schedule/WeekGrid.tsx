import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Slot} from '../../api/slots';
import {AppText} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {
  type Palette,
  radii,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';
import {TileGrid} from '../appointments/calendar/TileGrid';
import {countBookableSlots, countBookedSlots} from './slotCounts';

const MIN_COLUMN_WIDTH = 104;

interface WeekGridProps {
  dates: string[];
  slotsByDate: Map<string, Slot[]>;
  now: number;
  renderSlot: (slot: Slot) => ReactElement;
}

/** One column for each day. */
export function WeekGrid({
  dates,
  slotsByDate,
  now,
  renderSlot,
}: WeekGridProps): ReactElement {
  const {t} = useTranslation('schedule');
  const styles = useThemedStyles(buildStyles);
  const {width, fontScale} = useLayout();
  const {formatIsoDate, formatPattern, formatWeekdayDate} = useDateFormatter();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  return (
    <TileGrid columnCount={Math.min(dates.length, fittingCount)}>
      {dates.map(date => {
        const slots = slotsByDate.get(date) ?? [];
        const isToday = date === formatIsoDate(now);
        const counts = {
          free: countBookableSlots(slots, now),
          booked: countBookedSlots(slots),
        };
        return (
          <View
            key={date}
            role="group"
            aria-label={formatWeekdayDate(date)}
            style={styles.column}>
            <View style={[styles.heading, isToday && styles.today]}>
              <AppText
                role="heading"
                variant="heading"
                color={isToday ? 'accentText' : 'text'}
                align="center">
                {formatPattern(date, 'EEE d')}
              </AppText>
              <AppText variant="caption" color="secondaryText" align="center">
                {slots.length > 0 ? t('dayCounts', counts) : t('noSlots')}
              </AppText>
            </View>
            {slots.map(slot => (
              <View key={slot.id}>{renderSlot(slot)}</View>
            ))}
          </View>
        );
      })}
    </TileGrid>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    column: {gap: spacing.sm},
    heading: {
      paddingVertical: spacing.sm,
      borderTopLeftRadius: radii.sm,
      borderTopRightRadius: radii.sm,
      borderBottomWidth: 2,
      borderBottomColor: palette.divider,
    },
    today: {backgroundColor: palette.tint, borderBottomColor: palette.primary},
  });
