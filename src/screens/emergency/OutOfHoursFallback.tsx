import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePracticeStatus} from '../../hooks/usePracticeStatus';
import type {PracticeContact} from '../../utils/openingHours';
import {CallOption} from './CallOption';

/** Opening hours do not include public holidays, so a practice that seems open may be closed. */
export function OutOfHoursFallback({
  practice,
}: {
  practice: PracticeContact;
}): ReactElement | null {
  const {t} = useTranslation('settings');
  const {isOutOfHours} = usePracticeStatus(practice);
  if (isOutOfHours || !practice.outOfHoursPhone) {
    return null;
  }
  return (
    <CallOption
      title={t('emergency.noAnswerTitle')}
      message={t('emergency.noAnswerMessage')}
      phoneNumber={practice.outOfHoursPhone}
      variant="outline"
    />
  );
}
