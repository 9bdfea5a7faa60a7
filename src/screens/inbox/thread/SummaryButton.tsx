import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';
import type {ColorName} from '../../../theme';

export function SummaryButton({
  patientId,
  color,
}: {
  patientId: string;
  color: ColorName;
}): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('thread.summary')}
      icon="card-account-details-outline"
      color={color}
      onPress={() => navigation.navigate('ThreadPatient', {patientId})}
    />
  );
}
