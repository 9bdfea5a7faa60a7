import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../components';

export function SecurityGroup(): ReactElement {
  const {t} = useTranslation(['settings', 'pin', 'auth']);
  const navigation = useNavigation();
  return (
    <MenuGroup title={t('groups.security')}>
      <MenuRow
        icon="dialpad"
        label={t('pin:change.title')}
        onPress={() => navigation.navigate('ChangePin')}
      />
      <MenuRow
        icon="lock-outline"
        label={t('auth:changePassword.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <MenuRow
        icon="cellphone-link"
        label={t('auth:devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </MenuGroup>
  );
}
