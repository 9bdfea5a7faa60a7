import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components';

/** Starts a conversation with the practice about a medication. */
export function useAskAction(): Action {
  const {t} = useTranslation('prescriptions');
  const navigation = useNavigation();
  return {
    label: t('medicines.askPractice'),
    onPress: () =>
      navigation.navigate('NewThread', {subject: t('medicines.askSubject')}),
  };
}
