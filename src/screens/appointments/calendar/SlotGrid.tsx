import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionHeading} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../../theme';
import {groupBy} from '../../../utils/groupBy';
import {TileGrid} from './TileGrid';

const AFTERNOON_START = '12:00';
const EVENING_START = '18:00';

function getDayPart(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < AFTERNOON_START) {
    return 'morning';
  }
  return time < EVENING_START ? 'afternoon' : 'evening';
}

interface SlotGridProps<Item> {
  /** One day's slots, in order. */
  slots: Item[];
  renderSlot: (slot: Item) => ReactElement;
  role?: 'group' | 'radiogroup';
}

export function SlotGrid<Item extends {start: string}>({
  slots,
  renderSlot,
  role = 'group',
}: SlotGridProps<Item>): ReactElement {
  const {t} = useTranslation('appointments');
  const {isLargeText} = useLayout();
  const {formatTime} = useDateFormatter();
  const dayParts = groupBy(slots, slot => getDayPart(formatTime(slot.start)));
  return (
    <>
      {[...dayParts].map(([dayPart, partSlots]) => (
        <View key={dayPart} style={styles.section}>
          <SectionHeading title={t(`calendar.${dayPart}`)} />
          <TileGrid
            role={role}
            aria-label={t(`calendar.${dayPart}`)}
            columnCount={isLargeText ? 1 : 2}>
            {partSlots.map(renderSlot)}
          </TileGrid>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
});
