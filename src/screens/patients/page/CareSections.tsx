import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Summary} from '../../../api/summary';
import {Card, ChoiceChips} from '../../../components';
import {PatientRepeatsSection} from '../../prescriptions/PatientRepeatsSection';
import {PatientAppointmentsSection} from '../../schedule/PatientAppointmentsSection';
import {ClinicalSummary} from '../../summary/ClinicalSummary';
import {PatientThreadsSection} from './PatientThreadsSection';

const SECTIONS = ['summary', 'threads', 'appointments', 'repeats'] as const;

/** Only the chosen section is mounted, so each loads when it is first opened. */
export function CareSections({summary}: {summary: Summary}): ReactElement {
  const {t} = useTranslation('patients');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('summary');
  const patientId = summary.id;
  return (
    <>
      <ChoiceChips
        isLabelHidden
        label={t('page.tabs.care')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`page.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'summary' && (
        <Card>
          <ClinicalSummary summary={summary} />
        </Card>
      )}
      {section === 'threads' && <PatientThreadsSection patientId={patientId} />}
      {section === 'appointments' && (
        <PatientAppointmentsSection patientId={patientId} />
      )}
      {section === 'repeats' && <PatientRepeatsSection patientId={patientId} />}
    </>
  );
}
