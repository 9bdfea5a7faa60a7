import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import type {ScreenProps} from '../../types/routes';
import {PatientSearchList} from '../patients/PatientSearchList';

export function AccessLogPatientScreen({
  navigation,
}: ScreenProps<'AccessLogPatient'>): ReactElement {
  const {t} = useTranslation('accessLog');
  return (
    <Screen title={t('filter.choosePatient')} onBack={navigation.goBack}>
      <PatientSearchList
        autoFocus
        onSelect={({id, givenName, familyName}) =>
          navigation.popTo('AccessLogFilter', {
            patient: {id, name: `${givenName} ${familyName}`},
          })
        }
      />
    </Screen>
  );
}
