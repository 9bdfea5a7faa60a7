import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotRangeSummary} from '../../api/slots';
import {BottomSheet, Button, Notice} from '../../components';
import {CallButton} from '../emergency/CallButton';
import {AffectedPatientRow} from './AffectedPatientRow';

/** The cancelled appointments of patients without a signed-in device; the schedule no longer shows them. */
export function CallListSheet({
  appointments,
  onClose,
}: Pick<SlotRangeSummary, 'appointments'> & {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation(['schedule', 'common']);
  return (
    <BottomSheet
      isVisible
      title={t('range.callList.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      <Notice
        tone="warning"
        icon="phone-outline"
        message={t('range.callList.message')}
      />
      {appointments.map(appointment => (
        <AffectedPatientRow
          key={appointment.id}
          appointment={appointment}
          warning={
            appointment.patientPhone ? undefined : t('range.callList.noPhone')
          }>
          {appointment.patientPhone !== '' && (
            <CallButton
              variant="outline"
              phoneNumber={appointment.patientPhone}
            />
          )}
        </AffectedPatientRow>
      ))}
    </BottomSheet>
  );
}
