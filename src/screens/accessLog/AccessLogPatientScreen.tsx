import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import type {ScreenProps} from '../../types/routes';
import {formatPatientName} from '../../utils/formatText';
import {PatientSearchList} from '../patients/PatientSearchList';

export function AccessLogPatientScreen({
  navigation,
}: ScreenProps<'AccessLogPatient'>): ReactElement {
  const {t} = useTranslation('accessLog');
  return (
    <Screen title={t('filter.choosePatient')} onBack={navigation.goBack}>
      <PatientSearchList
        autoFocus
        onSelect={selected =>
          navigation.popTo('AccessLogFilter', {
            patient: {id: selected.id, name: formatPatientName(selected)},
          })
        }
      />
    </Screen>
  );
}
