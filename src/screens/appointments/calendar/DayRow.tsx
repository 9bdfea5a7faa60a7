import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, joinLabels, Touchable} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {
  buildCardSurface,
  type Palette,
  radii,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../../theme';
import {TileGrid} from './TileGrid';

const MIN_COLUMN_WIDTH = 48;

export interface CalendarDay {
  date: string;
  /** The day's availability in a word or two. */
  caption: string;
  isDisabled?: boolean;
}

interface DayRowProps {
  days: CalendarDay[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

export function DayRow({
  days,
  selectedDate,
  onSelect,
}: DayRowProps): ReactElement {
  const {t} = useTranslation('appointments');
  const styles = useThemedStyles(buildStyles);
  const {width, fontScale} = useLayout();
  const {formatPattern, formatWeekdayDate} = useDateFormatter();
  const fittingCount = Math.floor(
    (width - spacing.xl) / (MIN_COLUMN_WIDTH * fontScale),
  );
  return (
    <TileGrid
      role="radiogroup"
      aria-label={t('calendar.days')}
      columnCount={Math.max(1, Math.min(days.length, fittingCount))}>
      {days.map(({date, caption, isDisabled}) => {
        const isSelected = date === selectedDate;
        const idleColor = isDisabled ? 'neutralText' : 'text';
        const color = isSelected ? 'onPrimary' : idleColor;
        return (
          <Touchable
            key={date}
            role="radio"
            label={joinLabels(formatWeekdayDate(date), caption)}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              isDisabled && styles.disabled,
              isSelected && styles.selected,
            ]}>
            <AppText variant="caption" color={color}>
              {formatPattern(date, t('calendar.weekdayPattern'))}
            </AppText>
            <AppText variant="title" color={color}>
              {formatPattern(date, 'd')}
            </AppText>
            <AppText variant="caption" color={color} align="center">
              {caption}
            </AppText>
          </Touchable>
        );
      })}
    </TileGrid>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    day: {
      ...buildCardSurface(palette),
      flexGrow: 1,
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
    disabled: {backgroundColor: palette.neutralFill},
    selected: {backgroundColor: palette.primary},
  });
