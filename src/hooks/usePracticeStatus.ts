import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {
  getOpeningState,
  type OpeningState,
  type PracticeContact,
} from '../utils/openingHours';
import {useNow} from './useNow';

interface PracticeStatus {
  isOpen: boolean;
  /** "Open until 17:00" or "Closed, opens tomorrow at 08:00"; null without opening hours. */
  label: string | null;
  /** The number that answers now. */
  phoneNumber: string;
  /** Whether `phoneNumber` is the out-of-hours service. */
  isOutOfHours: boolean;
}

function formatOpeningState(
  state: OpeningState,
  t: TFunction<'settings'>,
): string | null {
  if (state.status === 'unknown') {
    return null;
  }
  if (state.status === 'open') {
    return t('opening.openUntil', {time: state.closes});
  }
  const time = state.opens;
  if (state.dayOffset === 0) {
    return t('opening.opensToday', {time});
  }
  return state.dayOffset === 1
    ? t('opening.opensTomorrow', {time})
    : t('opening.opensOnWeekday', {
        time,
        weekday: t(`weekdays.${state.weekday}`),
      });
}

export function usePracticeStatus(practice: PracticeContact): PracticeStatus {
  const {t} = useTranslation('settings');
  const state = getOpeningState(practice, useNow());
  const isOutOfHours =
    state.status === 'closed' && Boolean(practice.outOfHoursPhone);
  return {
    isOpen: state.status === 'open',
    label: formatOpeningState(state, t),
    phoneNumber: isOutOfHours ? practice.outOfHoursPhone : practice.phone,
    isOutOfHours,
  };
}
