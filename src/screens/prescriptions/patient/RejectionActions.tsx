import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../../components';
import {useAskAction} from './useAskAction';

/** The next steps that a GP's reason for a rejection usually asks for. */
export function RejectionActions(): ReactElement {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const askAction = useAskAction();
  return (
    <ButtonRow
      buttons={[
        {
          label: t('book'),
          variant: 'outline',
          isCompact: true,
          onPress: () => navigation.navigate('BookAppointment'),
        },
        {...askAction, variant: 'outline', isCompact: true},
      ]}
    />
  );
}
