import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotRangeSummary} from '../../api/slots';
import {BottomSheet, Button, Notice} from '../../components';
import {AffectedPatientList} from './AffectedPatientList';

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
      <AffectedPatientList appointments={appointments} />
    </BottomSheet>
  );
}
