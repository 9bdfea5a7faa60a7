import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components';
import type {ScreenProps} from '../../../types/routes';
import {PatientSearchList} from '../../patients/PatientSearchList';

export function ChooseRecipientScreen({
  navigation,
}: ScreenProps<'ChooseRecipient'>): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <Screen title={t('newThread.choosePatient')} onBack={navigation.goBack}>
      <PatientSearchList
        autoFocus
        onSelect={({id}) =>
          navigation.replace('StaffNewThread', {patientId: id})
        }
      />
    </Screen>
  );
}
