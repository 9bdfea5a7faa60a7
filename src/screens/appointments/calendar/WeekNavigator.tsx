import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../../theme';
import {addCalendarDays, DAYS_PER_WEEK} from '../../../utils/calendarDates';

interface WeekNavigatorProps {
  weekStart: string;
  /** The last day that the screen shows of this week. */
  lastDate: string;
  isFirstWeek?: boolean;
  onChange: (weekStart: string) => void;
}

export function WeekNavigator({
  weekStart,
  lastDate,
  isFirstWeek,
  onChange,
}: WeekNavigatorProps): ReactElement {
  const {t} = useTranslation('appointments');
  const {formatDayMonth, formatPattern} = useDateFormatter();
  const {isLargeText} = useLayout();
  const dayMonthPattern = isLargeText ? 'd MMM' : 'd MMMM';
  const isOneMonth =
    formatPattern(weekStart, 'M') === formatPattern(lastDate, 'M');
  const startText = formatPattern(
    weekStart,
    isOneMonth ? 'd' : dayMonthPattern,
  );
  const endText = isLargeText
    ? formatPattern(lastDate, dayMonthPattern)
    : formatDayMonth(lastDate);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="text"
        label={t('calendar.previousWeek')}
        disabledReason={isFirstWeek ? t('calendar.noEarlierWeek') : undefined}
        onPress={() => onChange(addCalendarDays(weekStart, -DAYS_PER_WEEK))}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="heading"
        align="center"
        style={styles.title}>
        {`${startText} – ${endText}`}
      </AppText>
      <IconButton
        icon="chevron-right"
        color="text"
        label={t('calendar.nextWeek')}
        onPress={() => onChange(addCalendarDays(weekStart, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', margin: -spacing.md},
  title: {flex: 1},
});
