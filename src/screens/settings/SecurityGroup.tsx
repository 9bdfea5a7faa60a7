import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../components';

export function SecurityGroup(): ReactElement {
  const {t} = useTranslation(['settings', 'pin']);
  const navigation = useNavigation();
  return (
    <MenuGroup title={t('groups.security')}>
      <MenuRow
        icon="dialpad"
        label={t('pin:change.title')}
        onPress={() => navigation.navigate('ChangePin')}
      />
    </MenuGroup>
  );
}
