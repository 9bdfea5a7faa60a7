import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConsultType} from '../../../api/appointments';
import {EmptyState} from '../../../components';
import {useAccount} from '../../../hooks/useAccount';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {CallButton} from '../../emergency/CallButton';

interface NoFreeSlotsProps {
  type: ConsultType;
  nextFreeDate: string | null;
  onShowDate: (date: string) => void;
  onChangeType: (type: ConsultType) => void;
}

export function NoFreeSlots({
  type,
  nextFreeDate,
  onShowDate,
  onChangeType,
}: NoFreeSlotsProps): ReactElement {
  const {t} = useTranslation('appointments');
  const {practice, isStaff} = useAccount();
  const {formatWeekdayDate} = useDateFormatter();
  if (nextFreeDate) {
    return (
      <EmptyState
        icon="calendar-search"
        title={t('picker.emptyWeek')}
        message={t('picker.nextFree', {date: formatWeekdayDate(nextFreeDate)})}
        action={{
          label: t('picker.showNextFree'),
          onPress: () => onShowDate(nextFreeDate),
        }}
      />
    );
  }
  const otherType = type === 'video' ? 'inPerson' : 'video';
  return (
    <>
      <EmptyState
        icon="calendar-blank-outline"
        title={t('picker.emptyWeek')}
        message={t(isStaff ? 'picker.staffNoneLater' : 'picker.noneLater')}
        action={{
          label: t(`picker.tryType.${otherType}`),
          onPress: () => onChangeType(otherType),
        }}
      />
      {!isStaff && (
        <CallButton variant="outline" phoneNumber={practice.phone} />
      )}
    </>
  );
}
