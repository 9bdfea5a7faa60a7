import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {
  BottomSheet,
  FactRow,
  IconButton,
  ListSkeleton,
  QueryView,
  TitleRow,
} from '../../components';
import {usePatientSummary} from '../../hooks/summary';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {ClinicalSummary} from '../summary/ClinicalSummary';

function SummaryContent({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const {t} = useTranslation('appointments');
  const {formatBirthDate} = useDateFormatter();
  const query = usePatientSummary(appointment.patientId);
  return (
    <>
      <TitleRow
        title={appointment.patientName}
        subtitle={formatBirthDate(appointment.patientBirthDate)}
      />
      <FactRow label={t('facts.reason')} value={appointment.reason} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {summary => <ClinicalSummary summary={summary} />}
      </QueryView>
    </>
  );
}

/** Lets the clinician read the patient's summary without leaving the call. */
export function SummaryButton({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const {t} = useTranslation('video');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="folder-heart-outline"
        label={t('summary')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('summary')}
        onClose={() => setIsOpen(false)}>
        <SummaryContent appointment={appointment} />
      </BottomSheet>
    </>
  );
}
