import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components';
import type {ScreenProps} from '../../../types/routes';
import {PatientSummary} from '../../summary/PatientSummary';

/** The patient's summary, where there is no room for it beside the thread. */
export function ThreadPatientScreen({
  navigation,
  route,
}: ScreenProps<'ThreadPatient'>): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <Screen title={t('thread.summary')} onBack={navigation.goBack}>
      <PatientSummary patientId={route.params.patientId} />
    </Screen>
  );
}
