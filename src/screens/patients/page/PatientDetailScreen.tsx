import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components';
import type {ScreenProps} from '../../../types/routes';
import {PatientPane} from './PatientPane';

export function PatientDetailScreen({
  navigation,
  route,
}: ScreenProps<'PatientDetail'>): ReactElement {
  const {t} = useTranslation('common');
  const {patientId} = route.params;
  return (
    <Screen title={t('roles.patient')} onBack={navigation.goBack}>
      <PatientPane key={patientId} patientId={patientId} />
    </Screen>
  );
}
