import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientListItem} from '../../api/patients';
import {Pill} from '../../components';
import {ActivationPill} from '../activationCode/ActivationPill';

export function PatientStatusPill({
  patient,
}: {
  patient: PatientListItem;
}): ReactElement {
  const {t} = useTranslation('patients');
  return patient.isActive ? (
    <ActivationPill state={patient.activationState} />
  ) : (
    <Pill label={t('deactivated')} tone="warning" icon="account-off-outline" />
  );
}
