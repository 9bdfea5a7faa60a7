import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConsultType} from '../../../api/appointments';
import type {FreeSlot, FreeSlotWeek} from '../../../api/slots';
import {useFreeSlots} from '../../../hooks/slots';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useNow} from '../../../hooks/useNow';
import {getWeekStart, listVisibleDates} from '../../../utils/calendarDates';
import type {CalendarDay} from '../calendar/DayRow';
import {useSlotsByDate} from '../calendar/useSlotsByDate';

interface SlotPicker {
  query: UseQueryResult<FreeSlotWeek>;
  /** Undefined until the server has named the first week that has a free slot. */
  weekStart: string | undefined;
  isFirstWeek: boolean;
  days: CalendarDay[];
  /** The chosen day, or the week's first free day if the chosen one has no slot. */
  date: string | undefined;
  daySlots: FreeSlot[];
  /** Undefined again when the slot is no longer listed. */
  slot: FreeSlot | undefined;
  /** Without `date`, shows the first week that has a free slot. */
  showWeek: (date?: string) => void;
  selectDate: (date: string) => void;
  selectSlot: (slotId: string) => void;
}

export function useSlotPicker(type: ConsultType): SlotPicker {
  const {t} = useTranslation('appointments');
  const today = useDateFormatter().formatIsoDate(useNow());
  const [requestedWeekStart, setRequestedWeekStart] = useState<string>();
  const [chosenDate, selectDate] = useState('');
  const [slotId, selectSlot] = useState<string>();
  const query = useFreeSlots(type, requestedWeekStart);
  const slotsByDate = useSlotsByDate(query.data?.slots);
  const freeDates = [...slotsByDate.keys()];
  const weekStart = requestedWeekStart ?? query.data?.weekStart;
  const date = slotsByDate.has(chosenDate) ? chosenDate : freeDates[0];
  const daySlots = slotsByDate.get(date ?? '') ?? [];

  function describeDay(day: string): CalendarDay {
    const count = slotsByDate.get(day)?.length;
    return count
      ? {date: day, caption: t('calendar.freeCount', {count})}
      : {
          date: day,
          caption: t(day < today ? 'calendar.passed' : 'calendar.full'),
          isDisabled: true,
        };
  }

  return {
    query,
    weekStart,
    isFirstWeek: !weekStart || weekStart <= today,
    days: weekStart
      ? listVisibleDates(weekStart, freeDates).map(describeDay)
      : [],
    date,
    daySlots,
    slot: daySlots.find(slot => slot.id === slotId),
    showWeek: day => setRequestedWeekStart(day && getWeekStart(day)),
    selectDate,
    selectSlot,
  };
}
