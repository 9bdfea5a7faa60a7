import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, SectionCard} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useNow} from '../../hooks/useNow';
import {
  type Palette,
  radii,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';
import {
  getPeriodsOnWeekday,
  getWeekday,
  WEEKDAYS,
} from '../../utils/openingHours';

export function OpeningHoursCard(): ReactElement {
  const {t} = useTranslation('settings');
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const {practice, timezone} = useAccount();
  const today = getWeekday(useNow(), timezone);
  return (
    <SectionCard icon="clock-outline" title={t('practice.openingHours')}>
      <View>
        {WEEKDAYS.map(weekday => {
          const isToday = weekday === today;
          const name = t(`weekdays.${weekday}`);
          const hours = getPeriodsOnWeekday(practice.openingHours, weekday)
            .map(({opens, closes}) => `${opens} – ${closes}`)
            .join('\n');
          const variant = isToday ? 'bodyStrong' : 'body';
          return (
            <View
              key={weekday}
              accessible
              style={[
                styles.day,
                !isLargeText && styles.dayRow,
                isToday && styles.today,
              ]}>
              <AppText variant={variant} style={styles.dayName}>
                {isToday ? t('practice.today', {weekday: name}) : name}
              </AppText>
              <AppText
                variant={variant}
                color={hours ? 'text' : 'secondaryText'}>
                {hours || t('practice.closed')}
              </AppText>
            </View>
          );
        })}
      </View>
    </SectionCard>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    day: {padding: spacing.sm, borderRadius: radii.sm},
    dayRow: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    dayName: {flexShrink: 1},
    today: {backgroundColor: palette.tint},
  });
