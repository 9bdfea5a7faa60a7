import {type ComponentType, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Summary} from '../../../api/summary';
import {Card, type IconName, MenuGroup, MenuRow} from '../../../components';
import {PatientRepeatsSection} from '../../prescriptions/PatientRepeatsSection';
import {PatientAppointmentsSection} from '../../schedule/PatientAppointmentsSection';
import {ClinicalSummary} from '../../summary/ClinicalSummary';
import {PatientThreadsSection} from './PatientThreadsSection';

interface LazySectionProps {
  name: 'threads' | 'appointments' | 'repeats';
  icon: IconName;
  Section: ComponentType<{patientId: string}>;
  patientId: string;
}

/** A row that turns into `Section` when pressed, so that the page opens with one request. */
function LazySection({
  name,
  icon,
  Section,
  patientId,
}: LazySectionProps): ReactElement {
  const {t} = useTranslation('patients');
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <Section patientId={patientId} />
  ) : (
    <MenuGroup>
      <MenuRow
        icon={icon}
        label={t(`page.sections.${name}`)}
        onPress={() => setIsOpen(true)}
      />
    </MenuGroup>
  );
}

const SECTIONS: Omit<LazySectionProps, 'patientId'>[] = [
  {
    name: 'threads',
    icon: 'message-text-outline',
    Section: PatientThreadsSection,
  },
  {
    name: 'appointments',
    icon: 'calendar-month-outline',
    Section: PatientAppointmentsSection,
  },
  {name: 'repeats', icon: 'pill', Section: PatientRepeatsSection},
];

export function CareSections({summary}: {summary: Summary}): ReactElement {
  return (
    <>
      <Card>
        <ClinicalSummary summary={summary} />
      </Card>
      {SECTIONS.map(section => (
        <LazySection key={section.name} {...section} patientId={summary.id} />
      ))}
    </>
  );
}
