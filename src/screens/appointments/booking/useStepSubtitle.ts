import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../hooks/useAccount';
import {useLayout} from '../../../theme';
import type {BookingDraft} from '../../../types/booking';

const BOOKING_STEPS = ['reason', 'time', 'confirm'] as const;

/** Staff see for whom they are booking; patients see their progress. */
export function useStepSubtitle(
  step: (typeof BOOKING_STEPS)[number],
  draft?: BookingDraft,
): string {
  const {t} = useTranslation('appointments');
  const {isStaff} = useAccount();
  const {isLargeText} = useLayout();
  const steps = BOOKING_STEPS.filter(
    name => name !== 'reason' || !draft?.current,
  );
  const progress = t('booking.step', {
    index: steps.indexOf(step) + 1,
    total: steps.length,
  });
  if (!draft) {
    return progress;
  }
  const context = isStaff ? draft.patientName : progress;
  return isLargeText ? context : `${context} · ${t(`types.${draft.type}`)}`;
}
