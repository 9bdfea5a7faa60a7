import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Slot} from '../../api/slots';
import {type Action, EmptyState} from '../../components';
import {useLayout} from '../../theme';
import {DayRow} from '../appointments/calendar/DayRow';
import {SlotGrid} from '../appointments/calendar/SlotGrid';
import {ScheduleSlotTile} from './ScheduleSlotTile';
import {countBookableSlots, countBookedSlots} from './slotCounts';
import {WeekGrid} from './WeekGrid';

interface ScheduleSlotsProps {
  dates: string[];
  selectedDate: string;
  slotsByDate: Map<string, Slot[]>;
  now: number;
  emptyAction?: Action;
  onSelectDate: (date: string) => void;
  onPressSlot: (slot: Slot) => void;
}

/** The whole week where it fits, otherwise one day. */
export function ScheduleSlots({
  dates,
  selectedDate,
  slotsByDate,
  now,
  emptyAction,
  onSelectDate,
  onPressSlot,
}: ScheduleSlotsProps): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const {isWide, isLargeText} = useLayout();
  const isWeekView = isWide && !isLargeText;
  const daySlots = slotsByDate.get(selectedDate);

  function renderSlot(slot: Slot): ReactElement {
    return (
      <ScheduleSlotTile
        key={slot.id}
        slot={slot}
        hasStarted={Date.parse(slot.start) <= now}
        onPress={onPressSlot}
      />
    );
  }

  function describeAvailability(slots: Slot[] = []): string {
    const count = countBookableSlots(slots, now);
    if (count > 0) {
      return t('appointments:calendar.freeCount', {count});
    }
    if (slots.length === 0) {
      return t('noSlots');
    }
    if (slots.every(slot => Date.parse(slot.start) <= now)) {
      return t('appointments:calendar.passed');
    }
    return t(
      countBookedSlots(slots) > 0 ? 'appointments:calendar.full' : 'allBlocked',
    );
  }

  const empty = (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(isWeekView ? 'empty.week' : 'empty.day')}
      message={t('empty.message')}
      action={emptyAction}
    />
  );
  if (isWeekView) {
    return slotsByDate.size === 0 ? (
      empty
    ) : (
      <WeekGrid
        dates={dates}
        slotsByDate={slotsByDate}
        now={now}
        renderSlot={renderSlot}
      />
    );
  }
  return (
    <>
      <DayRow
        days={dates.map(date => ({
          date,
          caption: describeAvailability(slotsByDate.get(date)),
        }))}
        selectedDate={selectedDate}
        onSelect={onSelectDate}
      />
      {daySlots ? <SlotGrid slots={daySlots} renderSlot={renderSlot} /> : empty}
    </>
  );
}
