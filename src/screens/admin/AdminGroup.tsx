import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow, Notice} from '../../components';
import {useAccount} from '../../hooks/useAccount';

export function AdminGroup(): ReactElement {
  const {t} = useTranslation(['admin', 'accessLog', 'patientImport']);
  const navigation = useNavigation();
  const {practice} = useAccount();
  return (
    <>
      {practice.openingHours.length === 0 && (
        <Notice
          tone="warning"
          message={t('practice.noHours')}
          action={{
            label: t('practice.setHours'),
            onPress: () => navigation.navigate('EditPractice'),
          }}
        />
      )}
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
        <MenuRow
          icon="file-upload-outline"
          label={t('patientImport:title')}
          description={t('patientImport:description')}
          onPress={() => navigation.navigate('PatientImport')}
        />
        <MenuRow
          icon="shield-search"
          label={t('accessLog:title')}
          description={t('accessLog:description')}
          onPress={() => navigation.navigate('AccessLog')}
        />
      </MenuGroup>
    </>
  );
}
