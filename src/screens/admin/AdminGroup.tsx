import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../components';

export function AdminGroup(): ReactElement {
  const {t} = useTranslation('admin');
  const navigation = useNavigation();
  return (
    <MenuGroup title={t('title')}>
      <MenuRow
        icon="account-group-outline"
        label={t('staff.title')}
        description={t('staff.description')}
        onPress={() => navigation.navigate('StaffList')}
      />
      <MenuRow
        icon="office-building-cog-outline"
        label={t('practice.title')}
        description={t('practice.description')}
        onPress={() => navigation.navigate('EditPractice')}
      />
    </MenuGroup>
  );
}
