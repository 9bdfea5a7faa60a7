import {useTranslation} from 'react-i18next';
import type {PatientListItem} from '../../api/patients';
import {useDateFormatter} from '../../hooks/useDateFormatter';

type Identity = Pick<PatientListItem, 'birthDate' | 'patientNumber'>;

/** Formats what tells namesakes apart: "1 March 1952 · 74 · no. 00123". */
export function useIdentityFormatter(): (patient: Identity) => string {
  const {t} = useTranslation('patients');
  const {formatBirthDate} = useDateFormatter();
  return ({birthDate, patientNumber}) =>
    patientNumber
      ? `${formatBirthDate(birthDate)}\u00a0· ${t('number', {patientNumber})}`
      : formatBirthDate(birthDate);
}
