import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../components';
import {useActivePatient} from '../../hooks/useActivePatient';
import {PrivacyStatementRow} from './PrivacyStatementRow';

export function PrivacyGroup(): ReactElement {
  const {t} = useTranslation(['accessLog', 'family']);
  const navigation = useNavigation();
  const {id: patientId, isSelf} = useActivePatient();
  return (
    <MenuGroup title={t('privacy')}>
      <MenuRow
        icon="account-heart-outline"
        label={t('family:title')}
        onPress={() => navigation.navigate('FamilyAccess', {patientId})}
      />
      <MenuRow
        icon="shield-search"
        label={t(isSelf ? 'viewers.title' : 'viewers.proxyTitle')}
        onPress={() => navigation.navigate('RecordViewers')}
      />
      <PrivacyStatementRow />
    </MenuGroup>
  );
}
