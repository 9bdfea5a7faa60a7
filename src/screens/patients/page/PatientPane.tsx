import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientProfile} from '../../../api/patients';
import {
  Notice,
  QueryView,
  ScrollBody,
  SegmentedControl,
} from '../../../components';
import {usePatient} from '../../../hooks/patients';
import {AccountSections} from './AccountSections';
import {CareSections} from './CareSections';
import {IdentityCard} from './IdentityCard';

const TABS = ['care', 'account'] as const;

function PatientContent({patient}: {patient: PatientProfile}): ReactElement {
  const {t} = useTranslation('patients');
  const [tab, setTab] = useState<(typeof TABS)[number]>('care');
  const {clinical} = patient;
  return (
    <>
      <IdentityCard patient={patient} />
      {!patient.isActive && (
        <Notice tone="warning" message={t('page.deactivatedNotice')} />
      )}
      {clinical && (
        <SegmentedControl
          label={t('page.tabsLabel')}
          options={TABS.map(value => ({value, label: t(`page.tabs.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
      )}
      {clinical && tab === 'care' ? (
        <CareSections summary={{...patient, ...clinical}} />
      ) : (
        <AccountSections patient={patient} />
      )}
    </>
  );
}

/** The patient page. Key it by `patientId`, so that no dialog or code outlives its patient. */
export function PatientPane({patientId}: {patientId: string}): ReactElement {
  const query = usePatient(patientId);
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {patient => <PatientContent patient={patient} />}
      </QueryView>
    </ScrollBody>
  );
}
